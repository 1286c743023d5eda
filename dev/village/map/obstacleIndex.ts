import { Box, PlanarSet, Polygon } from '@flatten-js/core';
import type { Segment } from '@flatten-js/core';
import type { Point } from '@glimmerlane/core/geo/projection';

const MIN_CLEARANCE_M = 2;

/** The land that is already taken. */
export interface ObstacleIndex {
  addPolygon(corners: Point[]): void;
  isClear(corners: Point[]): boolean;
}

export function createObstacleIndex(): ObstacleIndex {
  const polygons = new PlanarSet();
  const edges = new PlanarSet();

  return {
    addPolygon(corners) {
      const polygon = new Polygon(corners);
      polygons.add(polygon);
      for (const edge of polygon.edges) edges.add(edge.shape);
    },
    isClear(corners) {
      const candidate = new Polygon(corners);
      const { xmin, ymin, xmax, ymax } = candidate.box;
      const searchBox = new Box(
        xmin - MIN_CLEARANCE_M,
        ymin - MIN_CLEARANCE_M,
        xmax + MIN_CLEARANCE_M,
        ymax + MIN_CLEARANCE_M,
      );
      const nearbyEdges = edges.search(searchBox) as Segment[];
      const nearbyPolygons = polygons.search(searchBox) as Polygon[];
      return (
        nearbyEdges.every(edge => candidate.distanceTo(edge)[0] >= MIN_CLEARANCE_M) &&
        nearbyPolygons.every(polygon => !polygon.contains(candidate.vertices[0]))
      );
    },
  };
}
