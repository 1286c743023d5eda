import type { WayKind } from '@glimmerlane/core/routing/plannedRoute';
import type { NodeKind, WayAttributes } from '@glimmerlane/core/routing/streetWay';
import { hasTag, isTagSet, readName } from './osmElement';
import type { Tags } from './osmElement';

// A motorway's slip roads meet streets at ground level, where walkers cross them.
export const MAIN_HIGHWAYS = ['primary', 'primary_link', 'trunk', 'trunk_link', 'motorway_link'];
export const SECONDARY_HIGHWAYS = ['secondary', 'secondary_link'];
export const STREET_HIGHWAYS = [
  'tertiary',
  'tertiary_link',
  'unclassified',
  'residential',
  'living_street',
  'road',
];
export const PATH_HIGHWAYS = ['footway', 'path', 'cycleway', 'bridleway', 'track'];

const OPEN_ACCESS = ['yes', 'designated', 'permissive', 'official', 'destination', 'customers'];
const CLOSED_ACCESS = [
  'no',
  'private',
  'permit',
  'residents',
  'military',
  'delivery',
  'emergency',
  'agricultural',
  'forestry',
  'use_sidepath',
];
const SOLID_BARRIERS = ['wall', 'fence', 'hedge', 'retaining_wall', 'ditch', 'debris'];
const STILE_BARRIERS = ['stile', 'kissing_gate', 'turnstile', 'full-height_turnstile'];
const UNPAVED_SURFACES = ['unpaved', 'ground', 'dirt', 'earth', 'grass', 'mud', 'sand'];

/** `foot` overrides `access`. Of several values (`private;delivery`), all must be closed. */
function isClosedToWalkers(tags: Tags): boolean {
  const access = tags.foot ?? tags.access;
  return access?.split(';').every(value => CLOSED_ACCESS.includes(value.trim())) ?? false;
}

function isWalkable(tags: Tags): boolean {
  const isMountainPath = tags.sac_scale !== undefined && /mountain|alpine/.test(tags.sac_scale);
  const isMotorRoad = tags.highway === 'motorway_link' || tags.motorroad === 'yes';
  if (isMountainPath) return false;
  return isMotorRoad ? hasTag(tags, 'foot', OPEN_ACCESS) : !isClosedToWalkers(tags);
}

export function isSquare(tags: Tags): boolean {
  const isArea = tags.area === 'yes' || tags.type === 'multipolygon';
  return isArea && hasTag(tags, 'highway', ['pedestrian', 'footway']);
}

function readPathKind(tags: Tags): WayKind {
  const role = tags.footway ?? tags.path ?? tags.cycleway;
  if (role === 'sidewalk') return 'pavement';
  return role === 'crossing' ? 'crossing' : 'footpath';
}

function readWayKind(tags: Tags): WayKind | null {
  if (isSquare(tags)) return 'square';
  if (hasTag(tags, 'highway', MAIN_HIGHWAYS)) return 'mainRoad';
  if (hasTag(tags, 'highway', [...SECONDARY_HIGHWAYS, ...STREET_HIGHWAYS, 'pedestrian'])) {
    return 'street';
  }
  if (hasTag(tags, 'highway', PATH_HIGHWAYS)) return readPathKind(tags);
  if (tags.highway === 'service') return tags.service === 'driveway' ? 'driveway' : 'service';
  return tags.highway === 'steps' ? 'steps' : null;
}

/** Null for a way that the router has no use for. */
export function readWayAttributes(featureId: string, tags: Tags): WayAttributes | null {
  const kind = readWayKind(tags);
  if (kind === null) return null;
  return {
    kind,
    name: readName(tags, 'name') ?? (kind === 'mainRoad' ? readName(tags, 'ref') : null),
    squareId: kind === 'square' ? featureId : null,
    isWalkable: isWalkable(tags),
    isBridge: isTagSet(tags, 'bridge'),
    isTunnel: isTagSet(tags, 'tunnel'),
    isRoundabout: hasTag(tags, 'junction', ['roundabout', 'circular']),
    isLit: isTagSet(tags, 'lit') && tags.lit !== 'disused',
    isUnlit: hasTag(tags, 'lit', ['no', 'disused']),
    isUnpaved:
      tags.surface === undefined
        ? hasTag(tags, 'highway', ['track', 'bridleway'])
        : hasTag(tags, 'surface', UNPAVED_SURFACES),
    isSecondaryRoad: hasTag(tags, 'highway', SECONDARY_HIGHWAYS),
    isCarriagewayOnly: ['sidewalk', 'sidewalk:both'].some(key =>
      hasTag(tags, key, ['no', 'none', 'separate']),
    ),
  };
}

function isMarkedCrossing(tags: Tags): boolean {
  if (tags.crossing === 'traffic_signals' || tags['crossing:signals'] === 'yes') return true;
  if (hasTag(tags, 'crossing', ['no', 'unmarked', 'informal'])) return false;
  if (tags['crossing:markings'] === 'no') return false;
  return tags.highway === 'crossing' || tags.crossing !== undefined;
}

export function readNodeKind(tags: Tags): NodeKind {
  if (isTagSet(tags, 'barrier')) {
    const isSolid = hasTag(tags, 'barrier', SOLID_BARRIERS) && !hasTag(tags, 'foot', OPEN_ACCESS);
    if (isSolid || tags.locked === 'yes' || isClosedToWalkers(tags)) return 'blocked';
    if (hasTag(tags, 'barrier', STILE_BARRIERS)) return 'stile';
  }
  return isMarkedCrossing(tags) ? 'markedCrossing' : 'plain';
}
