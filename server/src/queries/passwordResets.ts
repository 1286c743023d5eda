import { MAX_RESET_ATTEMPT_COUNT, RESET_CODE_LIFETIME_MINUTES } from '../accounts/resetCodes';
import type { Queryable } from '../database/pool';

interface PasswordReset {
  userId: string;
  codeHash: string;
}

/** Replaces the account's earlier code. Returns false if `email` has no account. */
export async function savePasswordReset(
  db: Queryable,
  email: string,
  codeHash: string,
): Promise<boolean> {
  const { rowCount } = await db.query(
    `INSERT INTO password_resets (user_id, code_hash, expires_at)
     SELECT id, $2, now() + make_interval(mins => $3) FROM users WHERE email = $1
     ON CONFLICT (user_id) DO UPDATE
       SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
    [email, codeHash, RESET_CODE_LIFETIME_MINUTES],
  );
  return rowCount === 1;
}

/** Counts one attempt. Undefined if the account has no unexpired code with attempts left. */
export async function countResetAttempt(
  db: Queryable,
  email: string,
): Promise<PasswordReset | undefined> {
  const { rows } = await db.query(
    `UPDATE password_resets SET attempt_count = attempt_count + 1
     FROM users
     WHERE users.id = user_id AND email = $1 AND expires_at > now() AND attempt_count < $2
     RETURNING user_id AS "userId", code_hash AS "codeHash"`,
    [email, MAX_RESET_ATTEMPT_COUNT],
  );
  return rows[0];
}

/** Returns false if another request has already used or replaced the code. */
export async function deletePasswordReset(db: Queryable, reset: PasswordReset): Promise<boolean> {
  const { rowCount } = await db.query(
    'DELETE FROM password_resets WHERE user_id = $1 AND code_hash = $2',
    [reset.userId, reset.codeHash],
  );
  return rowCount === 1;
}
