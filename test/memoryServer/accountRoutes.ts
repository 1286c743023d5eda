import { randomUUID } from 'node:crypto';
import {
  loginInputSchema,
  passwordResetInputSchema,
  registerInputSchema,
  resetRequestInputSchema,
} from '@glimmerlane/core/model/account';
import { parseInput } from '@glimmerlane/core/rules/parseInput';
import { createRefusal } from '@glimmerlane/core/rules/refusals';
import { createResetMessage, generateResetCode } from '@glimmerlane/server/accounts/resetCodes';
import { Router } from 'express';
import type { MemoryState, MemoryUser } from './memoryState';

export function createAccountRouter(state: MemoryState) {
  const router = Router();

  router.post('/auth/register', (request, response) => {
    const input = parseInput(registerInputSchema, request.body);
    if (state.findUserByEmail(input.email)) throw createRefusal('emailTaken');
    const user: MemoryUser = {
      ...input,
      id: randomUUID(),
      role: 'walker',
      createdAt: new Date().toISOString(),
      tokenVersion: 1,
      resetCode: null,
      favourites: new Map(),
      votes: new Map(),
    };
    state.users.set(user.id, user);
    response.json({ token: state.signToken(user) });
  });

  router.post('/auth/login', (request, response) => {
    const { email, password } = parseInput(loginInputSchema, request.body);
    const user = state.findUserByEmail(email);
    if (user?.password !== password) throw createRefusal('invalidCredentials');
    response.json({ token: state.signToken(user) });
  });

  router.post('/auth/forgot-password', (request, response) => {
    const user = state.findUserByEmail(parseInput(resetRequestInputSchema, request.body).email);
    if (user) {
      user.resetCode = generateResetCode();
      state.sentMail.push(createResetMessage(user.email, user.resetCode));
    }
    response.sendStatus(204);
  });

  router.post('/auth/reset-password', (request, response) => {
    const { email, code, password } = parseInput(passwordResetInputSchema, request.body);
    const user = state.findUserByEmail(email);
    if (user?.resetCode !== code) throw createRefusal('invalidResetCode');
    Object.assign(user, { password, resetCode: null, tokenVersion: user.tokenVersion + 1 });
    response.json({ token: state.signToken(user) });
  });

  router.get('/me', (request, response) => {
    const { id, email, displayName, role, createdAt } = state.requireUser(request);
    response.json({ id, email, displayName, role, createdAt });
  });

  router.delete('/me', (request, response) => {
    const { id: userId } = state.requireUser(request);
    state.users.delete(userId);
    for (const records of [state.photos, state.claims]) {
      for (const [key, record] of records) if (record.userId === userId) records.delete(key);
    }
    for (const trail of state.trails.values()) {
      if (trail.ownerId === userId) Object.assign(trail, { ownerId: null, status: 'archived' });
    }
    response.sendStatus(204);
  });

  return router;
}
