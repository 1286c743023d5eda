export type Range = [min: number, max: number];

/** A block is a row of attached houses. Each block draws its values from these ranges. */
export interface HousingStyle {
  buildingTag: string;
  houseCount: Range;
  widthM: Range;
  depthM: Range;
  /** From the street's centre line to the front wall. */
  setbackM: Range;
  /** Between neighbouring blocks. */
  gapM: Range;
}

export const HOUSING_STYLES = {
  cottage: {
    buildingTag: 'house',
    houseCount: [1, 3],
    widthM: [8, 12],
    depthM: [6, 8],
    setbackM: [8, 12],
    gapM: [4, 9],
  },
  detached: {
    buildingTag: 'detached',
    houseCount: [1, 1],
    widthM: [10, 14],
    depthM: [8, 10],
    setbackM: [10, 13],
    gapM: [5, 10],
  },
  semidetached: {
    buildingTag: 'semidetached_house',
    houseCount: [2, 2],
    widthM: [7, 8.5],
    depthM: [8, 9],
    setbackM: [11, 12.5],
    gapM: [5, 7],
  },
  shop: {
    buildingTag: 'retail',
    houseCount: [3, 5],
    widthM: [7, 10],
    depthM: [11, 14],
    setbackM: [7.5, 8.5],
    gapM: [2.5, 3.5],
  },
  terrace: {
    buildingTag: 'house',
    houseCount: [3, 6],
    widthM: [5.5, 6.5],
    depthM: [8, 9],
    setbackM: [7.5, 8.5],
    gapM: [3, 4],
  },
  villa: {
    buildingTag: 'detached',
    houseCount: [1, 1],
    widthM: [12, 17],
    depthM: [9, 12],
    setbackM: [17, 22],
    gapM: [10, 24],
  },
} satisfies Record<string, HousingStyle>;

export type HousingType = keyof typeof HOUSING_STYLES;
