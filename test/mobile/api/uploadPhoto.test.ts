import { uploadPhoto } from '@glimmerlane/mobile/src/api/uploadPhoto';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Returns the request options of an upload that never completes. */
function startUpload() {
  const http = { post: jest.fn(() => new Promise(() => {})) };
  void uploadPhoto(http, { stickers: [] }, new Blob(), 'token');
  return http.post.mock.calls[0][2];
}

test('a slow upload is not cut off while it makes progress', () => {
  const { onUploadProgress, signal, timeout } = startUpload();

  for (let step = 0; step < 12; step++) {
    jest.advanceTimersByTime(10_000);
    onUploadProgress();
  }

  expect({ timeout, isAborted: signal.aborted }).toEqual({ timeout: 0, isAborted: false });
});

test('an upload with no progress for 30 s is aborted', () => {
  const { signal } = startUpload();

  jest.advanceTimersByTime(30_000);

  expect(signal.aborted).toBe(true);
});
