import { randomUUID } from 'node:crypto';

import { type APIRequestContext, expect } from '@playwright/test';
import { Client } from 'pg';

import samples from '../../dev/sample-accounts.json';
import { SERVER_ENVIRONMENT } from './environment';

export function createEmail() {
  return `user-${randomUUID()}@example.org`;
}

/** Signs up a new user on the real server. */
export async function createAccount(request: APIRequestContext) {
  const credentials = { email: createEmail(), password: samples.password };
  const reservation = { ...samples.accessCode, reservation_id: randomUUID() };
  await request.post('/codes/check', { data: reservation });
  const response = await request.post('/auth/signup', {
    data: { ...reservation, ...credentials, terms_version: 'test' },
  });
  await expect(response).toBeOK();
  const tokens = await response.json();
  return { ...credentials, tokens, userId: tokens.user_id };
}

export async function queryDatabase(sql: string, parameters: unknown[] = []) {
  const client = new Client(SERVER_ENVIRONMENT.DATABASE_URL);
  await client.connect();
  try {
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

/** Returns the level of each diary row of `userId`, by date. */
export async function readServerLevels(userId: string) {
  const rows = await queryDatabase(
    'SELECT date::text, level FROM diary_diaryentry WHERE user_id = $1',
    [userId],
  );
  return Object.fromEntries(rows.map(({ date, level }) => [date, level]));
}
