import { z } from 'zod';

export interface Settings {
  databaseUrl: string;
  tokenSecret: string;
  mediaDirectory: string;
  /** 0 selects a free port. */
  port: number;
  /** All interfaces if omitted. */
  host?: string;
  speechCommand?: string | null;
  /** Express's `trust proxy`: a hop count or a list of addresses. No proxy is trusted if omitted. */
  trustProxy?: number | string;
}

interface ProductionSettings extends Settings {
  smtpUrl?: string;
  mailFrom: string;
  logLevel: string;
}

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_DISTINCT_CHARACTER_COUNT = 8;
const SECRET_MESSAGE = `must be a random string of at least ${MIN_SECRET_LENGTH} characters; generate one with "openssl rand -base64 32"`;

const environmentSchema = z.object({
  DATABASE_URL: z.string('must be set to a PostgreSQL connection URL'),
  TOKEN_SECRET: z
    .string(SECRET_MESSAGE)
    .refine(
      secret =>
        secret.length >= MIN_SECRET_LENGTH &&
        new Set(secret).size >= MIN_SECRET_DISTINCT_CHARACTER_COUNT,
      SECRET_MESSAGE,
    ),
  MEDIA_DIR: z.string('must be set to the directory for packs and photos'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  HOST: z.string().optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp: or smtps: URL' }).optional(),
  MAIL_FROM: z.string().default('Glimmerlane <no-reply@localhost>'),
  SPEECH_COMMAND: z.string().optional(),
  TRUST_PROXY: z.union([z.coerce.number().int().min(0), z.string()]).optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

/** Throws an error that names each invalid variable and none of their values. */
export function readSettings(environment: NodeJS.ProcessEnv): ProductionSettings {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (error) {
    throw new Error(error.issues.map(issue => `${issue.path.join()} ${issue.message}`).join('\n'));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    tokenSecret: data.TOKEN_SECRET,
    mediaDirectory: data.MEDIA_DIR,
    port: data.PORT,
    host: data.HOST,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    speechCommand: data.SPEECH_COMMAND,
    trustProxy: data.TRUST_PROXY,
    logLevel: data.LOG_LEVEL,
  };
}
