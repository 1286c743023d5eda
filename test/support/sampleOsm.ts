import { mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sampleProjection } from './samplePack';
import { DEFAULT_TAGS, getMapBounds, getNodeId } from './sampleStreets';
import type { SampleMap, Tags } from './sampleStreets';

function formatTags(tags: Tags) {
  const escapeXml = (text: string) =>
    text.replace(/[&<"]/g, character => `&#${character.charCodeAt(0)};`);
  return Object.entries(tags)
    .map(([key, value]) => `<tag k="${key}" v="${escapeXml(value)}"/>`)
    .join('');
}

export function createSampleOsmText(map: SampleMap) {
  const wayNodes = map.ways.flatMap(way => way.points.map(point => ({ point, tags: {} })));
  const nodes = new Map(
    [...wayNodes, ...(map.nodes ?? [])].map(node => [getNodeId(node.point), node]),
  );
  const [west, south, east, north] = getMapBounds(map);
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<osm version="0.6">',
    map.bounds === null
      ? ''
      : `<bounds minlat="${south}" minlon="${west}" maxlat="${north}" maxlon="${east}"/>`,
    ...[...nodes].map(([id, { point, tags }]) => {
      const [lng, lat] = sampleProjection.unproject(point).map(degrees => degrees.toFixed(7));
      return `<node id="${id}" lat="${lat}" lon="${lng}">${formatTags(tags)}</node>`;
    }),
    ...map.ways.map(({ id, points, tags = DEFAULT_TAGS }, index) => {
      const references = points.map(point => `<nd ref="${getNodeId(point)}"/>`).join('');
      return `<way id="${id ?? index + 1}">${references}${formatTags(tags)}</way>`;
    }),
    ...(map.relations ?? []).map(({ wayIds, tags }, index) => {
      const members = wayIds.map(id => `<member type="way" ref="${id}" role=""/>`).join('');
      return `<relation id="${index + 1}">${members}${formatTags(tags)}</relation>`;
    }),
    '</osm>',
  ].join('\n');
}

/** Writes the map to a new temporary directory, and returns the file's path. */
export async function writeSampleOsmFile(map: SampleMap) {
  const filePath = join(await mkdtemp(join(tmpdir(), 'glimmerlane-map-')), 'sample.osm');
  await writeFile(filePath, createSampleOsmText(map));
  return filePath;
}
