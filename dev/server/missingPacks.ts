import { existsSync } from 'node:fs';
import type { PackFile } from '@glimmerlane/core/model/pack';
import { createTokenService } from '@glimmerlane/server/accounts/tokens';
import type { TokenSubject } from '@glimmerlane/server/accounts/tokens';
import { getPackFileLocation } from '@glimmerlane/server/packs/packFileStore';
import type pg from 'pg';
import { connectApi } from './connectApi';
import { publishAndWait } from './publishTrail';

interface LivePack extends TokenSubject {
  trailId: string;
  files: PackFile[];
}

/** The database outlives the media directory when the project is cloned again or cleaned. */
export async function listMissingPacks(pool: pg.Pool, mediaDirectory: string): Promise<LivePack[]> {
  const { rows } = await pool.query<LivePack>(
    `SELECT trails.id AS "trailId", packs.manifest -> 'files' AS files,
            users.id AS "userId", users.token_version AS "tokenVersion"
     FROM trails
     JOIN users ON users.id = trails.owner_id
     JOIN packs ON packs.trail_id = trails.id AND packs.version = trails.pack_version
     WHERE trails.status = 'published'`,
  );
  return rows.filter(({ files }) =>
    files.some(file => !existsSync(getPackFileLocation(mediaDirectory, file.sha256))),
  );
}

/** Publishes each pack's trail again, as its owner. */
export async function rebuildPacks(
  apiUrl: string,
  tokenSecret: string,
  packs: LivePack[],
): Promise<void> {
  const { signToken } = createTokenService(tokenSecret);
  await Promise.all(
    packs.map(pack => publishAndWait(connectApi(apiUrl, signToken(pack)), pack.trailId)),
  );
}
