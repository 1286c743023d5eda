import { fireEventAsync, screen } from '@testing-library/react-native';

export function findButton(name) {
  return screen.findByRole('button', { name });
}

export async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function openTab(name) {
  await fireEventAsync.press(await screen.findByLabelText(new RegExp(`^${name}, tab`)));
}

export async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
