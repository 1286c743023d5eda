import { z } from 'zod';
import { uuidSchema } from './ids';
import { LIMITS } from './limits';
import { createTextSchema } from './text';

export const GUIDES = ['santa', 'elf'] as const;
export const guideSchema = z.enum(GUIDES);
export type Guide = z.infer<typeof guideSchema>;

export const triggerTypeSchema = z.enum(['turn', 'approachStop', 'busyRoad', 'finish']);
export type TriggerType = z.infer<typeof triggerTypeSchema>;

const TURN_DIRECTIONS = [
  'straight',
  'slightLeft',
  'left',
  'sharpLeft',
  'slightRight',
  'right',
  'sharpRight',
  'uTurn',
] as const;
export const turnDirectionSchema = z.enum(TURN_DIRECTIONS);
export type TurnDirection = z.infer<typeof turnDirectionSchema>;

export const guideLineSchema = z.object({
  id: createTextSchema(1, 100),
  guide: guideSchema,
  triggerType: triggerTypeSchema,
  atRouteM: z.number().min(0).max(LIMITS.maxRouteLengthM),
  text: createTextSchema(1, LIMITS.maxGuideLineLength),
  /** The arrow shown for a `turn` line. */
  direction: turnDirectionSchema.nullable().default(null),
  /** For `approachStop`, the stop announced. For `turn`, the stop that the line leads away from. */
  stopId: uuidSchema.nullable().default(null),
});
export type GuideLine = z.infer<typeof guideLineSchema>;

/** Lines that do not depend on the route. The turn directions voice an offline detour. */
export const STOCK_LINE_KEYS = [
  'greeting',
  'welcomeBack',
  'offRoute',
  'wrongWay',
  'backOnRoute',
  'gpsLost',
  'gpsRestored',
  'leadToTrail',
  'leadToMissedStop',
  'outsideArea',
  'arrived',
  'letterFound',
  'busyRoad',
  ...TURN_DIRECTIONS,
] as const;
export const stockLineKeySchema = z.enum(STOCK_LINE_KEYS);
export type StockLineKey = z.infer<typeof stockLineKeySchema>;

/** One spoken line, for hearing a guide outside a walk. */
export interface SpeechSample {
  text: string;
  mp3Base64: string;
  durationMs: number;
}
