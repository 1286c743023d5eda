import { computeBounds } from '@glimmerlane/core/geo/bounds';
import type { Point } from '@glimmerlane/core/geo/projection';
import { XMLBuilder } from 'fast-xml-parser';
import { villageProjection } from './feature';
import type { Feature, Tags } from './feature';

const COORDINATE_DECIMAL_COUNT = 7;

/** An XML element in the form that `XMLBuilder` takes. */
interface Element {
  attributes: Record<string, string | number>;
  nd?: Element[];
  tag?: Element[];
}

function createTagElements(tags: Tags): Element[] {
  return Object.entries(tags).map(([k, v]) => ({ attributes: { k, v } }));
}

/** Formats `features` as openstreetmap.org exports an area. */
export function formatOsmFile(features: Feature[]): string {
  const nodes = new Map<string, Element>();
  const ways: Element[] = [];

  function findOrCreateNode(point: Point): Element {
    const [lon, lat] = villageProjection
      .unproject(point)
      .map(degrees => degrees.toFixed(COORDINATE_DECIMAL_COUNT));
    const key = `${lon},${lat}`;
    const node = nodes.get(key) ?? { attributes: { id: nodes.size + 1, lat, lon } };
    nodes.set(key, node);
    return node;
  }

  for (const { points, tags } of features) {
    if (points.length === 1) {
      findOrCreateNode(points[0]).tag = createTagElements(tags);
    } else {
      ways.push({
        attributes: { id: ways.length + 1 },
        nd: points.map(point => ({ attributes: { ref: findOrCreateNode(point).attributes.id } })),
        tag: createTagElements(tags),
      });
    }
  }

  const [minlon, minlat, maxlon, maxlat] = computeBounds(
    features.flatMap(feature => feature.points.map(villageProjection.unproject)),
  );
  const builder = new XMLBuilder({
    attributesGroupName: 'attributes',
    attributeNamePrefix: '',
    ignoreAttributes: false,
    suppressEmptyNode: true,
    format: true,
  });
  return builder.build({
    '?xml': { attributes: { version: '1.0', encoding: 'UTF-8' } },
    osm: {
      attributes: { version: '0.6', generator: 'Glimmerlane demo village' },
      bounds: { attributes: { minlat, minlon, maxlat, maxlon } },
      node: [...nodes.values()],
      way: ways,
    },
  });
}
