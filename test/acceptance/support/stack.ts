import { cp } from 'node:fs/promises';
import { servePreviewBuild } from '@glimmerlane/dev/preview/host/previewHost';
import { connectApi, requestToken } from '@glimmerlane/dev/server/connectApi';
import { copyDatabase } from '@glimmerlane/dev/server/localDatabase';
import { createMailOutbox } from '@glimmerlane/dev/server/mailOutbox';
import type { TestLogin } from '@glimmerlane/dev/server/testLogins';
import { DEMO_TRAILS } from '@glimmerlane/dev/village/trails/demoTrails';
import { createPool } from '@glimmerlane/server/database/pool';
import { importMap } from '@glimmerlane/server/maps/importMap';
import { getSpeechCacheDirectory } from '@glimmerlane/server/speech/sentenceCache';
import { startServer } from '@glimmerlane/server/startServer';
import type { Browser, BrowserContextOptions } from 'playwright-core';
import { silentLogger } from '../../support/testDatabase';
import { launchChromium } from './chromium';
import { openPhone } from './phone';
import type { Phone } from './phone';
import { allocateServerStorage, removeServerStorage } from './serverStorage';
import { createStackTemplate, TEMPLATE_VARIABLE } from './stackTemplate';
import type { StackTemplate } from './stackTemplate';

export interface StackOptions {
  /** False leaves out the demo trails. The village's map and the test logins are always present. */
  isSeeded?: boolean;
  /** An extract to import beside the village. */
  mapFile?: string;
  chromiumArguments?: string[];
}

export type Stack = Awaited<ReturnType<typeof startStack>>;

async function copyTemplate({ databaseName, settings: { mediaDirectory } }: StackTemplate) {
  const storage = await allocateServerStorage();
  await copyDatabase(databaseName, storage.databaseName);
  await cp(mediaDirectory, storage.settings.mediaDirectory, {
    recursive: true,
    filter: path => path !== getSpeechCacheDirectory(mediaDirectory),
  });
  return storage;
}

/**
 * The real server on its own copy of the seeded data, the preview, and Chromium on first use.
 * Outside Vitest's acceptance project, it first seeds a template of its own.
 */
export async function startStack({
  isSeeded = true,
  mapFile,
  chromiumArguments,
}: StackOptions = {}) {
  const sharedTemplateJson = process.env[TEMPLATE_VARIABLE];
  const template: StackTemplate = sharedTemplateJson
    ? JSON.parse(sharedTemplateJson)
    : await createStackTemplate(isSeeded ? DEMO_TRAILS : []);
  const storage = await copyTemplate(template);
  const { settings } = storage;

  const pool = createPool(settings.databaseUrl, silentLogger);
  if (!isSeeded) await pool.query('TRUNCATE trails CASCADE');
  if (mapFile) await importMap(pool, mapFile);

  const mailOutbox = createMailOutbox();
  const dependencies = { mailer: mailOutbox, logger: silentLogger };
  let server = await startServer(settings, dependencies);
  const apiUrl = server.url;
  const preview = await servePreviewBuild(apiUrl, template.previewDirectory);
  let browser: Promise<Browser> | undefined;

  return {
    apiUrl,
    previewUrl: preview.url,
    mailOutbox,
    settings,
    /** Stays usable while the API is stopped. */
    pool,

    async openPhone(options?: BrowserContextOptions) {
      browser ??= launchChromium(chromiumArguments);
      return openPhone(await browser, preview.url, options);
    },

    /** Stores a token and restarts the app. An unknown login is registered first. */
    async signIn(phone: Phone, login: TestLogin) {
      await phone.page.evaluate(
        token => window.runtime.services.device.tokenStore.saveToken(token),
        await requestToken(apiUrl, login),
      );
      await phone.restartApp();
    },

    /** Signed out without `login`. An unknown login is registered first. */
    async createApi(login?: TestLogin) {
      return connectApi(apiUrl, login ? await requestToken(apiUrl, login) : null);
    },

    /** Closes the API's port, so that connections to it are refused. */
    stopApi: () => server.close(),

    async startApi() {
      server = await startServer({ ...settings, port: Number(new URL(apiUrl).port) }, dependencies);
    },

    async close() {
      await browser?.then(
        launchedBrowser => launchedBrowser.close(),
        // `openPhone` has already reported the launch failure.
        () => {},
      );
      await Promise.all([preview.close(), server.close(), pool.end()]);
      await removeServerStorage(storage);
      if (!sharedTemplateJson) await removeServerStorage(template);
    },
  };
}
