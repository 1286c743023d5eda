import { resolveArgumentPath } from '@glimmerlane/server/commands/resolveArgumentPath';
import { parseArgs } from 'node:util';
import { importMap } from '@glimmerlane/server/maps/importMap';
import { startServer } from '@glimmerlane/server/startServer';
import type { RunningServer } from '@glimmerlane/server/startServer';
import { describeStartupFailure } from '@glimmerlane/server/startupAdvice';
import { pino } from 'pino';
import { servePreviewSource } from '../preview/host/previewHost';
import { readDevSettings } from './devSettings';
import type { DevSettings } from './devSettings';
import { createDatabaseIfMissing } from './localDatabase';
import { createMailOutbox } from './mailOutbox';
import { listMissingPacks, rebuildPacks } from './missingPacks';
import { listUnseededTrails, seedVillage } from './seedVillage';

const openServers: { close(): Promise<void> }[] = [];
let isShuttingDown = false;

async function shutDown(exitCode: number): Promise<void> {
  if (isShuttingDown) return;
  isShuttingDown = true;
  await Promise.allSettled(openServers.map(server => server.close()));
  process.exit(exitCode);
}

async function importArea(server: RunningServer, mapFile: string): Promise<void> {
  console.log(`Importing ${mapFile}`);
  const filePath = resolveArgumentPath(mapFile);
  const { streetCount } = await importMap(server.pool, filePath).catch((cause: Error) => {
    throw new Error(`Could not import ${mapFile}: ${cause.message}`, { cause });
  });
  console.log(`Imported ${streetCount} streets and paths`);
}

async function prepareData(server: RunningServer, settings: DevSettings): Promise<void> {
  const unseededTrails = await listUnseededTrails(server.pool);
  if (unseededTrails.length > 0) {
    console.log('Building the demo village and recording its guides (first run only)');
    await seedVillage(server, unseededTrails);
  }
  const missingPacks = await listMissingPacks(server.pool, settings.mediaDirectory);
  if (missingPacks.length > 0) {
    console.log(`Rebuilding the packs that are missing from ${settings.mediaDirectory}`);
    await rebuildPacks(server.url, settings.tokenSecret, missingPacks);
  }
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { map: { type: 'string', multiple: true } } });
  const settings = readDevSettings();

  await createDatabaseIfMissing(settings.databaseName);
  const server = await startServer(settings, {
    mailer: createMailOutbox(console.log),
    logger: pino({ level: 'warn' }),
  });
  openServers.push(server);
  const preview = await servePreviewSource(server.url, settings.previewPort);
  openServers.push(preview);

  for (const mapFile of values.map ?? []) await importArea(server, mapFile);
  await prepareData(server, settings);
  console.log(`\nGlimmerlane is ready: ${preview.url}\n`);
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => shutDown(0));

await main().catch(error => {
  if (!isShuttingDown) console.error(`Could not start: ${describeStartupFailure(error)}`);
  return shutDown(1);
});
