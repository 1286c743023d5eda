import type { Point } from '@glimmerlane/core/geo/projection';
import { PACK_PATHS } from '@glimmerlane/core/model/pack';
import { findDetour } from '@glimmerlane/core/routing/findDetour';
import { parseStreetGraph } from '@glimmerlane/core/routing/streetGraphFile';
import { buildPackMap } from '@glimmerlane/server/maps/buildPackMap';
import { getGlyphRange, listGlyphRanges } from '@glimmerlane/server/maps/glyphs';
import { listTiles } from '@glimmerlane/server/maps/tileGrid';
import { describe, expect, test } from 'vitest';
import { toSamplePoint } from '../../support/pathInspection';
import { createUuid, sampleProjection } from '../../support/samplePack';
import { SAMPLE_HOUSE_POINTS, SAMPLE_TOWN } from '../../support/sampleTown';
import { createStops } from '../../support/testClient';
import { decodeDrawnCharacters, decodeTileFeatures } from './decodeMapFiles';
import { createMapDatabase } from './mapDatabase';

const { pool, importSample } = await createMapDatabase();
await importSample(SAMPLE_TOWN);

function buildMapAlong(...points: Point[]) {
  const coordinates = points.map(sampleProjection.unproject);
  return buildPackMap(pool, { type: 'LineString', coordinates }, createStops(points));
}

const packMap = await buildMapAlong(SAMPLE_HOUSE_POINTS[0], [300, 0]);

function listContents(pathPrefix: string, { files } = packMap) {
  return files.filter(file => file.path.startsWith(pathPrefix)).map(file => file.content);
}

describe('tiles', () => {
  test('the highest zoom has every layer of the town', () => {
    const layers = listContents('tiles/16/')
      .flatMap(decodeTileFeatures)
      .map(feature => feature.layer);
    expect(new Set(layers)).toEqual(new Set(['buildings', 'greens', 'places', 'roads', 'water']));
  });

  test.each([13, 14, 15, 16])('zoom %i has named streets', zoom => {
    expect(listContents(`tiles/${zoom}/`).flatMap(decodeTileFeatures)).toContainEqual({
      layer: 'roads',
      class: 'street',
      name: 'Tŷ Gwyn',
    });
  });

  test('a compact trail has a file for every tile within its bounds', () => {
    expect(listContents('tiles/16/')).toHaveLength(listTiles([packMap.mapBounds], 16).length);
  });

  test('a long trail has detailed tiles only along its corridor', async () => {
    const longMap = await buildMapAlong([0, 0], [8000, 8000]);
    const boxTileCount = listTiles([longMap.mapBounds], 16).length;
    expect(listContents('tiles/16/', longMap).length).toBeLessThan(boxTileCount / 2);
  });
});

describe('glyphs', () => {
  test.each(['Café', 'Tŷ Gwyn', 'St Mary’s'])('the pack can draw "%s"', label => {
    const drawnCharacters = listContents('glyphs/labels/').flatMap(decodeDrawnCharacters);
    expect(drawnCharacters).toEqual(expect.arrayContaining([...label.replaceAll(' ', '')]));
  });

  test('a map without labels still has the range for stop numbers', () => {
    expect(listGlyphRanges('')).toEqual(['0-255']);
  });

  test('the fallback font draws a letter that Comfortaa lacks', async () => {
    expect(decodeDrawnCharacters(await getGlyphRange('2304-2559'))).toContain('क');
  });

  test.each(['東京', '🎄'])(
    'the ranges of "%s", which no font has, are valid and empty',
    async label => {
      const ranges = listGlyphRanges(label).filter(range => range !== '0-255');
      const files = await Promise.all(ranges.map(getGlyphRange));
      expect(files).not.toHaveLength(0);
      expect(files.flatMap(decodeDrawnCharacters)).toEqual([]);
    },
  );
});

test('the street graph finds a detour from a street that is not on the route', () => {
  const graph = parseStreetGraph(listContents(PACK_PATHS.streetGraph)[0].toString());
  const { unproject } = sampleProjection;
  const detour = findDetour(graph, unproject([300, 100]), [unproject([200, 0])]);
  expect(detour?.lengthM).toBeCloseTo(200, 0);
});

test('a stop at a building has its outline', () => {
  const corners = packMap.buildingOutlines.get(createUuid(1))?.coordinates[0].map(toSamplePoint);
  expect(corners).toEqual([
    [56, 8],
    [64, 8],
    [64, 16],
    [56, 16],
    [56, 8],
  ]);
});

test('a stop away from buildings has no outline', () => {
  expect(packMap.buildingOutlines.has(createUuid(2))).toBe(false);
});

test('the files are identical after a re-import, so an update downloads none again', async () => {
  await importSample(SAMPLE_TOWN);
  const { files } = await buildMapAlong(SAMPLE_HOUSE_POINTS[0], [300, 0]);
  const toComparable = ({ path, content }: (typeof files)[number]) => [
    path,
    content.toString('base64'),
  ];
  expect(files.map(toComparable)).toEqual(packMap.files.map(toComparable));
});
