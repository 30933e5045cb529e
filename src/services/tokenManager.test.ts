import { refuseRoute } from '@test/fakeServer';
import { createPhone, listRequests, OTHER_USER, USER } from '@test/phone';
import { openSession } from '@test/session';

import { fetchAccount } from '@/api/account';
import { SignInRequiredError } from '@/api/errors';

import { createFakeTokens } from '../../dev/fakeApi/users';

async function openSessionWithTokens(tokens) {
  const phone = await createPhone();
  await phone.tokenStore.writeToken('session', JSON.stringify(tokens));
  return { phone, ...(await openSession(phone)) };
}

const EXPIRED_TOKENS = { ...createFakeTokens(USER.id), access: 'expired' };

test('repeats a request with a renewed token', async () => {
  const { httpClient } = await openSessionWithTokens(EXPIRED_TOKENS);

  await expect(fetchAccount(httpClient)).resolves.toMatchObject({ id: USER.id });
});

test('renews the token once for concurrent requests', async () => {
  const { phone, httpClient } = await openSessionWithTokens(EXPIRED_TOKENS);

  await Promise.all([fetchAccount(httpClient), fetchAccount(httpClient)]);

  expect(listRequests(phone, 'POST /auth/refresh')).toHaveLength(1);
});

test('requires a sign-in when the refresh token is refused', async () => {
  const { httpClient } = await openSessionWithTokens({ ...EXPIRED_TOKENS, refresh: 'revoked' });

  await expect(fetchAccount(httpClient)).rejects.toThrow(SignInRequiredError);
});

test('requires no sign-in when the refresh fails with a server error', async () => {
  const { phone, httpClient, tokenManager } = await openSessionWithTokens(EXPIRED_TOKENS);
  refuseRoute(phone, 'POST /auth/refresh', 503);

  await Promise.allSettled([fetchAccount(httpClient)]);

  expect(tokenManager.status.getState().isSignInRequired).toBe(false);
});

test('never uses the stored tokens of another user', async () => {
  const { httpClient } = await openSessionWithTokens(createFakeTokens(OTHER_USER.id));

  await expect(fetchAccount(httpClient)).rejects.toThrow(SignInRequiredError);
});

test('sends nothing for a user after another has signed in', async () => {
  const { httpClient, sessionManager } = await openSession(await createPhone());

  await sessionManager.startSession(createFakeTokens(OTHER_USER.id));

  await expect(fetchAccount(httpClient)).rejects.toThrow(SignInRequiredError);
});

test('does not store a renewed token that arrives after sign-out', async () => {
  const { phone, tokenManager, sessionManager } = await openSessionWithTokens(EXPIRED_TOKENS);
  phone.apiTransport.mode = 'delay';
  const renewal = Promise.allSettled([tokenManager.renewAccessToken('expired')]);
  await jest.advanceTimersByTimeAsync(1000);

  await sessionManager.endSession();
  await jest.advanceTimersByTimeAsync(5000);
  await renewal;

  expect(await phone.tokenStore.readToken('session')).toBeNull();
});
