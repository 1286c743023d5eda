import { BULB_COLORS, COLORS, HORIZON_Y, PAGE, PANEL } from './posterStyle';

const STARS: [x: number, y: number, radius: number][] = [
  [58, 142, 7],
  [112, 150, 3],
  [207, 112, 4],
  [388, 116, 3],
  [486, 146, 4],
  [541, 156, 8],
  [42, 226, 3],
  [554, 244, 3],
  [66, 304, 5],
  [110, 326, 3],
  [240, 338, 3],
  [372, 332, 4],
  [490, 324, 3],
  [534, 306, 5],
];
const HOUSES: [centreX: number, width: number, wallHeight: number][] = [
  [82, 60, 38],
  [152, 52, 50],
  [246, 58, 34],
  [320, 62, 48],
  [416, 56, 40],
  [512, 62, 46],
];
const TREES: [centreX: number, height: number][] = [
  [38, 52],
  [198, 56],
  [370, 50],
  [462, 62],
  [559, 48],
];
/** A four-pointed star of radius 1. */
const STAR_PATH = 'M0 -1 L.22 -.22 L1 0 L.22 .22 L0 1 L-.22 .22 L-1 0 L-.22 -.22 Z';
/** A fir of height 10, standing on the origin. */
const TREE_PATH =
  'M0 -10 L1.8 -6.5 H.9 L2.5 -3.5 H1.4 L3.1 0 H-3.1 L-1.4 -3.5 H-2.5 L-.9 -6.5 H-1.8 Z';
const ROOF_BULB_COUNT = 9;

/** Draws a house that stands on the origin. */
function drawHouse(document: PDFKit.PDFDocument, width: number, wallHeight: number): void {
  const right = width / 2;
  const roofHeight = width * 0.42;
  const eavesY = -wallHeight;
  const ridgeY = eavesY - roofHeight;
  document
    .polygon([-right, 0], [-right, eavesY], [0, ridgeY], [right, eavesY], [right, 0])
    .fill(COLORS.house);
  document.roundedRect(-6, -22, 12, 26, 6).fill(COLORS.berry);
  for (const windowX of [-right + 7, right - 18]) {
    document.roundedRect(windowX, eavesY + 10, 11, 13, 2).fill(COLORS.gold);
  }
  document
    .moveTo(-right - 4, eavesY + 2)
    .lineTo(0, ridgeY - 1)
    .lineTo(right + 4, eavesY + 2)
    .lineWidth(5)
    .lineCap('round')
    .lineJoin('round')
    .stroke(COLORS.snow);
  for (let index = 0; index < ROOF_BULB_COUNT; index++) {
    const offset = (2 * index) / (ROOF_BULB_COUNT - 1) - 1;
    document
      .circle(offset * (right - 1), ridgeY + Math.abs(offset) * roofHeight + 6, 1.8)
      .fill(BULB_COLORS[index % BULB_COLORS.length]);
  }
}

/** Draws the night sky, a row of lit houses and the snow that the lower half is printed on. */
export function drawVillage(document: PDFKit.PDFDocument): void {
  const sky = document.linearGradient(0, PANEL.top, 0, HORIZON_Y);
  sky.stop(0, COLORS.night).stop(0.5, COLORS.night).stop(1, COLORS.dusk);
  document.rect(0, 0, PAGE.width, HORIZON_Y).fill(sky);

  for (const [x, y, radius] of STARS) {
    document.save().translate(x, y).scale(radius).path(STAR_PATH).fill(COLORS.cream).restore();
  }

  document.save().translate(0, HORIZON_Y);
  for (const [centreX, height] of TREES) {
    document.save().translate(centreX, 0);
    document.scale(height / 10);
    document.path(TREE_PATH).fill(COLORS.tree).restore();
  }
  for (const [centreX, width, wallHeight] of HOUSES) {
    drawHouse(document.save().translate(centreX, 0), width, wallHeight);
    document.restore();
  }
  document.path('M0 -6 C150 2 200 -4 300 -3 S480 1 600 -7 V40 H0 Z').fill(COLORS.snowShadow);
  document.path('M0 8 C110 -2 190 20 320 12 S500 0 600 14 V44 H0 Z').fill(COLORS.snow);
  document.restore();
}
