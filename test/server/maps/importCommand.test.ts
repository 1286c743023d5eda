import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { createSampleOsmText } from '../../support/sampleOsm';
import { SAMPLE_TOWN } from '../../support/sampleTown';
import { createMapDatabase } from './mapDatabase';

const { url, directory, writeMapFile } = await createMapDatabase();
await writeMapFile('town.osm', createSampleOsmText(SAMPLE_TOWN));

function runCommand(fileName: string, databaseUrl = url) {
  const commandArguments = ['--import', 'tsx', 'server/src/commands/importMap.ts', fileName];
  return spawnSync(process.execPath, commandArguments, {
    encoding: 'utf8',
    env: { ...process.env, DATABASE_URL: databaseUrl, INIT_CWD: directory },
  });
}

test('prints its progress and a summary', () => {
  expect(runCommand('town.osm')).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(/Reading 100%.*Imported 16 features, including 8 streets/s),
  });
});

test('reports a bad file in one line', () => {
  expect(runCommand('missing.osm')).toMatchObject({
    status: 1,
    stderr: 'Could not import missing.osm: there is no such file.\n',
  });
});

test('says what to do without DATABASE_URL', () => {
  expect(runCommand('town.osm', '')).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('Set DATABASE_URL'),
  });
});
