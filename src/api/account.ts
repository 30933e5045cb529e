import type { HttpClient } from './client';
import type { components } from './schema';

export type Account = components['schemas']['Account'];

export async function fetchAccount(client: HttpClient): Promise<Account> {
  const response = await client.get<Account>('/me');
  return response.data;
}
