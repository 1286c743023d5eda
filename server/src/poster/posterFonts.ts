import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as parseFont } from 'fontkit';
import type { Font } from 'fontkit';

const { resolve } = createRequire(import.meta.url);

export const FONT_PATHS = {
  heading: resolve('@expo-google-fonts/comfortaa/700Bold/Comfortaa_700Bold.ttf'),
  body: resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
  bold: resolve('@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf'),
  /** Coarse, but has a glyph for every character of the Basic Multilingual Plane. */
  universal: resolve('@fontsource/unifont/files/unifont-latin-400-normal.woff'),
};

const EMOJI_PATTERN = /[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{RI}]|\uFE0F|\u200D/gu;

function hasAllGlyphs(fontPath: string, text: string): boolean {
  const font = parseFont(readFileSync(fontPath)) as Font;
  return [...text].every(character => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));
}

/** A trail's name without emoji or line breaks, and the first font that can draw all of it. */
export function prepareTitle(trailName: string): { text: string; fontPath: string } {
  const text = trailName
    .replace(EMOJI_PATTERN, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  const fontPath = [FONT_PATHS.heading, FONT_PATHS.bold].find(path => hasAllGlyphs(path, text));
  return { text, fontPath: fontPath ?? FONT_PATHS.universal };
}
