import { passwordResetInputSchema, resetRequestInputSchema } from '@glimmerlane/core/model/account';
import { RequestError } from '@glimmerlane/core/model/errors';
import { parseInput } from '@glimmerlane/core/rules/parseInput';
import { createRefusal } from '@glimmerlane/core/rules/refusals';
import { Router } from 'express';
import { createResetMessage, generateResetCode } from '../accounts/resetCodes';
import { hashSecret, verifySecret } from '../accounts/secretHashing';
import { runInTransaction } from '../database/pool';
import { describeError } from '../describeError';
import {
  countResetAttempt,
  deletePasswordReset,
  savePasswordReset,
} from '../queries/passwordResets';
import { updatePassword } from '../queries/users';
import type { Services } from '../services';

export function createPasswordResetsRouter(services: Services): Router {
  const { pool, tokens, rateLimiter, mailer, logger } = services;
  const router = Router();

  router.post('/auth/forgot-password', async (request, response) => {
    const { email } = parseInput(resetRequestInputSchema, request.body);
    if (mailer === null) {
      throw new RequestError(
        'unavailable',
        'This server isn’t set up to send e-mail, so we can’t send you a code.',
      );
    }
    await rateLimiter.consume('resetRequest', request, email);
    const code = generateResetCode();
    if (await savePasswordReset(pool, email, await hashSecret(code))) {
      // Not awaited: the reply's status and timing must not reveal that the account exists.
      mailer
        .sendMail(createResetMessage(email, code))
        .catch(error => logger.error({ error: describeError(error) }, 'Reset e-mail not sent'));
    }
    response.sendStatus(204);
  });

  router.post('/auth/reset-password', async (request, response) => {
    const { email, code, password } = parseInput(passwordResetInputSchema, request.body);
    await rateLimiter.consume('resetAttempt', request, email);
    const reset = await countResetAttempt(pool, email);
    const isCodeCorrect = await verifySecret(code, reset?.codeHash);
    if (!reset || !isCodeCorrect) throw createRefusal('invalidResetCode');

    const passwordHash = await hashSecret(password);
    const subject = await runInTransaction(pool, async client => {
      if (!(await deletePasswordReset(client, reset))) throw createRefusal('invalidResetCode');
      return updatePassword(client, reset.userId, passwordHash);
    });
    await rateLimiter.resetSubject('login', email);
    response.json({ token: tokens.signToken(subject) });
  });

  return router;
}
