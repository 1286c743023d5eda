import type { ImageProcessor } from '@glimmerlane/mobile/src/device/imaging/ImageProcessor';

export const browserImageProcessor: ImageProcessor = {
  resizeImage: () => Promise.reject(new Error('resizeImage is not implemented')),
};
