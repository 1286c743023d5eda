import { buffer } from 'node:stream/consumers';
import { formatTrailId, formatTrailLink } from '@glimmerlane/core/rules/trailCode';
import PDFDocument from 'pdfkit';
import QRCode from 'qrcode';
import { drawLightString } from './drawLightString';
import { drawVillage } from './drawVillage';
import { FONT_PATHS, prepareTitle } from './posterFonts';
import { COLORS, PAGE, PANEL } from './posterStyle';

const PANEL_RADIUS = 20;
const TEXT_LEFT = 60;
const TEXT_OPTIONS = { width: PAGE.width - 2 * TEXT_LEFT, align: 'center' } as const;
const TITLE = { top: 158, height: 134, maxFontSize: 56, minFontSize: 14 };
const QR_CODE = { top: 498, size: 190 };

function tracePanel(document: PDFKit.PDFDocument): PDFKit.PDFDocument {
  return document.roundedRect(PANEL.left, PANEL.top, PANEL.width, PANEL.height, PANEL_RADIUS);
}

function drawTitle(document: PDFKit.PDFDocument, trailName: string): void {
  const { text, fontPath } = prepareTitle(trailName);
  const measureHeight = (fontSize: number): number =>
    document.font(fontPath, fontSize).heightOfString(text, TEXT_OPTIONS);

  let fontSize = TITLE.maxFontSize;
  while (fontSize > TITLE.minFontSize && measureHeight(fontSize) > TITLE.height) fontSize -= 2;
  const top = TITLE.top + Math.max(0, TITLE.height - measureHeight(fontSize)) / 2;
  document
    .fillColor(COLORS.gold)
    .text(text, TEXT_LEFT, top, { ...TEXT_OPTIONS, height: TITLE.height });
}

function drawQrCode(document: PDFKit.PDFDocument, content: string): void {
  // Level Q stays readable with a quarter of the code damaged, which suits an outdoor poster.
  const { modules } = QRCode.create(content, { errorCorrectionLevel: 'Q' });
  document.save().translate((PAGE.width - QR_CODE.size) / 2, QR_CODE.top);
  document.scale(QR_CODE.size / modules.size);
  for (let row = 0; row < modules.size; row++) {
    for (let column = 0; column < modules.size; column++) {
      if (modules.get(row, column)) document.rect(column, row, 1, 1);
    }
  }
  document.fill(COLORS.night).restore();
}

function drawCaptions(document: PDFKit.PDFDocument, trailId: string): void {
  const { heading, body, bold } = FONT_PATHS;
  const captions: [text: string, top: number, fontPath: string, fontSize: number, color: string][] =
    [
      ['A Christmas lights trail', 136, heading, 17, COLORS.cream],
      ['Follow the lights, with Santa or an elf to guide you', 296, body, 14, COLORS.cream],
      ['Scan with the Glimmerlane app', 450, heading, 21, COLORS.berry],
      ['or tap Scan and type this code', 712, body, 13, COLORS.slate],
      [formatTrailId(trailId), 726, bold, 38, COLORS.night],
      [
        'Free for everyone  ·  Download once, then walk with no signal',
        786,
        body,
        11,
        COLORS.slate,
      ],
    ];
  for (const [text, top, fontPath, fontSize, color] of captions) {
    document.font(fontPath, fontSize).fillColor(color).text(text, TEXT_LEFT, top, TEXT_OPTIONS);
  }
}

/** An A4 PDF with the trail's name, its QR code and its typeable id. */
export function renderPoster(trail: { id: string; name: string }): Promise<Buffer> {
  const document = new PDFDocument({
    size: 'A4',
    margin: 0,
    lang: 'en-GB',
    info: { Title: trail.name, Creator: 'Glimmerlane' },
  });
  tracePanel(document.save()).clip();
  drawVillage(document);
  drawLightString(document);
  document.restore();
  tracePanel(document).lineWidth(1.5).stroke(COLORS.night);

  drawTitle(document, trail.name);
  drawQrCode(document, formatTrailLink(trail.id));
  drawCaptions(document, trail.id);
  document.end();
  return buffer(document);
}
