import { act, screen } from '@testing-library/react-native';
import { renderActiveWalk } from '../support/renderActiveWalk';
import { pressButton } from '../support/screenSteps';

test('a stop shows what to look for, its text, its chapter and its letter', async () => {
  const { tickStops } = await renderActiveWalk();

  await tickStops(1);

  expect(await screen.findByText('Display 1')).toBeOnTheScreen();
  expect(screen.getByText('About house 1')).toBeOnTheScreen();
  expect(screen.getByText('Chapter text 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Letters: J _ _')).toBeOnTheScreen();
});

test('stops ticked in a pocket open one after another, in route order', async () => {
  const { controls, tickStops } = await renderActiveWalk();
  await act(async () => controls.setForeground(false));
  await tickStops(2, 1);

  await act(async () => controls.setForeground(true));

  expect(await screen.findByRole('heading', { name: 'House 1' })).toBeOnTheScreen();
  await pressButton('Continue');
  expect(await screen.findByRole('heading', { name: 'House 2' })).toBeOnTheScreen();
});

test('a chapter ahead of an unread one stays folded until Read now', async () => {
  const { tickStops } = await renderActiveWalk();
  await tickStops(2);
  await screen.findByRole('heading', { name: 'Chapter 2' });
  expect(screen.queryByText('Chapter text 2')).toBeNull();

  await pressButton('Read now');

  expect(screen.getByText('Chapter text 2')).toBeOnTheScreen();
});

test('the guide reads a chapter aloud on a tap', async () => {
  const { controls, tickStops, walkController } = await renderActiveWalk();
  await act(async () => walkController.setMuted(true));
  await tickStops(1);

  await pressButton('Santa reads it');

  expect(controls.currentClip.path).toContain('audio/santa/chapter-1.mp3');
});

test('a ticked stop opens again from the drawer', async () => {
  const { visitStops } = await renderActiveWalk();
  await visitStops(1);

  await pressButton('House 1, ticked');

  expect(await screen.findByText('Display 1')).toBeOnTheScreen();
});

test('the story so far hides the chapters of unvisited stops', async () => {
  const { visitStops } = await renderActiveWalk();
  await visitStops(1);

  await pressButton('The story so far');

  expect(await screen.findByText('Chapter text 1')).toBeOnTheScreen();
  expect(screen.queryByText('Chapter text 2')).toBeNull();
});

test('Finish follows the last stop and shows the whole word', async () => {
  const { visitStops } = await renderActiveWalk();

  await visitStops(1, 2, 3);

  expect(await screen.findByRole('heading', { name: 'You did it!' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Letters: J O Y')).toBeOnTheScreen();
});
