import { createAppServices } from '@/services/appServices';
import { StorageWriteError } from '@/store/userDataStore';
import { createProfile } from '@test/factories';
import { getServerRecords, loseNextResponse, refuseRoute } from '@test/fakeServer';
import { delayNextWrite, replaceCall } from '@test/faults';
import { createPhone, listRequests, OTHER_USER, readStoredData, USER } from '@test/phone';

import { createFakeTokens } from '../../../dev/fakeApi/users';

const TOKENS = createFakeTokens(USER.id);

async function launchServices(phone) {
  jest.clearAllTimers();
  const { sessionManager, accountDeletion } = createAppServices(phone);
  accountDeletion.requests.delivery.start();
  await sessionManager.restoreSession();
  await jest.advanceTimersByTimeAsync(0);
  return {
    phone,
    sessionManager,
    accountDeletion,
    getRequestStatus: () => accountDeletion.requests.status.getState(),
    async deleteUserData() {
      await sessionManager.deleteUserData();
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

async function createServices({ isOnline = true } = {}) {
  const phone = await createPhone({ entryCount: 30 });
  phone.apiTransport.mode = isOnline ? 'normal' : 'unreachable';
  return launchServices(phone);
}

function serializePhoneData({ storage, tokenStore }) {
  return JSON.stringify([...storage.values, ...tokenStore.values]);
}

test('leaves nothing of the user in storage or the keychain', async () => {
  const { phone, sessionManager, deleteUserData } = await createServices();
  await sessionManager.state.getState().userSession.dataStore.writeCacheEntry('queries', '{}');

  await deleteUserData();

  expect(serializePhoneData(phone)).not.toContain(USER.id);
});

test('cancels all notifications', async () => {
  const { phone, deleteUserData } = await createServices();

  await deleteUserData();

  expect(phone.notifier.cancelAllNotifications).toHaveBeenCalled();
});

test('removes the temporary files', async () => {
  const { phone, deleteUserData } = await createServices();
  await phone.pdfRenderer.renderPdf('<p>Report</p>', 'report.pdf');

  await deleteUserData();

  expect(phone.temporaryFiles.size).toBe(0);
});

test('keeps the data of another user of the phone', async () => {
  const { phone, sessionManager, deleteUserData } = await createServices();
  const expectedData = await readStoredData(phone);
  await sessionManager.startSession(createFakeTokens(OTHER_USER.id));

  await deleteUserData();

  expect(await readStoredData(phone)).toEqual(expectedData);
});

test('wipes a write that was still in progress', async () => {
  const { phone, sessionManager } = await createServices();
  delayNextWrite(phone, 300);
  const { dataStore } = sessionManager.state.getState().userSession;
  void dataStore.updateData(() => ({ profile: createProfile() }));

  void sessionManager.deleteUserData();
  await jest.advanceTimersByTimeAsync(1000);

  expect(serializePhoneData(phone)).not.toContain(USER.id);
});

test('sends one request after a repeated tap', async () => {
  const { phone, sessionManager, deleteUserData } = await createServices();

  await Promise.all([sessionManager.deleteUserData(), deleteUserData()]);

  expect(listRequests(phone, 'POST /deletion')).toHaveLength(1);
});

describe('offline', () => {
  test('keeps only the credential, in a keychain entry of its own', async () => {
    const { phone, deleteUserData } = await createServices({ isOnline: false });

    await deleteUserData();

    expect(JSON.stringify([...phone.storage.values])).not.toContain(USER.id);
    expect([...phone.tokenStore.values]).toEqual([
      ['deletion', JSON.stringify([{ userId: USER.id, refresh: TOKENS.refresh }])],
    ]);
  });

  test('sends the request at a later launch', async () => {
    const { phone, deleteUserData } = await createServices({ isOnline: false });
    await deleteUserData();

    phone.apiTransport.mode = 'normal';
    await launchServices(phone);

    expect(getServerRecords(phone)).toBeUndefined();
  });

  test('keeps the waiting requests of two users', async () => {
    const { phone, sessionManager, deleteUserData } = await createServices({ isOnline: false });
    await deleteUserData();
    await sessionManager.startSession(createFakeTokens(OTHER_USER.id));
    await deleteUserData();

    phone.apiTransport.mode = 'normal';
    await jest.advanceTimersByTimeAsync(2000);

    expect(getServerRecords(phone, USER.id)).toBeUndefined();
    expect(getServerRecords(phone, OTHER_USER.id)).toBeUndefined();
  });
});

describe('the request', () => {
  test('is repeated after a lost response', async () => {
    const { phone, deleteUserData, getRequestStatus } = await createServices();
    loseNextResponse(phone, 'POST /deletion');
    await deleteUserData();
    expect(getRequestStatus()).toBe('waiting');

    await jest.advanceTimersByTimeAsync(2000);

    expect(getRequestStatus()).toBe('confirmed');
  });

  test('still counts as refused after a restart', async () => {
    const { phone, deleteUserData } = await createServices();
    refuseRoute(phone, 'POST /deletion', 401);
    await deleteUserData();

    const { getRequestStatus } = await launchServices(phone);

    expect(getRequestStatus()).toBe('refused');
  });

  test('loses its credential when the refusal is dismissed', async () => {
    const { phone, accountDeletion, deleteUserData } = await createServices();
    refuseRoute(phone, 'POST /deletion', 401);
    await deleteUserData();

    accountDeletion.requests.dismissOutcome();
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.tokenStore.values.size).toBe(0);
  });
});

describe('when storage fails', () => {
  const FAULTS = {
    fails: () => Promise.reject(new Error('Disk full')),
    'is interrupted': () => new Promise(() => undefined),
  };

  test('changes nothing if the first write fails', async () => {
    const { phone, sessionManager } = await createServices();
    const expectedData = serializePhoneData(phone);
    replaceCall(phone.storage, 'setMany', 0, FAULTS.fails);

    await expect(sessionManager.deleteUserData()).rejects.toThrow(StorageWriteError);

    expect(serializePhoneData(phone)).toBe(expectedData);
    expect(sessionManager.state.getState().status).toBe('signedIn');
  });

  describe.each([
    ['removing the data', 'storage', 'removeMany', 0],
    ['storing the credential', 'tokenStore', 'writeToken', 0],
    ['clearing the session record', 'storage', 'setMany', 1],
    ['removing the session tokens', 'tokenStore', 'deleteToken', 0],
    ['removing the credential', 'tokenStore', 'deleteToken', 1],
  ])('at %s', (_step, dependencyName, methodName, callIndex) => {
    test.each(Object.entries(FAULTS))('finishes at the next launch if it %s', async (_, fault) => {
      const { phone, sessionManager } = await createServices();
      const faultyCall = jest.fn(fault);
      replaceCall(phone[dependencyName], methodName, callIndex, faultyCall);
      void sessionManager.deleteUserData();
      await jest.advanceTimersByTimeAsync(0);
      expect(faultyCall).toHaveBeenCalled();

      await launchServices(phone);

      expect(serializePhoneData(phone)).not.toContain(USER.id);
      expect(getServerRecords(phone)).toBeUndefined();
    });
  });

  test('files the request although the data cannot be removed', async () => {
    const { phone, deleteUserData } = await createServices();
    jest.spyOn(phone.storage, 'removeMany').mockImplementation(FAULTS.fails);

    await deleteUserData();

    expect(getServerRecords(phone)).toBeUndefined();
  });

  test('finishes the wipe before another user signs in', async () => {
    const { phone, sessionManager, deleteUserData } = await createServices();
    replaceCall(phone.storage, 'removeMany', 0, FAULTS.fails);
    await deleteUserData();

    await sessionManager.startSession(createFakeTokens(OTHER_USER.id));
    await jest.advanceTimersByTimeAsync(0);

    expect(serializePhoneData(phone)).not.toContain(USER.id);
  });
});
