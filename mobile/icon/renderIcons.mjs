// Renders the SVG layers in this directory to every icon and launch image of both projects.
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp from 'sharp';

const ANDROID_RESOURCES = join(import.meta.dirname, '../android/app/src/main/res');
const IOS_ASSETS = join(import.meta.dirname, '../ios/Glimmerlane/Images.xcassets');

// The layers use Android's adaptive icon canvas, of which a launcher shows the central square.
const CANVAS_SIZE_DP = 108;
const VISIBLE_SIZE_DP = 72;
const SILHOUETTE_SIZE_DP = 50;
const MASTER_PIXELS_PER_DP = 16;
const SVG_DEFAULT_DPI = 72;

const LAUNCHER_SIZE_DP = 48;
const NOTIFICATION_SIZE_DP = 24;
const LAUNCH_LOGO_SIZE_DP = 160;
const PLAY_STORE_SIZE_PX = 512;
const APP_STORE_SIZE_PX = 1024;
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_ICON_SIZES_PT = [20, 29, 40, 60];
const IOS_SCALES = [2, 3];

function renderLayer(name) {
  const density = SVG_DEFAULT_DPI * MASTER_PIXELS_PER_DP;
  return sharp(join(import.meta.dirname, `${name}.svg`), { density }).toBuffer();
}

function cropCentre(image, sizeDp) {
  const offset = ((CANVAS_SIZE_DP - sizeDp) / 2) * MASTER_PIXELS_PER_DP;
  const size = sizeDp * MASTER_PIXELS_PER_DP;
  return sharp(image).extract({ left: offset, top: offset, width: size, height: size }).toBuffer();
}

async function roundCorners(image, radiusPercent) {
  const { width, height } = await sharp(image).metadata();
  const mask = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${radiusPercent}%"/></svg>`;
  return sharp(image)
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .toBuffer();
}

async function writePng(image, sizePx, filePath) {
  await mkdir(dirname(filePath), { recursive: true });
  await sharp(image).resize(sizePx).png({ compressionLevel: 9 }).toFile(filePath);
}

async function writeIosImageSet(directoryName, image, variants) {
  const images = [];
  for (const { sizePt, scale, ...attributes } of variants) {
    const filename = `${sizePt}@${scale}x.png`;
    await writePng(image, sizePt * scale, join(IOS_ASSETS, directoryName, filename));
    images.push({ filename, scale: `${scale}x`, ...attributes });
  }
  const contents = JSON.stringify({ images, info: { author: 'xcode', version: 1 } }, null, 2);
  await writeFile(join(IOS_ASSETS, directoryName, 'Contents.json'), `${contents}\n`);
}

const background = await renderLayer('background');
const foreground = await renderLayer('foreground');
const silhouette = await renderLayer('silhouette');
// The App Store rejects an icon that has an alpha channel.
const canvas = await sharp(background)
  .composite([{ input: foreground }])
  .removeAlpha()
  .toBuffer();
const squareIcon = await cropCentre(canvas, VISIBLE_SIZE_DP);
const roundIcon = await roundCorners(squareIcon, 50);
const notificationIcon = await cropCentre(silhouette, SILHOUETTE_SIZE_DP);

const androidImages = [
  ['mipmap', 'ic_launcher', await roundCorners(squareIcon, 18), LAUNCHER_SIZE_DP],
  ['mipmap', 'ic_launcher_round', roundIcon, LAUNCHER_SIZE_DP],
  ['mipmap', 'ic_launcher_background', background, CANVAS_SIZE_DP],
  ['mipmap', 'ic_launcher_foreground', foreground, CANVAS_SIZE_DP],
  ['mipmap', 'ic_launcher_monochrome', silhouette, CANVAS_SIZE_DP],
  ['drawable', 'ic_notification', notificationIcon, NOTIFICATION_SIZE_DP],
  ['drawable', 'launch_logo', roundIcon, LAUNCH_LOGO_SIZE_DP],
];
for (const [type, name, image, sizeDp] of androidImages) {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const filePath = join(ANDROID_RESOURCES, `${type}-${density}`, `${name}.png`);
    await writePng(image, sizeDp * scale, filePath);
  }
}
await writePng(
  await sharp(squareIcon).ensureAlpha().toBuffer(),
  PLAY_STORE_SIZE_PX,
  join(ANDROID_RESOURCES, '../ic_launcher-playstore.png'),
);

const iosIconVariants = [
  ...IOS_ICON_SIZES_PT.flatMap(sizePt =>
    IOS_SCALES.map(scale => ({ idiom: 'iphone', sizePt, scale })),
  ),
  { idiom: 'ios-marketing', sizePt: APP_STORE_SIZE_PX, scale: 1 },
];
await writeIosImageSet(
  'AppIcon.appiconset',
  squareIcon,
  iosIconVariants.map(variant => ({ ...variant, size: `${variant.sizePt}x${variant.sizePt}` })),
);
await writeIosImageSet(
  'LaunchLogo.imageset',
  roundIcon,
  IOS_SCALES.map(scale => ({ idiom: 'universal', sizePt: LAUNCH_LOGO_SIZE_DP, scale })),
);
