import { describeError } from './describeError';

const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT', '53100'];

export function isDiskFullError(error: unknown): boolean {
  return DISK_FULL_CODES.includes(describeError(error).code ?? '');
}

// SQLSTATE 08 is a connection failure, 57P a shutdown, 53300 too many connections and 40P01 a deadlock.
const TRANSIENT_DATABASE_CODE = /^(08|57P|53300|40P01|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT)/;
// pg raises these errors itself, without a code.
const TRANSIENT_DATABASE_MESSAGE = /^(Connection terminated|timeout exceeded|Client .* queryable)/;

export function isTransientDatabaseError(error: unknown): boolean {
  const { code = '', message } = describeError(error);
  return TRANSIENT_DATABASE_CODE.test(code) || TRANSIENT_DATABASE_MESSAGE.test(message);
}

/** True if a write failed because its account was deleted while the request was in progress. */
export function isDeletedUserError(error: unknown): boolean {
  return /_(user|owner)_id_fkey$/.test((error as { constraint?: string } | null)?.constraint ?? '');
}
