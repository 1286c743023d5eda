import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { mapArt } from './mapArt';

const OUTPUT_DIRECTORY = new URL('../../mobile/src/assets/map/', import.meta.url);
const SVG_DOTS_PER_INCH = 72;

// The native map takes bitmaps only, so the app ships each drawing at the three pixel ratios.
for (const [name, svg] of Object.entries(mapArt)) {
  for (const pixelRatio of [1, 2, 3]) {
    const fileName = pixelRatio === 1 ? `${name}.png` : `${name}@${pixelRatio}x.png`;
    await sharp(Buffer.from(svg), { density: SVG_DOTS_PER_INCH * pixelRatio })
      .png({ compressionLevel: 9 })
      .toFile(fileURLToPath(new URL(fileName, OUTPUT_DIRECTORY)));
  }
}
