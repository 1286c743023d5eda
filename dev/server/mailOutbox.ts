import type { Mailer, MailMessage } from '@glimmerlane/server/mail/Mailer';

interface MailOutbox extends Mailer {
  /** Oldest first. */
  messages: MailMessage[];
}

/** Stands in for SMTP: keeps each message and passes its printable form to `print`. */
export function createMailOutbox(print: (text: string) => void = () => {}): MailOutbox {
  const messages: MailMessage[] = [];
  return {
    messages,
    async sendMail(message) {
      messages.push(message);
      print(`\nTo: ${message.to}\nSubject: ${message.subject}\n\n${message.text}\n`);
    },
  };
}
