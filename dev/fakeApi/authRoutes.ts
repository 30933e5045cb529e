import { v4 as createUuid } from 'uuid';

import { normalizeAccessCode, normalizeEmail } from '@/domain/credentials';

import samples from '../sample-accounts.json';
import { RouteError } from './routeError';
import type { FakeRoutes, FakeUser, Schemas } from './types';
import { createFakeTokens, createFakeUser, requireTokenOwner } from './users';

function isValidCode({ code, country }: Schemas['CodeCheckRequest']): boolean {
  return (
    normalizeAccessCode(code) === samples.accessCode.code && country === samples.accessCode.country
  );
}

function findUserByEmail(users: FakeUser[], email: string): FakeUser | undefined {
  return users.find(({ records }) => records.email === normalizeEmail(email));
}

export const authRoutes: FakeRoutes = {
  'POST /codes/check': ({ body }) => ({ status: isValidCode(body) ? 'valid' : 'invalid' }),

  'POST /auth/signup': ({ body, users }) => {
    if (!isValidCode(body)) {
      throw new RouteError(403, 'code_not_recognised');
    }
    if (findUserByEmail(users, body.email)) {
      throw new RouteError(409, 'email_taken');
    }
    const user = createFakeUser(createUuid(), normalizeEmail(body.email), body.password);
    users.push(user);
    return createFakeTokens(user.records.id);
  },

  'POST /auth/signin': ({ body, users }) => {
    const user = findUserByEmail(users, body.email);
    if (user?.password !== body.password) {
      throw new RouteError(401, 'invalid_credentials');
    }
    return createFakeTokens(user.records.id);
  },

  'POST /auth/refresh': ({ body, users }) =>
    createFakeTokens(requireTokenOwner(users, 'refresh', body.refresh).records.id),

  'POST /auth/signout': () => undefined,

  'POST /auth/reset': () => undefined,
};
