import type pg from 'pg';
import type { Logger } from 'pino';
import type { TokenService } from './accounts/tokens';
import type { Mailer } from './mail/Mailer';
import type { RateLimiter } from './middleware/rateLimiter';
import type { PackCache } from './publishing/packCache';
import type { PublishQueue } from './publishing/publishQueue';
import type { SpeechService } from './speech/createSpeechService';

/** Everything that the routers depend on. */
export interface Services {
  pool: pg.Pool;
  logger: Logger;
  /** Null if the server cannot send e-mail. */
  mailer: Mailer | null;
  speech: SpeechService;
  tokens: TokenService;
  rateLimiter: RateLimiter;
  publishQueue: PublishQueue;
  packCache: PackCache;
  /** An absolute path. */
  mediaDirectory: string;
}
