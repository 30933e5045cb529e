import type { HttpClient } from './client';
import type { components } from './schema';

type Schemas = components['schemas'];

export type Country = Schemas['Country'];
export type SessionTokens = Schemas['Session'];

export async function checkAccessCode(
  client: HttpClient,
  request: Schemas['CodeCheckRequest'],
): Promise<Schemas['CodeStatus']> {
  const response = await client.post<Schemas['CodeCheck']>('/codes/check', request);
  return response.data.status;
}

export async function signUp(
  client: HttpClient,
  request: Schemas['SignUpRequest'],
): Promise<SessionTokens> {
  const response = await client.post<SessionTokens>('/auth/signup', request);
  return response.data;
}

export async function signIn(
  client: HttpClient,
  request: Schemas['SignInRequest'],
): Promise<SessionTokens> {
  const response = await client.post<SessionTokens>('/auth/signin', request);
  return response.data;
}

export async function requestPasswordReset(client: HttpClient, email: string): Promise<void> {
  await client.post('/auth/reset', { email });
}

export async function refreshSession(client: HttpClient, refresh: string): Promise<SessionTokens> {
  const response = await client.post<SessionTokens>('/auth/refresh', { refresh });
  return response.data;
}

export async function revokeSession(client: HttpClient, refresh: string): Promise<void> {
  await client.post('/auth/signout', { refresh });
}
