import type { Bounds } from '@glimmerlane/core/model/geometry';

export type Tags = Partial<Record<string, string>>;

export interface OsmNode {
  type: 'node';
  id: number;
  lon: number;
  lat: number;
  tags?: Tags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  refs: number[];
  tags?: Tags;
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: { type: string; ref: number }[];
  tags?: Tags;
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;

export interface OsmBatch {
  elements: OsmElement[];
  /** The extent that the file declares, once it has been read. */
  bounds: Bounds | null;
}

export function hasTag(tags: Tags, key: string, values: readonly string[]): boolean {
  const value = tags[key];
  return value !== undefined && values.includes(value);
}

/** True for keys such as `bridge` and `building`, where every value but `no` means yes. */
export function isTagSet(tags: Tags, key: string): boolean {
  return tags[key] !== undefined && tags[key] !== 'no';
}

export function readName(tags: Tags, key: string): string | null {
  const name = tags[key]?.normalize('NFC').replace(/[\s\p{Cc}]+/gu, ' ');
  return name?.trim() || null;
}
