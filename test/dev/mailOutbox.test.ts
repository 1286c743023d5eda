import { createMailOutbox } from '@glimmerlane/dev/server/mailOutbox';
import { expect, test, vi } from 'vitest';

test('the outbox prints the recipient, subject and text of a message', async () => {
  const print = vi.fn();

  await createMailOutbox(print).sendMail({ to: 'a@example.com', subject: 'Code', text: '1234' });

  expect(print).toHaveBeenCalledWith('\nTo: a@example.com\nSubject: Code\n\n1234\n');
});
