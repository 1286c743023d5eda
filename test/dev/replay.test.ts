import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { toLatLng } from '@glimmerlane/core/geo/projection';
import { parseRecordedWalk } from '@glimmerlane/dev/replay/parseRecordedWalk';
import { expect, onTestFinished, test } from 'vitest';
import { createTrail } from '../core/walk/engineHarness';
import { sampleProjection } from '../support/samplePack';
import { createBusyZone, samplePath } from '../support/samplePaths';

const WALK = {
  trail: createTrail('0,0 100,0 100,100', [0, 200], { busyZones: [createBusyZone(35, 60)] }),
  fixes: samplePath('0,0 100,0 100,100', 10).map((point, index) => ({
    ...toLatLng(sampleProjection.unproject(point)),
    accuracyM: 4,
    timeMs: index * 10_000,
  })),
};
const WALK_JSON = JSON.stringify(WALK);

function runReplay(fileContent: string) {
  const directory = mkdtempSync(join(tmpdir(), 'glimmerlane-replay-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const filePath = join(directory, 'walks.jsonl');
  writeFileSync(filePath, fileContent);
  return spawnSync(process.execPath, ['--import', 'tsx', 'dev/replay/main.ts', filePath], {
    encoding: 'utf8',
  });
}

test('prints one line of events for each walk, whatever the line endings', () => {
  const expectedLine = JSON.stringify({
    events: [
      { fix: 0, type: 'stop', id: 'stop-1' },
      { fix: 4, type: 'busyRoad' },
      { fix: 9, type: 'line', id: 'turn-1' },
      { fix: 18, type: 'stop', id: 'stop-2' },
      { fix: 18, type: 'finished' },
    ],
  });
  expect(runReplay(`\uFEFF${WALK_JSON}\r\n\r\n${WALK_JSON}`)).toMatchObject({
    status: 0,
    stdout: `${expectedLine}\n${expectedLine}\n`,
  });
});

test('fails with the number of a line that is cut short', () => {
  expect(runReplay(`${WALK_JSON}\n${WALK_JSON.slice(0, 50)}`)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('line 2:'),
  });
});

test.each([
  ['fixes.0.lat', { ...WALK, fixes: [{ ...WALK.fixes[0], lat: 91 }] }],
  ['fixes', { trail: WALK.trail }],
  ['trail.stops', { ...WALK, trail: { ...WALK.trail, stops: Array(2).fill(WALK.trail.stops[0]) } }],
])('an invalid %s is named in the error', (field, walk) => {
  expect(() => parseRecordedWalk(JSON.stringify(walk))).toThrow(`(${field})`);
});
