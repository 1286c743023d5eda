import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';

export function decodeTileFeatures(content: Buffer) {
  return Object.values(new VectorTile(new PbfReader(content)).layers).flatMap(layer =>
    Array.from({ length: layer.length }, (_, index) => {
      const { name, class: className } = layer.feature(index).properties;
      return { layer: layer.name, name, class: className };
    }),
  );
}

/** The values of a length-delimited field of a protobuf message. */
function readFields(message: Uint8Array, fieldNumber: number) {
  const reader = new PbfReader(message);
  const values: Uint8Array[] = [];
  reader.readFields(tag => {
    if (tag === fieldNumber) values.push(reader.readBytes());
  }, null);
  return values;
}

const FIELD_NUMBERS = { fontStack: 1, glyph: 3, id: 1, bitmap: 2 };

/** The characters that have a bitmap in a glyph file. */
export function decodeDrawnCharacters(content: Buffer) {
  const characters: string[] = [];
  const drawnGlyphs = readFields(content, FIELD_NUMBERS.fontStack)
    .flatMap(fontStack => readFields(fontStack, FIELD_NUMBERS.glyph))
    .filter(glyph => readFields(glyph, FIELD_NUMBERS.bitmap).length > 0);
  for (const glyph of drawnGlyphs) {
    const reader = new PbfReader(glyph);
    reader.readFields(tag => {
      if (tag === FIELD_NUMBERS.id) characters.push(String.fromCodePoint(reader.readVarint()));
    }, null);
  }
  return characters;
}
