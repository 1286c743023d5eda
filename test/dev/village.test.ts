import { Polygon, segment } from '@flatten-js/core';
import { generateVillage } from '@glimmerlane/dev/village/map/generateVillage';
import { formatOsmFile } from '@glimmerlane/dev/village/map/osmFile';
import type { Feature } from '@glimmerlane/dev/village/map/feature';
import { expect, test } from 'vitest';

const features = generateVillage();
const streets = features.filter(({ tags, points }) => tags.highway && points.length > 1);
const buildings = features.filter(({ tags }) => tags.building);

function listSegments({ points }: Feature) {
  return points.slice(1).map((point, index) => segment(...points[index], ...point));
}

function listStreetsThrough(areas: Feature[]) {
  const polygons = areas.map(({ points }) => new Polygon(points.slice(1)));
  const boxes = polygons.map(polygon => polygon.box);
  return streets.filter(street =>
    listSegments(street).some(part => {
      const { box } = part;
      return polygons.some(
        (polygon, index) => boxes[index].intersect(box) && polygon.intersect(part).length > 0,
      );
    }),
  );
}

test('the village is the same on every run', () => {
  expect(formatOsmFile(generateVillage())).toBe(formatOsmFile(features));
});

test('several hundred houses each have their own address', () => {
  const addresses = buildings
    .filter(({ tags }) => tags['addr:housenumber'])
    .map(({ tags }) => `${tags['addr:housenumber']} ${tags['addr:street']}`);

  expect(addresses.length).toBeGreaterThan(500);
  expect(new Set(addresses).size).toBe(addresses.length);
});

test('no street passes through a building', () => {
  expect(listStreetsThrough(buildings)).toEqual([]);
});

test('the streets that cross water are exactly the bridges', () => {
  const water = features.filter(({ tags }) => tags.natural === 'water');

  expect(listStreetsThrough(water)).toEqual(streets.filter(({ tags }) => tags.bridge));
});
