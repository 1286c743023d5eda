import displayFontDataUrl from '@expo-google-fonts/comfortaa/700Bold/Comfortaa_700Bold.ttf?inline';
import type { ImageProcessor } from '@glimmerlane/mobile/src/device/imaging/ImageProcessor';
import { fonts } from '@glimmerlane/mobile/src/theme/theme';
import { domToCanvas } from 'modern-screenshot';
import { BrowserRemoteImage } from './BrowserRemoteImage';
import { drawToCanvas, encodeJpeg, fetchBlob } from './canvas';

// A capture is drawn as a self-contained SVG image, which cannot use the page's fonts.
const FONT_CSS = `@font-face { font-family: "${fonts.display}"; src: url(${displayFontDataUrl}); }`;

// Copying every computed property would dominate the time of an export.
const COMPOSITION_STYLE_PROPERTIES = [
  ...['display', 'flex-direction', 'flex-shrink', 'align-items', 'justify-content'],
  ...['position', 'top', 'left', 'width', 'height', 'overflow-x', 'overflow-y', 'z-index'],
  ...['background-color', 'background-image', 'background-position', 'background-size'],
  ...['opacity', 'transform', 'transform-origin'],
];

/** The art is styled by attributes alone, so its elements need no computed styles. */
function copySvgContents(source: Element, target: Element): void {
  const sourceRoots = source.querySelectorAll('svg');
  target.querySelectorAll('svg').forEach((root, index) => {
    root.replaceChildren(...sourceRoots[index].cloneNode(true).childNodes);
  });
}

export const browserImageProcessor: ImageProcessor = {
  async resizeImage(uri, longEdgePx, quality) {
    const bitmap = await createImageBitmap(await fetchBlob(uri));
    const scale = Math.min(1, longEdgePx / Math.max(bitmap.width, bitmap.height));
    const width = Math.round(bitmap.width * scale);
    const height = Math.round(bitmap.height * scale);
    const blob = encodeJpeg(drawToCanvas(bitmap, width, height).canvas, quality / 100);
    return { uri: URL.createObjectURL(blob), width, height, byteCount: blob.size };
  },
  async captureView(view) {
    // react-native-web's views are DOM elements.
    const element = view as unknown as HTMLElement;
    const { width, height } = element.getBoundingClientRect();
    const canvas = await domToCanvas(element, {
      // Unlike the `scale` option, `zoom` lays the copy out in physical pixels, as a phone does.
      width: Math.round(width * devicePixelRatio),
      height: Math.round(height * devicePixelRatio),
      style: { zoom: String(devicePixelRatio), width: `${width}px`, height: `${height}px` },
      includeStyleProperties: COMPOSITION_STYLE_PROPERTIES,
      filter: node => !(node.parentNode instanceof SVGElement),
      onCloneNode: clone => copySvgContents(element, clone as Element),
      font: false,
      onCreateForeignObjectSvg: svg =>
        svg.prepend(Object.assign(document.createElement('style'), { textContent: FONT_CSS })),
    });
    return URL.createObjectURL(encodeJpeg(canvas, 1));
  },
  removeTemporaryImage: async uri => URL.revokeObjectURL(uri),
  RemoteImage: BrowserRemoteImage,
};
