import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';

// Field numbers are those of OpenStreetMap's fileformat.proto and osmformat.proto.
const BLOB_DATA_FIELDS = { zlib: 3, lz4: 6 };
const GROUP_FIELDS = { node: 1, way: 3, relation: 4 };
const STRINGS = [
  '',
  'highway',
  'residential',
  'name',
  'Binary Lane',
  'type',
  'multipolygon',
  'natural',
  'water',
];

type Compression = keyof typeof BLOB_DATA_FIELDS;

function encodeMessage(writeFields: (writer: PbfWriter) => void) {
  const writer = new PbfWriter();
  writeFields(writer);
  return writer.finish();
}

function encodeBlock(type: string, content: Uint8Array, compression: Compression) {
  const blob = encodeMessage(writer =>
    writer.writeBytesField(BLOB_DATA_FIELDS[compression], deflateSync(content)),
  );
  const header = encodeMessage(writer => {
    writer.writeStringField(1, type);
    writer.writeVarintField(3, blob.length);
  });
  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
}

function encodePrimitives(type: keyof typeof GROUP_FIELDS, elements: Uint8Array[]) {
  const strings = encodeMessage(writer =>
    STRINGS.forEach(text => writer.writeStringField(1, text)),
  );
  const group = encodeMessage(writer =>
    elements.forEach(element => writer.writeBytesField(GROUP_FIELDS[type], element)),
  );
  return encodeMessage(writer => {
    writer.writeBytesField(1, strings);
    writer.writeBytesField(2, group);
  });
}

function writeIdAndTags(writer: PbfWriter, id: number, tags: Record<string, string>) {
  const toIndex = (text: string) => STRINGS.indexOf(text);
  writer.writeVarintField(1, id);
  writer.writePackedVarint(2, Object.keys(tags).map(toIndex));
  writer.writePackedVarint(3, Object.values(tags).map(toIndex));
}

/** Nodes lie on a parabola, so any three enclose an area. */
function encodeNode(id: number) {
  return encodeMessage(writer => {
    writer.writeSVarintField(1, id);
    writer.writeSVarintField(8, 400_000_000 + id * id * 1000);
    writer.writeSVarintField(9, id * 10_000);
  });
}

function encodeWay(id: number, nodeIdDeltas: number[], tags = {}) {
  return encodeMessage(writer => {
    writeIdAndTags(writer, id, tags);
    writer.writePackedSVarint(8, nodeIdDeltas);
  });
}

/** The header, node, way, way and relation blocks of a file with one street and a pond. */
export function createPbfBlocks(compression: Compression = 'zlib') {
  const header = encodeMessage(writer => writer.writeStringField(4, 'OsmSchema-V0.6'));
  const pond = encodeMessage(writer => {
    writeIdAndTags(writer, 1, { type: 'multipolygon', natural: 'water' });
    writer.writePackedVarint(8, [0]);
    writer.writePackedSVarint(9, [2]);
    writer.writePackedVarint(10, [1]);
  });
  const dataBlocks = [
    encodePrimitives('node', [1, 2, 3, 4, 5].map(encodeNode)),
    encodePrimitives('way', [
      encodeWay(1, [1, 1], { highway: 'residential', name: 'Binary Lane' }),
    ]),
    encodePrimitives('way', [encodeWay(2, [3, 1, 1, -2])]),
    encodePrimitives('relation', [pond]),
  ];
  return [
    encodeBlock('OSMHeader', header, compression),
    ...dataBlocks.map(content => encodeBlock('OSMData', content, compression)),
  ];
}
