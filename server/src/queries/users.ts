import type { Account } from '@glimmerlane/core/model/account';
import type { TokenSubject } from '../accounts/tokens';
import type { Queryable } from '../database/pool';

const SUBJECT_COLUMNS = 'id AS "userId", token_version AS "tokenVersion"';

/** Undefined if the e-mail address already has an account. */
export async function insertUser(
  db: Queryable,
  user: { email: string; displayName: string; passwordHash: string },
): Promise<TokenSubject | undefined> {
  const { rows } = await db.query(
    `INSERT INTO users (email, display_name, password_hash) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO NOTHING
     RETURNING ${SUBJECT_COLUMNS}`,
    [user.email, user.displayName, user.passwordHash],
  );
  return rows[0];
}

export async function findCredentials(
  db: Queryable,
  email: string,
): Promise<(TokenSubject & { passwordHash: string }) | undefined> {
  const { rows } = await db.query(
    `SELECT ${SUBJECT_COLUMNS}, password_hash AS "passwordHash" FROM users WHERE email = $1`,
    [email],
  );
  return rows[0];
}

export async function isTokenCurrent(db: Queryable, subject: TokenSubject): Promise<boolean> {
  const { rowCount } = await db.query('SELECT FROM users WHERE id = $1 AND token_version = $2', [
    subject.userId,
    subject.tokenVersion,
  ]);
  return rowCount === 1;
}

export async function getAccount(db: Queryable, userId: string): Promise<Account> {
  const { rows } = await db.query(
    `SELECT id, email, display_name AS "displayName", role, created_at AS "createdAt"
     FROM users WHERE id = $1`,
    [userId],
  );
  return rows[0];
}

/** Also ends the account's existing tokens. */
export async function updatePassword(
  db: Queryable,
  userId: string,
  passwordHash: string,
): Promise<TokenSubject> {
  const { rows } = await db.query(
    `UPDATE users SET password_hash = $2, token_version = token_version + 1 WHERE id = $1
     RETURNING ${SUBJECT_COLUMNS}`,
    [userId, passwordHash],
  );
  return rows[0];
}

export async function promoteToOrganiser(db: Queryable, userId: string): Promise<void> {
  await db.query(`UPDATE users SET role = 'organiser' WHERE id = $1 AND role = 'walker'`, [userId]);
}

/** Blocks new rows that reference the user until the transaction ends. */
export async function lockUser(db: Queryable, userId: string): Promise<void> {
  await db.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [userId]);
}

/** Cascades to walks, claims, photos, votes, favourites and reset codes. */
export async function deleteUser(db: Queryable, userId: string): Promise<void> {
  await db.query('DELETE FROM users WHERE id = $1', [userId]);
}
