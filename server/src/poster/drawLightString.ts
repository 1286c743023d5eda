import { BULB_COLORS, COLORS, PANEL } from './posterStyle';

const SWAG_COUNT = 3;
const BULBS_PER_SWAG = 5;
const SWAG_DEPTH = 44;
const WIRE_Y = PANEL.top + 16;
const GLOW_RADIUS = 30;
const BULB_PATH = 'M-4.5 6 C-13 14 -7 26 0 32 C7 26 13 14 4.5 6 Z';

/** Draws a bulb that hangs from the origin. */
function drawBulb(document: PDFKit.PDFDocument, color: string): void {
  const glow = document.radialGradient(0, 18, 0, 0, 18, GLOW_RADIUS);
  glow.stop(0, color, 0.55).stop(0.55, color, 0.16).stop(1, color, 0);
  document.save().circle(0, 18, GLOW_RADIUS).fill(glow).restore();
  document.path(BULB_PATH).fill(color);
  document.save().ellipse(-3, 15, 1.5, 4).fillColor(COLORS.snow, 0.7).fill().restore();
  document.roundedRect(-4.5, -2, 9, 9, 2).fill(COLORS.slate);
}

export function drawLightString(document: PDFKit.PDFDocument): void {
  const swagWidth = PANEL.width / SWAG_COUNT;
  for (let swagIndex = 0; swagIndex < SWAG_COUNT; swagIndex++) {
    const left = PANEL.left + swagIndex * swagWidth;
    document
      .moveTo(left, WIRE_Y)
      .quadraticCurveTo(left + swagWidth / 2, WIRE_Y + 2 * SWAG_DEPTH, left + swagWidth, WIRE_Y)
      .lineWidth(2)
      .stroke(COLORS.slate);

    for (let bulbIndex = 0; bulbIndex < BULBS_PER_SWAG; bulbIndex++) {
      const fraction = (bulbIndex + 0.5) / BULBS_PER_SWAG;
      const sag = 4 * SWAG_DEPTH * fraction * (1 - fraction);
      document.save();
      document.translate(left + fraction * swagWidth, WIRE_Y + sag).rotate(36 * (0.5 - fraction));
      drawBulb(document, BULB_COLORS[bulbIndex % BULB_COLORS.length]);
      document.restore();
    }
  }
}
