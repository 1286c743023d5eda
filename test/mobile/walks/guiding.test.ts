import {
  selectCaption,
  selectIsHoldHandsCardVisible,
  selectIsSpeaking,
  selectPlayingChapterStopId,
} from '@glimmerlane/mobile/src/state/walks/guidanceSlice';
import { createSamplePack } from '../../support/samplePack';
import { createBusyZone } from '../../support/samplePaths';
import { startSampleWalk } from './walkHarness';

const ARRIVAL_CLIPS = ['chime', 'letterFound'];

function leaveClipPlaying() {}

afterEach(() => jest.useRealTimers());

test('a whole walk is spoken in order, and finishes', async () => {
  const walk = await startSampleWalk();

  walk.walkAlong('0,0 200,0 200,200');

  expect(walk.listPlayedClips()).toEqual([
    ...['greeting', ...ARRIVAL_CLIPS, 'approach-1', 'turn-1'],
    ...[...ARRIVAL_CLIPS, 'approach-2', ...ARRIVAL_CLIPS, 'finish'],
  ]);
  expect(walk.controls.vibrations).toEqual(['arrival', 'arrival', 'arrival']);
  expect(walk.getWalk()).toMatchObject({ state: 'finished', lettersFound: [0, 1, 2] });
});

describe('one voice at a time', () => {
  test('a busy road interrupts a turn, which is then said again', async () => {
    const walk = await startSampleWalk({ packOptions: { busyZones: [createBusyZone(193, 230)] } });

    walk.walkAlong('150,0 194,0', leaveClipPlaying);
    walk.endAllClips();

    expect(walk.listPlayedClips()).toEqual(['greeting', 'turn-1', 'busyRoad', 'turn-1']);
  });

  test('an arrival waits for a turn', async () => {
    const walk = await startSampleWalk({ packOptions: { stopDistancesM: [60, 228, 400] } });

    walk.walkAlong('150,0 200,0', leaveClipPlaying);
    expect(walk.listPlayedClips()).toEqual(['greeting', 'turn-1']);

    walk.endAllClips();
    expect(walk.listPlayedClips()).toEqual(['greeting', 'turn-1', ...ARRIVAL_CLIPS]);
  });

  test('a turn ends a chapter', async () => {
    const walk = await startSampleWalk();
    walk.walkController.playChapter(walk.walkId, walk.pack.stops[0].id);
    expect(selectPlayingChapterStopId(walk.store.getState())).toBe(walk.pack.stops[0].id);

    walk.walkAlong('150,0 194,0', leaveClipPlaying);
    walk.endAllClips();

    expect(walk.listPlayedClips()).toEqual(['greeting', 'chapter-1', 'turn-1']);
  });

  test('a chapter asked for during a turn waits for it', async () => {
    const walk = await startSampleWalk();
    walk.walkAlong('150,0 194,0', leaveClipPlaying);

    walk.walkController.playChapter(walk.walkId, walk.pack.stops[0].id);
    expect(walk.listPlayedClips().at(-1)).toBe('turn-1');

    walk.controls.endClip();
    expect(walk.listPlayedClips().at(-1)).toBe('chapter-1');
  });

  test('the way from the first stop is still said after its chapter', async () => {
    const turns = [{ atRouteM: 0.5, text: 'Go left as you face the lights.' }];
    const walk = await startSampleWalk({ packOptions: { turns, stopDistancesM: [0, 280, 400] } });
    walk.emitReading([0, 0]);

    walk.walkController.playChapter(walk.walkId, walk.pack.stops[0].id);
    walk.endAllClips();

    expect(walk.listPlayedClips().slice(-3)).toEqual(['chapter-1', 'approach-1', 'turn-1']);
  });

  test('crowded stops share one chime', async () => {
    const walk = await startSampleWalk({ packOptions: { stopDistancesM: [60, 62, 400] } });

    walk.emitReading([40, 0]);
    walk.endAllClips();

    expect(walk.listPlayedClips()).toEqual(['greeting', ...ARRIVAL_CLIPS]);
  });

  test('after three turns pass while sound is interrupted, only the current one plays', async () => {
    const turns = [90, 120, 150, 200].map(atRouteM => ({ atRouteM, text: 'Turn left.' }));
    const walk = await startSampleWalk({ packOptions: { turns } });
    const interruption = jest.spyOn(walk.services.device.sound, 'play').mockImplementation();
    walk.walkAlong('0,0 176,0');

    interruption.mockRestore();
    walk.walkAlong('178,0 200,0');

    expect(walk.listPlayedClips()).toEqual(['greeting', 'turn-4']);
    expect(walk.getWalk().visitedStopIds).toEqual([walk.pack.stops[0].id]);
  });

  test('with timers frozen, the next reading recovers from a lost end callback', async () => {
    const walk = await startSampleWalk();
    jest.useFakeTimers();
    walk.emitReading([40, 0]);

    jest.setSystemTime(Date.now() + 5000);
    walk.emitReading([40, 0]);

    expect(walk.listPlayedClips()).toEqual(['greeting', ...ARRIVAL_CLIPS]);
  });

  test('in manual mode, a list of lines survives a lost end callback', async () => {
    const walk = await startSampleWalk({ isLocationAllowed: false });
    jest.useFakeTimers();

    walk.walkController.playLines(walk.walkId, ['santa-turn-1', 'santa-approach-2']);
    jest.advanceTimersByTime(10_000);

    expect(walk.listPlayedClips()).toEqual(['greeting', 'turn-1', 'approach-2']);
    expect(selectIsSpeaking(walk.store.getState())).toBe(false);
  });

  test('a late end callback does not end the clip that replaced it', async () => {
    const { walkController, controls } = await startSampleWalk();
    walkController.playSample('first.mp3', 2000);
    const { onEnd } = controls.currentClip;
    walkController.playSample('second.mp3', 2000);

    onEnd();

    expect(controls.currentClip.path).toBe('second.mp3');
  });

  test('a stock line never has the same wording twice running', async () => {
    const [stockLine] = createSamplePack().pack.stockLines;
    const stockLines = ['first', 'second'].map(text => ({
      ...stockLine,
      text,
      key: 'letterFound',
      audioPath: `${text}.mp3`,
    }));
    const walk = await startSampleWalk({ packOptions: { stockLines } });

    for (const stop of walk.pack.stops) {
      walk.walkController.tickStop(walk.walkId, stop.id);
      walk.endAllClips();
    }

    const spokenClips = walk.listPlayedClips().filter(name => name !== 'chime');
    expect(spokenClips).toEqual(['first', 'second', 'first', 'finish']);
  });
});

