import { trailIdSchema } from '@glimmerlane/core/model/ids';
import { assertOwner, assertPublished, assertSignedIn } from '@glimmerlane/core/rules/access';
import type { TrailAccess } from '@glimmerlane/core/rules/access';
import type { Request } from 'express';
import { findTrailAccess } from '../queries/trails';
import { isTokenCurrent } from '../queries/users';
import type { Services } from '../services';

type AuthServices = Pick<Services, 'pool' | 'tokens'>;

/** An invalid token counts as no token, so that it never blocks a public route. */
export async function findUserId(
  { pool, tokens }: AuthServices,
  request: Request,
): Promise<string | null> {
  const token = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
  const subject = token === undefined ? null : tokens.verifyToken(token);
  return subject !== null && (await isTokenCurrent(pool, subject)) ? subject.userId : null;
}

export async function requireUserId(services: AuthServices, request: Request): Promise<string> {
  const userId = await findUserId(services, request);
  assertSignedIn(userId);
  return userId;
}

/** The trail that the route's `:id` parameter names. */
export async function findRequestedTrail(
  { pool }: Pick<Services, 'pool'>,
  request: Request,
): Promise<TrailAccess | undefined> {
  const { data: trailId } = trailIdSchema.safeParse(request.params.id);
  return trailId === undefined ? undefined : findTrailAccess(pool, trailId);
}

export async function requirePublishedTrail(
  services: Pick<Services, 'pool'>,
  request: Request,
): Promise<TrailAccess> {
  const trail = await findRequestedTrail(services, request);
  assertPublished(trail);
  return trail;
}

export async function requireTrailOwner(
  services: AuthServices,
  request: Request,
): Promise<{ trailId: string; userId: string }> {
  const userId = await requireUserId(services, request);
  const trail = await findRequestedTrail(services, request);
  assertOwner(trail, userId);
  return { trailId: trail.id, userId };
}
