import { randomInt } from 'node:crypto';
import { RESET_CODE_LENGTH } from '@glimmerlane/core/model/account';
import type { MailMessage } from '../mail/Mailer';

export const RESET_CODE_LIFETIME_MINUTES = 15;
export const MAX_RESET_ATTEMPT_COUNT = 5;

export function generateResetCode(): string {
  return String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
}

export function createResetMessage(to: string, code: string): MailMessage {
  return {
    to,
    subject: 'Your Glimmerlane password code',
    text: [
      'Hello,',
      'Type this code into Glimmerlane to choose a new password:',
      code,
      `It works once, for the next ${RESET_CODE_LIFETIME_MINUTES} minutes.`,
      'If you did not ask for it, there is nothing to do. Your password has not changed.',
    ].join('\n\n'),
  };
}
