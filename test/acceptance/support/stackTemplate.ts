import { join } from 'node:path';
import { buildPreview } from '@glimmerlane/dev/preview/host/previewHost';
import { createDatabaseIfMissing } from '@glimmerlane/dev/server/localDatabase';
import { seedVillage } from '@glimmerlane/dev/server/seedVillage';
import { describeStartupFailure } from '@glimmerlane/server/startupAdvice';
import type { DemoTrail } from '@glimmerlane/dev/village/trails/demoTrail';
import { DEMO_TRAILS } from '@glimmerlane/dev/village/trails/demoTrails';
import { startServer } from '@glimmerlane/server/startServer';
import { silentLogger } from '../../support/testDatabase';
import { allocateServerStorage, removeServerStorage } from './serverStorage';
import type { ServerStorage } from './serverStorage';

/** The environment variable that passes a `StackTemplate`, as JSON, to the test workers. */
export const TEMPLATE_VARIABLE = 'GLIMMERLANE_STACK_TEMPLATE';

/** A seeded database and media directory that each stack copies, and a build of the preview. */
export interface StackTemplate extends ServerStorage {
  previewDirectory: string;
}

async function seedStorage({ databaseName, settings }: ServerStorage, trails: DemoTrail[]) {
  await createDatabaseIfMissing(databaseName);
  const server = await startServer(settings, { mailer: null, logger: silentLogger });
  await seedVillage(server, trails).finally(server.close);
}

export async function createStackTemplate(trails = DEMO_TRAILS): Promise<StackTemplate> {
  const storage = await allocateServerStorage();
  const previewDirectory = join(storage.directory, 'preview');
  try {
    await buildPreview(previewDirectory);
    await seedStorage(storage, trails);
  } catch (cause) {
    // The clean-up also fails when `cause` is an unreachable database.
    await Promise.allSettled([removeServerStorage(storage)]);
    throw new Error(describeStartupFailure(cause), { cause });
  }
  return { ...storage, previewDirectory };
}
