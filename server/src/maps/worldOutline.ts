import { createRequire } from 'node:module';
import type { Feature, MultiPolygon, Position } from 'geojson';
import { merge } from 'topojson-client';
import type * as TopoJson from 'topojson-specification';

type LandTopology = TopoJson.Topology<{
  land: { type: 'GeometryCollection'; geometries: TopoJson.MultiPolygon[] };
}>;

const require = createRequire(import.meta.url);

/** Antarctica circles the pole, so it has no closed outline on a flat map. */
const ANTARCTIC_LATITUDE = -60;

/** The atlas jumps from 180 to -180 within a ring, which a flat map draws across the world. */
function unwrapRing(ring: Position[], referenceLng: number): Position[] {
  let previousLng = referenceLng;
  return ring.map(([lng, lat]) => {
    previousLng = lng + 360 * Math.round((previousLng - lng) / 360);
    return [Number(previousLng.toFixed(2)), Number(lat.toFixed(2))];
  });
}

function unwrapPolygon(rings: Position[][]): Position[][] {
  const longitudes = rings[0].map(([lng]) => lng).sort((first, second) => first - second);
  const medianLng = longitudes[Math.floor(longitudes.length / 2)];
  return rings.map(ring => unwrapRing(ring, medianLng));
}

/** Natural Earth's land at 1:50 million, drawn where no area has been imported. */
export function buildWorldOutline(): Feature<MultiPolygon> {
  const topology: LandTopology = require('world-atlas/land-50m.json');
  const coordinates = merge(topology, topology.objects.land.geometries)
    .coordinates.filter(([outerRing]) => outerRing[0][1] > ANTARCTIC_LATITUDE)
    .map(unwrapPolygon);
  return { type: 'Feature', properties: {}, geometry: { type: 'MultiPolygon', coordinates } };
}