describe('captions, mute and Say again', () => {
  test('while muted, a turn is captioned but not played', async () => {
    const walk = await startSampleWalk();
    walk.walkController.setMuted(true);

    walk.walkAlong('150,0 194,0');

    expect(selectCaption(walk.store.getState())).toBe('Turn left into Holly Lane.');
    expect(walk.listPlayedClips()).toEqual(['greeting']);
  });

  test('Say again repeats the turn ahead, although an arrival was spoken since', async () => {
    const walk = await startSampleWalk({ packOptions: { stopDistancesM: [60, 228, 400] } });
    walk.walkAlong('150,0 198,0');

    walk.walkController.sayAgain();

    expect(walk.listPlayedClips()).toEqual(['greeting', 'turn-1', ...ARRIVAL_CLIPS, 'turn-1']);
  });

  test('well past a turn, its caption goes and Say again says to carry on', async () => {
    const walk = await startSampleWalk();
    walk.walkAlong('150,0 200,0 200,36');
    expect(selectCaption(walk.store.getState())).toBeNull();

    walk.walkController.sayAgain();

    expect(walk.listPlayedClips().at(-1)).toBe('straight');
  });
});

test('the hold-hands card comes with a vibration, and goes once the road is well behind', async () => {
  const walk = await startSampleWalk({ packOptions: { busyZones: [createBusyZone(110, 130)] } });

  walk.walkAlong('100,0 134,0');
  expect(selectIsHoldHandsCardVisible(walk.store.getState())).toBe(true);
  expect(walk.controls.vibrations).toEqual(['warning']);

  walk.walkAlong('134,0 160,0');
  expect(selectIsHoldHandsCardVisible(walk.store.getState())).toBe(false);
});
