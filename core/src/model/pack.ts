import { z } from 'zod';
import { boundsSchema } from './geometry';
import { guideLineSchema, guideSchema, stockLineKeySchema } from './guide';
import { uuidSchema } from './ids';
import { packStopSchema } from './stop';
import { trailDetailSchema } from './trail';

export const PACK_FORMAT_VERSION = 1;

/** Fixed paths, relative to a pack's directory. */
export const PACK_PATHS = {
  tileTemplate: 'tiles/{z}/{x}/{y}.pbf',
  glyphTemplate: 'glyphs/{fontstack}/{range}.pbf',
  streetGraph: 'streets.json',
  chime: 'audio/chime.mp3',
} as const;

/** No segment starts with a dot, so a path cannot leave the pack's directory. */
const packPathSchema = z.string().regex(/^\w[\w.-]*(\/\w[\w.-]*)*$/);

export const packFileSchema = z.object({
  path: packPathSchema,
  url: z.string().regex(/^\/\w/),
  bytes: z.int().min(0),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  /** Null for a file that both guides need. */
  guide: guideSchema.nullable(),
});
export type PackFile = z.infer<typeof packFileSchema>;

const audioClipSchema = z.object({
  guide: guideSchema,
  audioPath: packPathSchema,
  durationMs: z.number(),
});
export type AudioClip = z.infer<typeof audioClipSchema>;

const packGuideLineSchema = guideLineSchema.extend({
  ...audioClipSchema.shape,
  audioUrl: z.string(),
});
export type PackGuideLine = z.infer<typeof packGuideLineSchema>;

const stockLineSchema = audioClipSchema.extend({ key: stockLineKeySchema, text: z.string() });
export type StockLine = z.infer<typeof stockLineSchema>;

const chapterClipSchema = audioClipSchema.extend({ stopId: uuidSchema });
export type ChapterClip = z.infer<typeof chapterClipSchema>;

/** The immutable manifest of one published version. `id` is the trail's id. */
export const trailPackSchema = trailDetailSchema.omit({ status: true, votingState: true }).extend({
  formatVersion: z.literal(PACK_FORMAT_VERSION),
  magicWord: z.string().nullable(),
  stops: z.array(packStopSchema),
  guideLines: z.array(packGuideLineSchema),
  /** A key can have several wordings for each guide. */
  stockLines: z.array(stockLineSchema),
  chapterClips: z.array(chapterClipSchema),
  /** The area that the tiles and the street graph cover. */
  mapBounds: boundsSchema,
  files: z.array(packFileSchema),
});
export type TrailPack = z.infer<typeof trailPackSchema>;
