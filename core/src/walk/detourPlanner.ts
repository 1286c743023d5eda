import { findManoeuvres } from '../directions/findManoeuvres';
import { findDetour } from '../routing/findDetour';
import type { StreetGraph } from '../routing/streetGraph';
import type { DetourPlanner } from './walkTrail';

export function createDetourPlanner(graph: StreetGraph): DetourPlanner {
  return (from, targets) => {
    const path = findDetour(graph, from, targets);
    if (!path) return null;
    const { coordinates, busyStretches } = path;
    return { coordinates, busyStretches, turns: path.lengthM > 0 ? findManoeuvres(path) : [] };
  };
}
