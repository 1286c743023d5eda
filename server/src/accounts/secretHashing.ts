import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

/** OWASP's parameters for Argon2id, the library's default algorithm. */
const ARGON2_OPTIONS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

// Hashing shares libuv's four threads with file reads, so a burst of sign-ins must not take them all.
const limitConcurrency = pLimit(2);

/** Hashes a password or a reset code. */
export function hashSecret(secret: string): Promise<string> {
  return limitConcurrency(() => hash(secret, ARGON2_OPTIONS));
}

/** Takes as long without `secretHash`, so that timing does not reveal which accounts exist. */
export async function verifySecret(secret: string, secretHash?: string): Promise<boolean> {
  if (secretHash !== undefined) return limitConcurrency(() => verify(secretHash, secret));
  await hashSecret(secret);
  return false;
}
