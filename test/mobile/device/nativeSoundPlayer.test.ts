import { createFakeNativeFileSystem } from '../support/fakeNativeFileSystem';
import { EMITTER_METHODS, PLATFORMS, resetPlatform } from '../support/resetPlatform';

// The library numbers its clips from 0.
const FIRST_KEY = 0;
const SECOND_KEY = 1;

describe.each(PLATFORMS)('on %s', platform => {
  function startClip() {
    const native = {
      ...EMITTER_METHODS,
      prepare: jest.fn(),
      play: jest.fn(),
      release: jest.fn(),
      setCategory: jest.fn(),
      getDirectories: () => ({}),
    };
    resetPlatform(platform, { RNSound: native, ReactNativeFs: createFakeNativeFileSystem() });
    const { createNativeSoundPlayer } = jest.requireActual(
      '@glimmerlane/mobile/src/device/sound/nativeSoundPlayer',
    );
    const player = createNativeSoundPlayer();
    const onEnd = jest.fn();
    player.play('packs/STAR2PND/first.mp3', onEnd);
    return {
      native,
      player,
      onEnd,
      finishLoading: (key: number, error: object | null = null) =>
        native.prepare.mock.calls[key][3](error, { duration: 2 }),
      finishPlaying: () => native.play.mock.lastCall[1](true),
    };
  }

  test('the clip is loaded from its absolute path', () => {
    const [path] = startClip().native.prepare.mock.lastCall;

    expect(path).toBe('/app/Documents/packs/STAR2PND/first.mp3');
  });

  test('the audio session uses the Playback category with mixing', () => {
    expect(startClip().native.setCategory).toHaveBeenCalledWith('Playback', true);
  });

  test('a clip that ends is released and reported', () => {
    const { native, onEnd, finishLoading, finishPlaying } = startClip();

    finishLoading(FIRST_KEY);
    finishPlaying();

    expect(native.release).toHaveBeenCalledWith(FIRST_KEY);
    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  test('a clip that fails to load is reported as ended', () => {
    const { onEnd, finishLoading } = startClip();

    finishLoading(FIRST_KEY, { message: 'resource not found' });

    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  test('a stopped clip is released and its late end is ignored', () => {
    const { native, player, onEnd, finishLoading, finishPlaying } = startClip();
    finishLoading(FIRST_KEY);

    player.stop();
    finishPlaying();

    expect(native.release).toHaveBeenCalledWith(FIRST_KEY);
    expect(onEnd).not.toHaveBeenCalled();
  });

  test('a clip replaced while loading is released without playing', () => {
    const { native, player, finishLoading } = startClip();

    player.play('second.mp3', jest.fn());
    finishLoading(FIRST_KEY);
    finishLoading(SECOND_KEY);

    expect(native.release.mock.calls).toEqual([[FIRST_KEY]]);
    expect(native.play.mock.calls).toEqual([[SECOND_KEY, expect.any(Function)]]);
  });
});
