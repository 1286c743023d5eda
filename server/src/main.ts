import { pino } from 'pino';
import { createSmtpMailer } from './mail/smtpMailer';
import { readSettings } from './settings';
import { startServer } from './startServer';
import { describeStartupFailure } from './startupAdvice';

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const logger = pino({ level: settings.logLevel });
  const mailer = settings.smtpUrl ? createSmtpMailer(settings.smtpUrl, settings.mailFrom) : null;
  if (mailer === null) logger.warn('SMTP_URL is not set, so password reset is disabled');

  const server = await startServer(settings, { mailer, logger });
  logger.info({ url: server.url }, 'Server started');

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      logger.info({ signal }, 'Server stopping');
      await server.close();
      process.exit(0);
    });
  }
}

main().catch(error => {
  console.error(`The server could not start: ${describeStartupFailure(error)}`);
  process.exit(1);
});
