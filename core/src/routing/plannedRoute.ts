import type { LngLat } from '../model/geometry';
import type { BusyZone, RouteStatistics } from '../model/route';

/** `pavement` and `crossing` are footways that OpenStreetMap maps apart from their street. */
export type WayKind =
  | 'mainRoad'
  | 'street'
  | 'service'
  | 'driveway'
  | 'footpath'
  | 'pavement'
  | 'crossing'
  | 'steps'
  | 'square';

export interface WayDescription {
  kind: WayKind;
  name: string | null;
  isBridge: boolean;
  isRoundabout: boolean;
}

/** A run of the path on one way. Sections are contiguous and cover the path. */
export interface PathSection extends WayDescription {
  startM: number;
  endM: number;
}

export interface JunctionBranch extends WayDescription {
  /** Degrees clockwise from north, from the junction to a point about 15 m along the branch. */
  bearing: number;
}

/** A node on the path where a walker could take another way. */
export interface PathJunction {
  atRouteM: number;
  /** The ways not used to arrive or to leave. */
  otherBranches: JunctionBranch[];
}

/** A path along real streets. Distances are those of `measureLine(coordinates)`. */
export interface StreetPath {
  coordinates: LngLat[];
  lengthM: number;
  sections: PathSection[];
  junctions: PathJunction[];
}

export interface RouteStop {
  stopId: string;
  atRouteM: number;
  /** The organiser's pin. */
  pinPosition: LngLat;
  /** Where the route passes the stop; always one of the route's coordinates. */
  streetPosition: LngLat;
}

export interface PlannedRoute extends StreetPath {
  stops: RouteStop[];
  busyZones: BusyZone[];
  statistics: RouteStatistics;
}
