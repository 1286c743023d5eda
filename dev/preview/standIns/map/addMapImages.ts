import type { Map } from 'maplibre-gl';

const PIXEL_RATIO = 2;

// Inlined, because a phone has these in its bundle and needs no network for them.
const imageUrls = import.meta.glob<string>('../../../../mobile/src/assets/map/*@2x.png', {
  eager: true,
  import: 'default',
  query: '?inline',
});

const decodedImages = Promise.all(
  Object.entries(imageUrls).map(async ([path, url]) => ({
    name: path.replace(/^.*\/|@2x\.png$/g, ''),
    bitmap: await createImageBitmap(await (await fetch(url)).blob()),
  })),
);

export async function addMapImages(map: Map, signal: AbortSignal): Promise<void> {
  const images = await decodedImages;
  if (signal.aborted) return;
  for (const { name, bitmap } of images) map.addImage(name, bitmap, { pixelRatio: PIXEL_RATIO });
}
