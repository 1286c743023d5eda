import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { LRUCache } from 'lru-cache';

type GlyphCallback = (error: Error | null, glyphs: Buffer) => void;

/** fontnik ships no type declarations. */
interface Fontnik {
  range(options: { font: Buffer; start: number; end: number }, callback: GlyphCallback): void;
  composite(ranges: Buffer[], callback: GlyphCallback): void;
}

const require = createRequire(import.meta.url);
const fontnik: Fontnik = require('fontnik');
const renderRange = promisify(fontnik.range);
const compositeRanges = promisify(fontnik.composite);

/** Each glyph comes from the first font that has it. */
const FONT_PATHS = [
  require.resolve('@expo-google-fonts/comfortaa/700Bold/Comfortaa_700Bold.ttf'),
  require.resolve('@expo-google-fonts/noto-sans/500Medium/NotoSans_500Medium.ttf'),
];

const RANGE_SIZE = 256;
const MAX_FONTNIK_CODE_POINT = 0xffff;
/** MapLibre asks for these Arabic presentation forms in place of the letters in a label. */
const ARABIC_PRESENTATION_FORMS = '\ufb50\ufe70';

export function formatGlyphRange(codePoint: number): string {
  const start = codePoint - (codePoint % RANGE_SIZE);
  return `${start}-${start + RANGE_SIZE - 1}`;
}

/** The ranges, such as `0-255`, that a map needs to draw `labelText` in either case. */
export function listGlyphRanges(labelText: string): string[] {
  const text = [
    ' ',
    labelText,
    labelText.toUpperCase(),
    /\p{Script=Arabic}/u.test(labelText) ? ARABIC_PRESENTATION_FORMS : '',
  ].join('');
  // For an emoji, MapLibre Native asks for the ranges of its two UTF-16 code units.
  const characters = [...new Set([...text, ...text.split('')])];
  return [...new Set(characters.map(character => formatGlyphRange(character.codePointAt(0) ?? 0)))];
}

async function renderGlyphRange(range: string): Promise<Buffer> {
  const [start, end] = range.split('-').map(Number);
  if (start > MAX_FONTNIK_CODE_POINT) return Buffer.alloc(0);
  const ranges = FONT_PATHS.map(async path =>
    renderRange({ font: await readFile(path), start, end }),
  );
  return compositeRanges(await Promise.all(ranges));
}

const glyphCache = new LRUCache<string, Buffer>({ max: 256, fetchMethod: renderGlyphRange });

/** A glyph PBF. A range that no font covers is valid and empty, so its tiles still draw. */
export function getGlyphRange(range: string): Promise<Buffer> {
  return glyphCache.forceFetch(range);
}
