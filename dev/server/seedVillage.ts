import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { importMap } from '@glimmerlane/server/maps/importMap';
import type { RunningServer } from '@glimmerlane/server/startServer';
import type pg from 'pg';
import type { Feature } from '../village/map/feature';
import { generateVillage } from '../village/map/generateVillage';
import { formatOsmFile } from '../village/map/osmFile';
import { createDraftInput } from '../village/trails/demoTrail';
import type { DemoTrail } from '../village/trails/demoTrail';
import { DEMO_TRAILS } from '../village/trails/demoTrails';
import { connectApi, requestToken } from './connectApi';
import { publishAndWait } from './publishTrail';
import { TEST_LOGINS } from './testLogins';

async function isTrailSeeded(pool: pg.Pool, trail: DemoTrail): Promise<boolean> {
  const { rowCount } = await pool.query(
    `SELECT FROM trails
     WHERE id = $1 AND pack_version > 0 AND (NOT $2 OR voting_state <> 'notStarted')`,
    [trail.id, trail.isVotingOpen],
  );
  return rowCount === 1;
}

/** The demo trails that no earlier run finished. Later edits to a trail do not list it again. */
export async function listUnseededTrails(pool: pg.Pool): Promise<DemoTrail[]> {
  const seededFlags = await Promise.all(DEMO_TRAILS.map(trail => isTrailSeeded(pool, trail)));
  return DEMO_TRAILS.filter((_, index) => !seededFlags[index]);
}

async function importVillage(pool: pg.Pool, features: Feature[]): Promise<void> {
  const directory = await mkdtemp(join(tmpdir(), 'glimmerlane-village-'));
  try {
    const filePath = join(directory, 'hollybridge.osm');
    await writeFile(filePath, formatOsmFile(features));
    await importMap(pool, filePath);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Adds the map, the test logins and `trails`. Every step can be repeated after an interruption. */
export async function seedVillage(server: RunningServer, trails: DemoTrail[]): Promise<void> {
  const features = generateVillage();
  await importVillage(server.pool, features);

  const { organiser, ...walkers } = TEST_LOGINS;
  await Promise.all(Object.values(walkers).map(login => requestToken(server.url, login)));
  const api = connectApi(server.url, await requestToken(server.url, organiser));

  await Promise.all(
    trails.map(async trail => {
      await api.saveDraft(trail.id, createDraftInput(trail, features));
      await api.generateRoute(trail.id);
      await publishAndWait(api, trail.id);
      if (trail.isVotingOpen) await api.setVoting(trail.id, 'open');
    }),
  );
}
