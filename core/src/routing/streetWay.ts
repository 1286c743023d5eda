import type { LngLat } from '../model/geometry';
import type { WayDescription } from './plannedRoute';

/** `blocked` is a barrier closed to walkers; `stile` is one that a pushchair cannot pass. */
export type NodeKind = 'plain' | 'blocked' | 'stile' | 'markedCrossing';

/** Ways connect only where they share a node `id`, so a bridge does not join the road below. */
export interface WayNode {
  id: number;
  position: LngLat;
  kind: NodeKind;
}

export interface WayAttributes extends WayDescription {
  /** A closed way still forms junctions, and a closed main road still makes nearby ways busy. */
  isWalkable: boolean;
  isTunnel: boolean;
  /** `isLit` and `isUnlit` are both false where lighting is not mapped. */
  isLit: boolean;
  isUnlit: boolean;
  isUnpaved: boolean;
  isSecondaryRoad: boolean;
  /** The road is mapped as having no pavement, or as having it on a separate way. */
  isCarriagewayOnly: boolean;
  /** Shared by the ways that outline one square; null for every other way. */
  squareId: string | null;
}

export interface StreetWay extends WayAttributes {
  nodes: WayNode[];
}
