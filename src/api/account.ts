import type { HttpClient } from './client';
import type { components } from './schema';

export type Account = components['schemas']['Account'];
type AccountRecords = components['schemas']['AccountRecords'];

export async function fetchAccount(client: HttpClient): Promise<Account> {
  const response = await client.get<Account>('/me');
  return response.data;
}

export async function fetchAccountRecords(client: HttpClient): Promise<AccountRecords> {
  const response = await client.get<AccountRecords>('/me/records');
  return response.data;
}

/** The request revokes `refresh`, but the server still accepts a repetition with it. */
export async function requestDeletion(client: HttpClient, refresh: string): Promise<void> {
  await client.post('/deletion', { refresh });
}
