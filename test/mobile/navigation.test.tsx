import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';

test.each(['My Walks', 'Favourites', 'Organise'])('the %s tab opens its screen', async name => {
  await renderApp();

  await userEvent.press(screen.getByLabelText(new RegExp(`^${name}, tab`)));

  expect(await screen.findByRole('heading', { name })).toBeVisible();
});
