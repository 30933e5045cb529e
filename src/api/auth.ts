import type { HttpClient } from './client';
import type { components } from './schema';

export type SessionTokens = components['schemas']['Session'];

export async function refreshSession(client: HttpClient, refresh: string): Promise<SessionTokens> {
  const response = await client.post<SessionTokens>('/auth/refresh', { refresh });
  return response.data;
}

export async function revokeSession(client: HttpClient, refresh: string): Promise<void> {
  await client.post('/auth/signout', { refresh });
}
