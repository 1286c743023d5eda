import type { TextInputProps } from 'react-native';

export const EMAIL_FIELD = {
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
  inputMode: 'email',
} satisfies TextInputProps;

export const CURRENT_PASSWORD_FIELD = {
  autoCapitalize: 'none',
  autoComplete: 'current-password',
  enterKeyHint: 'done',
  secureTextEntry: true,
} satisfies TextInputProps;

export const NEW_PASSWORD_FIELD = {
  ...CURRENT_PASSWORD_FIELD,
  autoComplete: 'new-password',
} satisfies TextInputProps;

/** Keeps the keyboard open while the focus moves on. */
export const NON_FINAL_FIELD = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} satisfies TextInputProps;
