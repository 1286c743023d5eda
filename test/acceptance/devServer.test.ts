import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { connectApi } from '@glimmerlane/dev/server/connectApi';
import { STORY_TRAIL } from '@glimmerlane/dev/village/trails/storyTrail';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { writeSampleOsmFile } from '../support/sampleOsm';
import { SAMPLE_TOWN } from '../support/sampleTown';
import { launchChromium } from './support/chromium';
import { openPhone } from './support/phone';
import { allocateServerStorage, removeServerStorage } from './support/serverStorage';

const WAIT_OPTIONS = { timeout: 150_000, interval: 50 };

const storage = await allocateServerStorage();
const { databaseUrl: baseDatabaseUrl, mediaDirectory } = storage.settings;

afterAll(() => removeServerStorage({ ...storage, databaseName: `${storage.databaseName}_dev` }));

async function findFreePorts(count: number) {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map(server => once(server, 'listening')));
  const ports = servers.map(server => String((server.address() as AddressInfo).port));
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  return ports;
}

async function spawnDevServer(cliArguments: string[] = [], databaseUrl = baseDatabaseUrl) {
  const [PORT, PREVIEW_PORT] = await findFreePorts(2);
  const settings = { PORT, PREVIEW_PORT, DATABASE_URL: databaseUrl, MEDIA_DIR: mediaDirectory };
  const child = spawn(process.execPath, ['--import=tsx', 'dev/server/main.ts', ...cliArguments], {
    env: { ...process.env, ...settings, NODE_ENV: 'development' },
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', chunk => (output += chunk));

  return {
    apiUrl: `http://127.0.0.1:${PORT}`,
    exitCode,
    getOutput: () => output,
    async waitForAddress() {
      await vi.waitUntil(() => output.includes('ready') || child.exitCode !== null, WAIT_OPTIONS);
      const addresses = output.match(/http:\S+/g) ?? [];
      expect(addresses, output).toHaveLength(1);
      return addresses[0];
    },
    stop(signal: NodeJS.Signals = 'SIGINT') {
      child.kill(signal);
      return exitCode;
    },
  };
}

async function startDevServer(cliArguments: string[] = []) {
  const server = await spawnDevServer(cliArguments);
  onTestFinished(() => server.stop());
  await server.waitForAddress();
  return server;
}

test('without a database, one line says what to do', async () => {
  const [closedPort] = await findFreePorts(1);

  const server = await spawnDevServer([], `postgres://127.0.0.1:${closedPort}/glimmerlane`);

  expect(await server.exitCode).toBe(1);
  expect(server.getOutput()).toMatch(/^Could not start: .* Start PostgreSQL.*\n$/);
});

describe('after a first run that was killed while seeding', () => {
  beforeAll(async () => {
    const server = await spawnDevServer();
    try {
      await vi.waitFor(async () => {
        expect((await connectApi(server.apiUrl).getCoverage()).mapBounds).not.toBeNull();
      }, WAIT_OPTIONS);
    } finally {
      await server.stop('SIGKILL');
    }
  });

  test('the printed address shows the app with the demo trails', async () => {
    const server = await startDevServer();
    const browser = await launchChromium();
    onTestFinished(() => browser.close());

    const phone = await openPhone(browser, await server.waitForAddress());
    await phone.getButton(new RegExp(`^${STORY_TRAIL.name}`)).waitFor();

    expect(phone.pageErrors).toEqual([]);
  });

  test('a later run prints only its address, from start to clean exit', async () => {
    await (await startDevServer()).stop();

    const server = await startDevServer();

    expect(await server.stop()).toBe(0);
    expect(server.getOutput().trim()).toMatch(/^Glimmerlane is ready: \S+$/);
  });

  test('packs that are missing from the media directory are rebuilt', async () => {
    await (await startDevServer()).stop();
    await rm(join(mediaDirectory, 'packs'), { recursive: true });

    const { apiUrl } = await startDevServer();

    const { files } = await connectApi(apiUrl).getPack(STORY_TRAIL.id);
    expect((await fetch(apiUrl + files[0].url, { method: 'HEAD' })).status).toBe(200);
  });

  test('--map adds an area', async () => {
    const { apiUrl } = await startDevServer(['--map', await writeSampleOsmFile(SAMPLE_TOWN)]);

    const { places } = await connectApi(apiUrl).searchByName('Holly Lane');

    expect(places).toContainEqual(expect.objectContaining({ name: 'Holly Lane' }));
  });
});
