import { randomUUID } from 'node:crypto';
import type { Account } from '@glimmerlane/core/model/account';
import type { DraftInput } from '@glimmerlane/core/model/draft';
import type { FavouriteChange } from '@glimmerlane/core/model/favourite';
import { trailIdSchema } from '@glimmerlane/core/model/ids';
import type { TrailPack } from '@glimmerlane/core/model/pack';
import type { Photo } from '@glimmerlane/core/model/photo';
import { assertOwner, assertPublished } from '@glimmerlane/core/rules/access';
import type { TrailAccess } from '@glimmerlane/core/rules/access';
import type { DraftDocument, DraftMetadata } from '@glimmerlane/core/rules/drafting';
import { createRefusal } from '@glimmerlane/core/rules/refusals';
import { createTokenService } from '@glimmerlane/server/accounts/tokens';
import type { MailMessage } from '@glimmerlane/server/mail/Mailer';
import type { Request } from 'express';

export interface MemoryUser extends Account {
  password: string;
  tokenVersion: number;
  resetCode: string | null;
  /** By `<trailId>/<stopId>`. */
  favourites: Map<string, FavouriteChange>;
  /** Stop ids by trail id. */
  votes: Map<string, string>;
}

export interface MemoryTrail extends TrailAccess, DraftMetadata {
  document: DraftDocument;
  /** The save that made the current revision, if a save made it. */
  latestInput?: DraftInput;
  /** By version. */
  packs: Map<number, TrailPack>;
}

interface MemoryClaim {
  userId: string | null;
  trailId: string;
  code: string;
  claimedAt: string;
  redeemedAt: string | null;
}

export class MemoryState {
  users = new Map<string, MemoryUser>();
  trails = new Map<string, MemoryTrail>();
  photos = new Map<string, { photo: Photo; userId: string; image: Buffer }>();
  /** By walk id. */
  claims = new Map<string, MemoryClaim>();
  /** By URL. */
  packFiles = new Map<string, Buffer>();
  sentMail: MailMessage[] = [];
  tokens = createTokenService(randomUUID());

  signToken({ id, tokenVersion }: MemoryUser) {
    return this.tokens.signToken({ userId: id, tokenVersion });
  }

  findUserByEmail(email: string) {
    return [...this.users.values()].find(user => user.email === email);
  }

  findUserId(request: Request) {
    const token = request.get('Authorization')?.replace('Bearer ', '') ?? '';
    const subject = this.tokens.verifyToken(token);
    const user = subject && this.users.get(subject.userId);
    return user && user.tokenVersion === subject.tokenVersion ? user.id : null;
  }

  requireUser(request: Request) {
    const user = this.users.get(this.findUserId(request) ?? '');
    if (!user) throw createRefusal('signedOut');
    return user;
  }

  findTrail(request: Request) {
    return this.trails.get(trailIdSchema.safeParse(request.params.id).data ?? '');
  }

  requirePublishedTrail(request: Request) {
    const trail = this.findTrail(request);
    assertPublished(trail);
    return trail;
  }

  requireOwnedTrail(request: Request) {
    const trail = this.findTrail(request);
    assertOwner(trail, this.findUserId(request));
    return trail;
  }
}

export function getPack(trail: MemoryTrail, packVersion = trail.packVersion) {
  const pack = trail.packs.get(packVersion);
  if (!pack) throw createRefusal('packNotFound');
  return pack;
}

/** The stops of every published version, newest version first. */
export function listPublishedStops(trail: MemoryTrail | undefined) {
  return [...(trail?.packs.values() ?? [])].reverse().flatMap(pack => pack.stops);
}
