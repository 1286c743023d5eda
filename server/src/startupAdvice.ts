import { describeError } from './describeError';

const URL_EXAMPLE = 'postgres://user:password@localhost/glimmerlane';

/** The first entry whose pattern matches an error's code and message applies. */
const ADVICE: [pattern: RegExp, advice: string][] = [
  [
    /extension .*postgis.* is not available|postgis\.control/,
    'Install PostGIS: "sudo apt install postgresql-postgis" or "brew install postgis".',
  ],
  [
    /^(ECONNREFUSED|ENOTFOUND|EAI_AGAIN|ENOENT connect|57P03)|connection timeout/,
    `Start PostgreSQL, or set DATABASE_URL to its address (${URL_EXAMPLE}).`,
  ],
  [
    /^28000 role .* does not exist/,
    'Create the role with "sudo -u postgres createuser --superuser $USER", or name another in DATABASE_URL.',
  ],
  [/^28...|SASL/, `Put a superuser's name and password in DATABASE_URL (${URL_EXAMPLE}).`],
  [
    /^42501/,
    `Creating a database with PostGIS needs a superuser: run "sudo -u postgres psql -c 'ALTER ROLE <role> SUPERUSER'".`,
  ],
  [/^ERR_INVALID_URL/, `Write DATABASE_URL as ${URL_EXAMPLE}.`],
  [/^EADDRINUSE/, 'Stop the program that uses the port, or set PORT.'],
  [/Port \d+ is already in use/, 'Stop the program that uses it, or set PREVIEW_PORT.'],
];

/** One line: the cause of `error`, then what to do about it if the cause is a known one. */
export function describeStartupFailure(error: unknown): string {
  const { code = '', message } = describeError(error);
  const cause = (message || code).replace(/\s*\n\s*/g, '; ').replace(/\.$/, '');
  const advice = ADVICE.find(([pattern]) => pattern.test(`${code} ${message}`))?.[1];
  return advice ? `${cause}. ${advice}` : `${cause}.`;
}
