import { trailIdSchema } from '../model/ids';

const TRAIL_LINK_PREFIX = 'trail:';

/** The content of a poster's QR code. */
export function formatTrailLink(trailId: string): string {
  return `${TRAIL_LINK_PREFIX}${trailId}`;
}

/** The id in two groups of four, for reading and typing. */
export function formatTrailId(trailId: string): string {
  return `${trailId.slice(0, 4)}-${trailId.slice(4)}`;
}

/** The trail id in scanned, typed or linked text; null if the text is not a trail code. */
export function parseTrailCode(text: string): string | null {
  const result = trailIdSchema.safeParse(text.replace(/^\s*trail\s*:\/{0,2}/i, ''));
  return result.success ? result.data : null;
}
