import sharp from 'sharp';

export type Color = [red: number, green: number, blue: number];

export function isRed([red, green, blue]: Color) {
  return red > 130 && red > green + 60 && red > blue + 60;
}

export function isGold([red, green, blue]: Color) {
  return red > 200 && green > 130 && blue < 110;
}

/** Positions are fractions of the image's width and height. */
export async function decodePixels(image: Buffer) {
  const { data, info } = await sharp(image)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;

  function readPixel(column: number, row: number): Color {
    const offset = (row * width + column) * 3;
    return [data[offset], data[offset + 1], data[offset + 2]];
  }

  /** The bounding box of the matching pixels, and the angle of their principal axis. */
  function measureRegion(isMatch: (color: Color) => boolean) {
    const points: { x: number; y: number }[] = [];
    for (let y = 0; y < height; y += 2) {
      for (let x = 0; x < width; x += 2) if (isMatch(readPixel(x, y))) points.push({ x, y });
    }
    if (points.length === 0) throw new Error('No pixel matches');

    const computeMean = getValue =>
      points.reduce((sum, point) => sum + getValue(point), 0) / points.length;
    const meanX = computeMean(({ x }) => x);
    const meanY = computeMean(({ y }) => y);
    const covariance = computeMean(({ x, y }) => (x - meanX) * (y - meanY));
    const varianceDifference = computeMean(({ x, y }) => (x - meanX) ** 2 - (y - meanY) ** 2);
    const columns = [...new Set(points.map(({ x }) => x))];
    return {
      x: (Math.min(...columns) + Math.max(...columns)) / 2 / width,
      y: (points[0].y + points.at(-1).y) / 2 / height,
      width: (Math.max(...columns) - Math.min(...columns)) / width,
      angleDeg: (Math.atan2(2 * covariance, varianceDifference) * 90) / Math.PI,
    };
  }

  return {
    width,
    height,
    readPixel,
    measureRegion,
    getColorAt: (x: number, y: number) => readPixel(Math.floor(x * width), Math.floor(y * height)),
  };
}
