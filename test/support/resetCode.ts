import { connectApi } from '@glimmerlane/dev/server/connectApi';
import type { MailMessage } from '@glimmerlane/server/mail/Mailer';

/** Asks for a password reset and reads the code from the e-mail. */
export async function requestResetCode(
  server: { url: string; sentMail: MailMessage[] },
  email: string,
) {
  await connectApi(server.url).requestPasswordReset({ email });
  const code = server.sentMail.findLast(message => message.to === email)?.text.match(/\d{8}/)?.[0];
  if (code === undefined) throw new Error(`No reset code was sent to ${email}`);
  return code;
}
