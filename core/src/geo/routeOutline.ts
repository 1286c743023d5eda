import simplify from 'simplify-js';
import type { LngLat } from '../model/geometry';
import { createProjection } from './projection';

const MAX_OUTLINE_POINT_COUNT = 40;

/** The route reduced to at most 40 of its own coordinates, both ends included. */
export function createRouteOutline(coordinates: LngLat[]): LngLat[] {
  const { project } = createProjection(coordinates[0]);
  let vertices = coordinates.map(position => {
    const [x, y] = project(position);
    return { x, y, position };
  });
  for (let toleranceM = 1; vertices.length > MAX_OUTLINE_POINT_COUNT; toleranceM *= 1.3) {
    vertices = simplify(vertices, toleranceM, true) as typeof vertices;
  }
  return vertices.map(vertex => vertex.position);
}
