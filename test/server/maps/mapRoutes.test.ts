import { computeBounds } from '@glimmerlane/core/geo/bounds';
import type { LngLat } from '@glimmerlane/core/model/geometry';
import { listTiles } from '@glimmerlane/server/maps/tileGrid';
import { afterAll, expect, test } from 'vitest';
import { sampleProjection } from '../../support/samplePack';
import { sendRequest } from '../../support/sendRequest';
import { startTestServer } from '../../support/testServer';
import { decodeDrawnCharacters, decodeTileFeatures } from './decodeMapFiles';

const server = await startTestServer();
afterAll(() => server.close());

function getMainRoadTile(zoom: number, headers = {}) {
  const [{ z, x, y }] = listTiles([computeBounds([sampleProjection.unproject([400, 0])])], zoom);
  return sendRequest(server.url, `GET /map/tiles/${z}/${x}/${y}.pbf`, { headers });
}

test('a tile is compressed and cacheable', async () => {
  const { headers } = await getMainRoadTile(16);
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-encoding': 'gzip',
    'cache-control': 'public, max-age=3600',
    etag: expect.any(String),
  });
});

test('a tile is sent uncompressed to a client without gzip', async () => {
  const { headers, bytes } = await getMainRoadTile(16, { 'Accept-Encoding': 'identity' });
  expect(headers.get('Content-Encoding')).toBeNull();
  expect(bytes).toEqual((await getMainRoadTile(16)).bytes);
});

test('the lowest zoom has only the main road', async () => {
  const { bytes } = await getMainRoadTile(10);
  expect(decodeTileFeatures(bytes)).toEqual([{ layer: 'roads', class: 'main', name: 'High Road' }]);
});

test('a tile outside the imported areas is empty', async () => {
  const { status, bytes } = await sendRequest(server.url, 'GET /map/tiles/10/0/0.pbf');
  expect([status, bytes.length]).toEqual([200, 0]);
});

test('a glyph range has its characters', async () => {
  const { bytes } = await sendRequest(server.url, 'GET /map/glyphs/labels/256-511.pbf');
  expect(decodeDrawnCharacters(bytes)).toContain('ŷ');
});

test('no edge of the world outline jumps across the antimeridian', async () => {
  const { bytes } = await sendRequest(server.url, 'GET /map/world.geojson');
  const rings: LngLat[][] = JSON.parse(bytes.toString()).geometry.coordinates.flat();
  const edgeWidths = rings.flatMap(ring =>
    ring.slice(1).map(([lng], index) => Math.abs(lng - ring[index][0])),
  );
  expect(edgeWidths.length).toBeGreaterThan(1000);
  expect(edgeWidths.filter(degrees => degrees > 10)).toEqual([]);
});

test.each([
  'tiles/9/0/0.pbf',
  'tiles/17/0/0.pbf',
  'tiles/10/1024/0.pbf',
  'tiles/10/0/-1.pbf',
  'tiles/10/1e2/0.pbf',
  'tiles/ten/0/0.pbf',
  'glyphs/other/0-255.pbf',
  'glyphs/labels/1-256.pbf',
  'glyphs/labels/0-65535.pbf',
  'glyphs/labels/NaN-NaN.pbf',
])('/map/%s is invalid input', async path => {
  expect((await sendRequest(server.url, `GET /map/${path}`)).status).toBe(400);
});
