import { interpolatePoint, measurePointDistance } from '@glimmerlane/core/geo/plane';
import { toLatLng } from '@glimmerlane/core/geo/projection';
import type { Point } from '@glimmerlane/core/geo/projection';
import { draftInputSchema } from '@glimmerlane/core/model/draft';
import type { DraftInput } from '@glimmerlane/core/model/draft';
import type { Stop } from '@glimmerlane/core/model/stop';
import { v5 as createNamedUuid } from 'uuid';
import { villageProjection } from '../map/feature';
import type { Feature } from '../map/feature';

const PIN_INSET_M = 1.5;

export interface DemoStop
  extends
    Pick<Stop, 'name' | 'lookFor' | 'about'>,
    Partial<Pick<Stop, 'radiusM' | 'isPhotoPoint' | 'letterIndex' | 'chapterText'>> {
  /** A building's name or address, or a point in the village's metres. */
  site: string | Point;
}

export interface DemoTrail extends Omit<DraftInput, 'stops'> {
  id: string;
  isVotingOpen: boolean;
  stops: DemoStop[];
}

/** A point just inside the middle of the front wall of the building called `site`. */
function findBuildingPin(site: string, features: Feature[]): Point {
  const building = features.find(
    ({ tags }) => site === (tags.name ?? `${tags['addr:housenumber']} ${tags['addr:street']}`),
  );
  if (!building) throw new Error(`No building has the name or address "${site}"`);
  const [frontStart, frontEnd, rearCorner] = building.points;
  const insetFraction = (2 * PIN_INSET_M) / measurePointDistance(frontEnd, rearCorner);
  return interpolatePoint(frontStart, interpolatePoint(frontEnd, rearCorner, insetFraction), 0.5);
}

/** Stop ids depend only on the trail's id and the stop's name. */
export function createDraftInput(trail: DemoTrail, features: Feature[]): DraftInput {
  const stops = trail.stops.map(({ site, ...stop }, index) => {
    const pin = typeof site === 'string' ? findBuildingPin(site, features) : site;
    return {
      ...stop,
      id: createNamedUuid(`trail:${trail.id}/${stop.name}`, createNamedUuid.URL),
      order: index + 1,
      location: toLatLng(villageProjection.unproject(pin)),
    };
  });
  return draftInputSchema.parse({ ...trail, stops });
}
