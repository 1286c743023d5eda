import { createSecretKey } from 'node:crypto';
import { uuidSchema } from '@glimmerlane/core/model/ids';
import jwt from 'jsonwebtoken';
import { z } from 'zod';

export interface TokenSubject {
  userId: string;
  tokenVersion: number;
}

export interface TokenService {
  signToken(subject: TokenSubject): string;
  /** Null if the token is malformed, forged or expired. */
  verifyToken(token: string): TokenSubject | null;
}

const ALGORITHM = 'HS256';
const TOKEN_LIFETIME = '30d';

const claimsSchema = z.object({ sub: uuidSchema, ver: z.int32() });

export function createTokenService(secret: string): TokenService {
  const key = createSecretKey(Buffer.from(secret));
  return {
    signToken: ({ userId, tokenVersion }) =>
      jwt.sign({ ver: tokenVersion }, key, {
        algorithm: ALGORITHM,
        subject: userId,
        expiresIn: TOKEN_LIFETIME,
      }),

    verifyToken(token) {
      try {
        const claims = claimsSchema.parse(jwt.verify(token, key, { algorithms: [ALGORITHM] }));
        return { userId: claims.sub, tokenVersion: claims.ver };
      } catch {
        return null;
      }
    },
  };
}
