import { loginInputSchema, registerInputSchema } from '@glimmerlane/core/model/account';
import { parseInput } from '@glimmerlane/core/rules/parseInput';
import { createRefusal } from '@glimmerlane/core/rules/refusals';
import { Router } from 'express';
import { hashSecret, verifySecret } from '../accounts/secretHashing';
import { findCredentials, insertUser } from '../queries/users';
import type { Services } from '../services';

export function createAuthRouter({ pool, tokens, rateLimiter }: Services): Router {
  const router = Router();

  router.post('/auth/register', async (request, response) => {
    const { email, password, displayName } = parseInput(registerInputSchema, request.body);
    await rateLimiter.consume('register', request, email);
    const passwordHash = await hashSecret(password);
    const subject = await insertUser(pool, { email, displayName, passwordHash });
    if (!subject) throw createRefusal('emailTaken');
    response.json({ token: tokens.signToken(subject) });
  });

  router.post('/auth/login', async (request, response) => {
    const { email, password } = parseInput(loginInputSchema, request.body);
    await rateLimiter.consume('login', request, email);
    const credentials = await findCredentials(pool, email);
    const isPasswordCorrect = await verifySecret(password, credentials?.passwordHash);
    if (!credentials || !isPasswordCorrect) throw createRefusal('invalidCredentials');
    await rateLimiter.resetSubject('login', email);
    response.json({ token: tokens.signToken(credentials) });
  });

  return router;
}
