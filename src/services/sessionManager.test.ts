import { createPhone, OTHER_USER, USER } from '@test/phone';
import { openSession } from '@test/session';

import { StorageReadError } from '@/storage/userStorage';
import { StorageWriteError } from '@/store/userDataStore';

import { createFakeTokens } from '../../dev/fakeApi/users';

describe('a sign-in whose stored data is unreadable', () => {
  async function attemptSignIn(storedMonth = '{"version":1,"data":[{"da') {
    const phone = await createPhone();
    phone.storage.values.set(`user/${OTHER_USER.id}/diary/2027-02`, storedMonth);
    const valuesBefore = new Map(phone.storage.values);
    const { sessionManager } = await openSession(phone);
    const error = await sessionManager
      .startSession(createFakeTokens(OTHER_USER.id))
      .catch((reason) => reason);
    return { phone, sessionManager, error, valuesBefore };
  }

  test('rejects with StorageReadError', async () => {
    const { error } = await attemptSignIn();

    expect(error).toBeInstanceOf(StorageReadError);
  });

  test('reports data of a later version', async () => {
    const { error } = await attemptSignIn('{"version":2,"data":[]}');

    expect(error.isAppOutdated).toBe(true);
  });

  test('changes nothing in storage', async () => {
    const { phone, valuesBefore } = await attemptSignIn();

    expect(phone.storage.values).toEqual(valuesBefore);
  });

  test('keeps the current session', async () => {
    const { sessionManager } = await attemptSignIn();

    expect(sessionManager.state.getState().userSession.userId).toBe(USER.id);
  });
});

test('a sign-out that storage rejects keeps the session', async () => {
  const phone = await createPhone();
  const { sessionManager } = await openSession(phone);
  jest.spyOn(phone.storage, 'setMany').mockRejectedValue(new Error('Disk full'));

  await expect(sessionManager.endSession()).rejects.toThrow(StorageWriteError);

  expect(sessionManager.state.getState().status).toBe('signedIn');
});

test('a released session cannot overwrite the data of its successor', async () => {
  const phone = await createPhone();
  const { sessionManager, dataStore } = await openSession(phone);

  await sessionManager.releaseSession();

  await expect(dataStore.updateData(() => ({ uploads: [] }))).rejects.toThrow(StorageWriteError);
});

test('a released session opens again without a sign-in', async () => {
  const { sessionManager } = await openSession(await createPhone());
  await sessionManager.releaseSession();

  await sessionManager.restoreSession();

  const { tokenManager } = sessionManager.state.getState().userSession;
  expect(await tokenManager.getTokens()).toEqual(createFakeTokens(USER.id));
});
