import type { MeasuredLine } from '@glimmerlane/core/geo/measuredLine';
import { measurePointDistance } from '@glimmerlane/core/geo/plane';
import type { Point } from '@glimmerlane/core/geo/projection';
import { createBlock } from './blocks';
import { createStrip, measurePoints, transformFromLine } from './curves';
import { createArea } from './feature';
import type { Feature } from './feature';
import { HOUSING_STYLES } from './housingStyles';
import type { HousingStyle } from './housingStyles';
import { createObstacleIndex } from './obstacleIndex';
import type { ObstacleIndex } from './obstacleIndex';
import type { Street } from './streets';

const RETRY_STEP_M = 2;
const PATH_WIDTH_M = 3;
const ROAD_WIDTHS_M: Record<string, number> = { primary: 18, residential: 9, unclassified: 9 };

/** Where houses stand round a dead end, in radians to the left of straight ahead. */
const DEAD_END_ANGLES = [-0.55, 0.55];
const DEAD_END_EXTRA_SETBACK_M = 5;

const LEFT = 1;
const RIGHT = -1;

/** Adds all of `footprints` to `obstacles`, or none if any is obstructed. */
function reserveLand(obstacles: ObstacleIndex, footprints: Point[][]): boolean {
  if (!footprints.every(obstacles.isClear)) return false;
  footprints.forEach(obstacles.addPolygon);
  return true;
}

interface Frontage {
  name: string;
  line: MeasuredLine;
  style: HousingStyle;
}

function placeAlongSide(
  obstacles: ObstacleIndex,
  { name, line, style }: Frontage,
  side: typeof LEFT | typeof RIGHT,
): Point[][] {
  const placedFootprints: Point[][] = [];
  let startM = 0;
  while (startM < line.lengthM) {
    const block = createBlock(`${name} ${side} ${Math.round(startM)}`, style);
    const middleM = startM + block.widthM / 2;
    const footprints = block.footprints.map(corners =>
      corners.map(([x, y]) => transformFromLine(line, middleM, [x, y * side])),
    );
    if (middleM <= line.lengthM && reserveLand(obstacles, footprints)) {
      placedFootprints.push(...footprints);
      startM += block.widthM + block.gapM;
    } else {
      startM += RETRY_STEP_M;
    }
  }
  return placedFootprints;
}

function placeRoundDeadEnd(obstacles: ObstacleIndex, { name, line, style }: Frontage): Point[][] {
  return DEAD_END_ANGLES.flatMap(angle => {
    const footprints = createBlock(`${name} ${angle}`, style).footprints.map(corners =>
      corners.map(([x, y]) => {
        const radiusM = y + DEAD_END_EXTRA_SETBACK_M;
        return transformFromLine(line, line.lengthM, [
          radiusM * Math.cos(angle) - x * Math.sin(angle),
          radiusM * Math.sin(angle) + x * Math.cos(angle),
        ]);
      }),
    );
    return reserveLand(obstacles, footprints) ? footprints : [];
  });
}

function isDeadEnd(street: Street, streets: Street[]): boolean {
  const end = street.points[street.points.length - 1];
  return streets.every(
    other => other === street || other.points.every(point => measurePointDistance(point, end) > 0),
  );
}

/** Lines each street with houses that face it: odd numbers on the left and even on the right. */
export function placeHouses(streets: Street[], reservedAreas: Feature[]): Feature[] {
  const obstacles = createObstacleIndex();
  for (const area of reservedAreas) obstacles.addPolygon(area.points.slice(1));
  for (const { points, tags } of streets) {
    obstacles.addPolygon(createStrip(points, ROAD_WIDTHS_M[tags.highway] ?? PATH_WIDTH_M));
  }

  const houses: Feature[] = [];
  const usedAddresses = new Set<string>();

  function addHouses({ name, style }: Frontage, footprints: Point[][], firstNumber: number): void {
    let houseNumber = firstNumber;
    for (const corners of footprints) {
      // Several ways can share a name.
      while (usedAddresses.has(`${houseNumber} ${name}`)) houseNumber += 2;
      usedAddresses.add(`${houseNumber} ${name}`);
      houses.push(
        createArea(corners, {
          building: style.buildingTag,
          'addr:housenumber': String(houseNumber),
          'addr:street': name,
        }),
      );
    }
  }

  for (const street of streets) {
    if (street.housing === null) continue;
    const frontage = {
      name: street.tags.name,
      line: measurePoints(street.points),
      style: HOUSING_STYLES[street.housing],
    };
    const endFootprints = isDeadEnd(street, streets) ? placeRoundDeadEnd(obstacles, frontage) : [];
    addHouses(frontage, [...placeAlongSide(obstacles, frontage, LEFT), ...endFootprints], 1);
    addHouses(frontage, placeAlongSide(obstacles, frontage, RIGHT), 2);
  }
  return houses;
}
