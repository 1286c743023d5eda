import { startSampleWalk } from './walkHarness';

test('a whole walk is spoken in order, and finishes', async () => {
  const walk = await startSampleWalk();

  walk.walkThrough([
    [0, 0],
    [200, 0],
    [200, 200],
  ]);

  expect(walk.listPlayedClips()).toEqual([
    'greeting',
    ...['chime', 'letterFound', 'approach-1'],
    'turn-1',
    ...['chime', 'letterFound', 'approach-2'],
    ...['chime', 'letterFound', 'finish'],
  ]);
  expect(walk.getWalk()).toMatchObject({ state: 'finished', lettersFound: [0, 1, 2] });
});
