import samples from '../sample-accounts.json';
import { RouteError } from './routeError';
import type { FakeUser, Schemas } from './types';

export function createFakeUser(id: string, email: string, password: string): FakeUser {
  return {
    password,
    records: {
      id,
      email,
      country: 'DE',
      created_at: new Date().toISOString(),
      terms_version: 'sample',
      access_code: samples.accessCode.code,
      placement_date: null,
      device_type: null,
      sessions: [],
      consents: [],
      diary_entries: [],
      prediction: null,
      study_participation: null,
      feedback: [],
    },
  };
}

export function createFakeTokens(userId: string): Schemas['Session'] {
  return { user_id: userId, access: `access:${userId}`, refresh: `refresh:${userId}` };
}

export function requireTokenOwner(
  users: FakeUser[],
  kind: 'access' | 'refresh',
  token: string,
): FakeUser {
  const user = users.find(({ records }) => createFakeTokens(records.id)[kind] === token);
  if (user === undefined) {
    throw new RouteError(401, 'not_authenticated');
  }
  return user;
}

export function requireConsent({ records }: FakeUser, kind: Schemas['ConsentKind']): void {
  if (!records.consents.findLast((consent) => consent.kind === kind)?.granted) {
    throw new RouteError(403, 'consent_required');
  }
}
