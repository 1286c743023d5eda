import ImageResizer from '@bam.tech/react-native-image-resizer';
import { nativeImageProcessor } from '@glimmerlane/mobile/src/device/imaging/nativeImageProcessor';
import { captureRef } from 'react-native-view-shot';

jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  unlink: () => Promise.reject(new Error('ENOENT')),
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test('resizeImage adds no rotation, keeps no metadata and never enlarges', async () => {
  const image = { uri: 'file:///cache/small.jpg', width: 1536, height: 2048 };
  ImageResizer.createResizedImage.mockResolvedValue({ ...image, size: 700 });

  const result = await nativeImageProcessor.resizeImage('file:///tmp/large.jpg', 2048, 90);

  expect(result).toEqual({ ...image, byteCount: 700 });
  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    'file:///tmp/large.jpg',
    2048,
    2048,
    'JPEG',
    90,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});

test.each(['/tmp/view.jpg', 'file:///tmp/view.jpg'])(
  'captureView passes no size and turns %s into a file URI',
  async location => {
    captureRef.mockResolvedValue(location);
    const view = {};

    expect(await nativeImageProcessor.captureView(view)).toBe('file:///tmp/view.jpg');
    expect(captureRef).toHaveBeenLastCalledWith(view, {
      format: 'jpg',
      quality: 1,
      useRenderInContext: true,
    });
  },
);

test('removeTemporaryImage ignores a missing file', async () => {
  await expect(
    nativeImageProcessor.removeTemporaryImage('file:///tmp/gone.jpg'),
  ).resolves.toBeUndefined();
});
