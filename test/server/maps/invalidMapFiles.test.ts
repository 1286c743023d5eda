import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { importMap } from '@glimmerlane/server/maps/importMap';
import { expect, test } from 'vitest';
import { createSampleOsmText } from '../../support/sampleOsm';
import { createStreet } from '../../support/sampleStreets';
import { SAMPLE_TOWN } from '../../support/sampleTown';
import { createMapDatabase } from './mapDatabase';
import { createPbfBlocks } from './samplePbf';

const { pool, directory, importFile, importSample, listNames } = await createMapDatabase();
await importSample(SAMPLE_TOWN);
const townNames = await listNames();

const xml = createSampleOsmText({ ways: [createStreet('Replacement', [0, 0], [400, 0])] });
const pbfBlocks = createPbfBlocks();
const pbf = Buffer.concat(pbfBlocks);
const html = '<!DOCTYPE html><html><body>Not found</body></html>';

test.each([
  ['an empty file', 'map.osm.pbf', '', 'is empty'],
  ['XML cut inside an element', 'map.osm', xml.slice(0, -30), 'truncated'],
  ['XML cut between elements', 'map.osm', xml.replace('</osm>', ''), 'truncated'],
  ['XML without streets', 'map.osm', '<osm version="0.6"/>', 'no streets'],
  ['a latitude that is not a number', 'map.osm', xml.replace(' lat="51.', ' lat="51,'), '"lat"'],
  ['a latitude out of range', 'map.osm', xml.replace(' lat="51', ' lat="95'), 'invalid position'],
  ['bounds out of range', 'map.osm', xml.replace('maxlat="51', 'maxlat="95'), 'out of range'],
  ['a duplicated element', 'map.osm', xml.replace(/<way.*/, '$&$&'), 'twice'],
  ['a web page named .osm', 'map.osm', html, 'not an OpenStreetMap'],
  ['a web page named .osm.pbf', 'map.osm.pbf', html, 'not an OpenStreetMap'],
  ['a gzip archive', 'map.osm.gz', gzipSync(xml), 'not an OpenStreetMap'],
  ['a PBF cut inside a block', 'map.osm.pbf', pbf.subarray(0, -10), 'truncated'],
  ['a PBF cut after its header', 'map.osm.pbf', pbfBlocks[0], 'no streets'],
  ['a PBF cut after its nodes', 'map.osm.pbf', Buffer.concat(pbfBlocks.slice(0, 2)), 'truncated'],
  [
    'a PBF cut between way blocks',
    'map.osm.pbf',
    Buffer.concat(pbfBlocks.slice(0, 3)),
    'truncated',
  ],
  ['a PBF cut after its ways', 'map.osm.pbf', Buffer.concat(pbfBlocks.slice(0, 4)), 'truncated'],
  [
    'a PBF with a corrupt block',
    'map.osm.pbf',
    Buffer.from(pbf).fill(7, pbf.length - 20),
    'corrupt',
  ],
  ['a PBF with LZ4 blocks', 'map.osm.pbf', Buffer.concat(createPbfBlocks('lz4')), 'osmium cat'],
])('rejects %s and keeps the stored map', async (_description, fileName, content, messagePart) => {
  await expect(importFile(fileName, content)).rejects.toThrow(messagePart);
  expect(await listNames()).toEqual(townNames);
});

test('rejects a missing file', async () => {
  await expect(importMap(pool, join(directory, 'missing.osm'))).rejects.toThrow('no such file');
});

test('rejects a directory', async () => {
  await expect(importMap(pool, directory)).rejects.toThrow('not a regular file');
});
