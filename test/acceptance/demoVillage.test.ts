import type { TrailPack } from '@glimmerlane/core/model/pack';
import { TEST_LOGINS } from '@glimmerlane/dev/server/testLogins';
import { STORY_TRAIL } from '@glimmerlane/dev/village/trails/storyTrail';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startStack } from './support/stack';
import type { Stack } from './support/stack';

let stack: Stack;
let storyPack: TrailPack;

beforeAll(async () => {
  stack = await startStack();
  storyPack = await (await stack.createApi()).getPack(STORY_TRAIL.id);
});
afterAll(() => stack.close());

test('one trail of each kind is published, and the shop trail is open for voting', async () => {
  const { trails } = await (await stack.createApi()).listTrails([-3.21, 52.27, -3.17, 52.29]);

  expect(trails.map(trail => [trail.kind, trail.stopCount, trail.votingState]).sort()).toEqual([
    ['business', 5, 'open'],
    ['household', 2, 'notStarted'],
    ['organiser', 8, 'notStarted'],
  ]);
});

test.each(Object.values(TEST_LOGINS))('$displayName can log in', async login => {
  expect(await (await stack.createApi()).logIn(login)).toHaveProperty('token');
});

test('the story trail is between 1.2 and 1.5 km long', () => {
  expect(storyPack.lengthM).toBeGreaterThan(1200);
  expect(storyPack.lengthM).toBeLessThan(1500);
});

test('the story trail turns round in a cul-de-sac', () => {
  expect(storyPack.guideLines.map(line => line.direction)).toContain('uTurn');
});

test('the story trail has a stretch beside the main road', () => {
  expect(storyPack.busyZones.map(zone => zone.kind)).toContain('alongside');
});

test('the story trail crosses the main road', () => {
  const texts = storyPack.guideLines.map(line => line.text);

  expect(texts).toContainEqual(expect.stringContaining('cross Ludlow Road'));
});

test('no two buildings overlap', async () => {
  // Attached houses share a wall, and rounding their coordinates leaves slivers along it.
  const { rows } = await stack.pool.query(
    `SELECT max(ST_Area(ST_Transform(ST_Intersection(a.geometry, b.geometry), 4326)::geography)) AS "overlapM2"
     FROM map_features a
     JOIN map_features b ON a.id < b.id AND a.geometry && b.geometry
     WHERE a.layer = 'buildings' AND b.layer = 'buildings'`,
  );

  expect(rows[0].overlapM2).toBeLessThan(0.2);
});
