import type { Readable } from 'node:stream';
import type { Bounds } from '@glimmerlane/core/model/geometry';
import { SaxesParser } from 'saxes';
import type { SaxesTagPlain } from 'saxes';
import { MapFileError } from './MapFileError';
import type { OsmBatch, OsmElement } from './osmElement';

const BATCH_ELEMENT_COUNT = 8000;

function readNumber(tag: SaxesTagPlain, attribute: string, isValid = Number.isFinite): number {
  const text = tag.attributes[attribute];
  if (!text?.trim() || !isValid(Number(text))) {
    throw new MapFileError(`a <${tag.name}> element has no valid "${attribute}" attribute.`);
  }
  return Number(text);
}

function readId(tag: SaxesTagPlain, attribute = 'id'): number {
  return readNumber(tag, attribute, Number.isSafeInteger);
}

function readBounds(tag: SaxesTagPlain): Bounds {
  return ['minlon', 'minlat', 'maxlon', 'maxlat'].map(edge => readNumber(tag, edge)) as Bounds;
}

function createElement(tag: SaxesTagPlain): OsmElement | null {
  // Editors keep deleted elements in the files that they save.
  if (tag.attributes.visible === 'false' || tag.attributes.action === 'delete') return null;
  switch (tag.name) {
    case 'node':
      return {
        type: 'node',
        id: readId(tag),
        lon: readNumber(tag, 'lon'),
        lat: readNumber(tag, 'lat'),
      };
    case 'way':
      return { type: 'way', id: readId(tag), refs: [] };
    case 'relation':
      return { type: 'relation', id: readId(tag), members: [] };
    default:
      return null;
  }
}

function addChild(element: OsmElement, child: SaxesTagPlain): void {
  if (child.name === 'tag') {
    element.tags ??= {};
    element.tags[child.attributes.k] = child.attributes.v;
  } else if (child.name === 'nd' && element.type === 'way') {
    element.refs.push(readId(child, 'ref'));
  } else if (child.name === 'member' && element.type === 'relation') {
    element.members.push({ type: child.attributes.type, ref: readId(child, 'ref') });
  }
}

export async function* readXml(input: Readable): AsyncGenerator<OsmBatch> {
  const parser = new SaxesParser();
  const elements: OsmElement[] = [];
  let bounds: Bounds | null = null;
  let openElement: OsmElement | null = null;
  let hasRoot = false;

  parser.on('error', cause => {
    const message = hasRoot
      ? `the XML is truncated or malformed at line ${parser.line}. Export it again.`
      : 'it is not an OpenStreetMap .osm.pbf or .osm file.';
    throw new MapFileError(message, { cause });
  });
  parser.on('opentag', tag => {
    if (tag.name === 'osm') hasRoot = true;
    else if (!hasRoot) parser.fail(`The root element is <${tag.name}>, not <osm>`);
    else if (openElement !== null) addChild(openElement, tag);
    else if (tag.name === 'bounds') bounds = readBounds(tag);
    else openElement = createElement(tag);
  });
  parser.on('closetag', tag => {
    if (tag.name !== openElement?.type) return;
    elements.push(openElement);
    openElement = null;
  });

  for await (const text of input.setEncoding('utf8')) {
    parser.write(text);
    if (elements.length >= BATCH_ELEMENT_COUNT) yield { elements: elements.splice(0), bounds };
  }
  parser.close();
  yield { elements, bounds };
}
