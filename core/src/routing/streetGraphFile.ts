import { z } from 'zod';
import { boundsSchema } from '../model/geometry';
import type { Bounds } from '../model/geometry';
import { buildStreetGraph } from './streetGraph';
import type { StreetGraph } from './streetGraph';
import type { StreetWay } from './streetWay';
import { decodeWay, encodeWay } from './wayEncoding';
import type { EncodedWay } from './wayEncoding';

const FORMAT_VERSION = 1;

// A pack's hashes already verify the content, and checking every number is slow on a phone.
const fileSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  boxes: z.array(boundsSchema).min(1),
  ways: z.custom<EncodedWay[]>(Array.isArray),
});

/** Consecutive ids have one-digit differences, where OpenStreetMap's have up to eleven. */
function renumberNodes(ways: StreetWay[]): StreetWay[] {
  const newIds = new Map<number, number>();
  return ways.map(way => ({
    ...way,
    nodes: way.nodes.map(node => {
      const id = newIds.get(node.id) ?? newIds.size;
      newIds.set(node.id, id);
      return { ...node, id };
    }),
  }));
}

export function serializeStreetGraph(ways: StreetWay[], boxes: Bounds[]): string {
  const file: z.infer<typeof fileSchema> = {
    formatVersion: FORMAT_VERSION,
    boxes,
    ways: renumberNodes(ways).map(encodeWay),
  };
  return JSON.stringify(file);
}

/** Throws if `text` is not a street graph of a known version. */
export function parseStreetGraph(text: string): StreetGraph {
  const { boxes, ways } = fileSchema.parse(JSON.parse(text));
  return buildStreetGraph(ways.map(decodeWay), boxes);
}
