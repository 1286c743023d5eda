import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { importMap } from '@glimmerlane/server/maps/importMap';
import { afterAll } from 'vitest';
import { createSampleOsmText } from '../../support/sampleOsm';
import type { SampleMap } from '../../support/sampleStreets';
import { createTestDatabase } from '../../support/testDatabase';

/** An empty database and a directory for map files, both removed after the test file. */
export async function createMapDatabase() {
  const { pool, url, drop } = await createTestDatabase();
  const directory = await mkdtemp(join(tmpdir(), 'glimmerlane-maps-'));
  afterAll(async () => {
    await drop();
    await rm(directory, { recursive: true });
  });

  async function writeMapFile(fileName: string, content: string | Buffer) {
    await writeFile(join(directory, fileName), content);
    return join(directory, fileName);
  }

  async function importFile(fileName: string, content: string | Buffer) {
    return importMap(pool, await writeMapFile(fileName, content));
  }

  return {
    pool,
    url,
    directory,
    writeMapFile,
    importFile,
    importSample: (map: SampleMap) => importFile('sample.osm', createSampleOsmText(map)),
    async clearMap() {
      await pool.query('DELETE FROM map_features; DELETE FROM map_areas');
    },
    async listNames() {
      const sql = 'SELECT DISTINCT name FROM map_features WHERE name IS NOT NULL ORDER BY name';
      return (await pool.query<{ name: string }>(sql)).rows.map(row => row.name);
    },
  };
}
