import { ApiError, UnreachableError } from '@/api/errors';
import { createPrediction, createProfile } from '@test/factories';
import {
  getServerRecords,
  joinStudyOnServer,
  loseNextResponse,
  refuseRoute,
} from '@test/fakeServer';
import { listRequests, readStoredData } from '@test/phone';
import {
  createParticipantQueue,
  createQueue,
  launchQueue,
  PLACEMENT,
  waitForUploads,
} from '@test/uploadQueue';

const WITHDRAWN_RECORDS = {
  study_participation: { state: 'withdrawn' },
  placement_date: null,
  diary_entries: [],
};

test('drops the waiting sync and goes first', async () => {
  const { phone, saveDay, uploadQueue, listUploads } = await createParticipantQueue();
  phone.apiTransport.mode = 'unreachable';
  await uploadQueue.submitFeedback('first', { rating: 5, text: '' });
  await saveDay('2027-04-01', 'spotting');

  await uploadQueue.withdrawConsent('study', 'test');

  expect(listUploads().map(({ kind }) => kind)).toEqual(['withdrawal', 'feedback']);
});

test('stops syncing at once while offline', async () => {
  const { phone, saveDay, uploadQueue } = await createParticipantQueue();
  phone.apiTransport.mode = 'unreachable';
  await uploadQueue.withdrawConsent('study', 'test');
  await saveDay('2027-04-01', 'spotting');

  phone.apiTransport.mode = 'normal';
  await waitForUploads(2000);

  expect(listRequests(phone, 'POST /diary/bulk')).toEqual([]);
  expect(getServerRecords(phone)).toMatchObject(WITHDRAWN_RECORDS);
});

test('removes a day that was in flight', async () => {
  const { phone, saveDay, uploadQueue } = await createParticipantQueue();
  phone.apiTransport.mode = 'delay';
  await saveDay('2027-04-01', 'spotting');

  await uploadQueue.withdrawConsent('study', 'test');
  await waitForUploads(10_000);

  expect(getServerRecords(phone)).toMatchObject(WITHDRAWN_RECORDS);
});

test('is recorded once after a lost response and a repeated tap', async () => {
  const { phone, uploadQueue } = await createQueue();
  loseNextResponse(phone, 'POST /consents');
  await uploadQueue.withdrawConsent('feedback', 'test');
  await waitForUploads();

  await uploadQueue.withdrawConsent('feedback', 'test');
  await waitForUploads();

  expect(getServerRecords(phone).consents).toMatchObject([{ kind: 'feedback', granted: false }]);
});

test('is followed by every day again when the user rejoins', async () => {
  const { phone, saveDay, uploadQueue } = await createParticipantQueue({ entryCount: 94 });
  phone.apiTransport.mode = 'delay';
  await saveDay('2027-04-05', 'spotting');

  await uploadQueue.withdrawConsent('study', 'test');
  await uploadQueue.joinStudy(PLACEMENT);
  await waitForUploads(60_000);

  expect(getServerRecords(phone).diary_entries).toHaveLength(6);
});

test('blocks a new consent after it has failed', async () => {
  const { phone, uploadQueue } = await createParticipantQueue();
  refuseRoute(phone, 'POST /study/withdraw', 403);
  await uploadQueue.withdrawConsent('study', 'test');

  await uploadQueue.joinStudy(PLACEMENT);
  await waitForUploads();

  expect(listRequests(phone, 'POST /study/join')).toHaveLength(1);
});

test('replaces a discarded join, whose consent the server may hold', async () => {
  const { phone, uploadQueue, listUploads } = await createQueue();
  refuseRoute(phone, 'POST /study/join', 409);
  await uploadQueue.joinStudy(PLACEMENT);
  await waitForUploads();

  await uploadQueue.discardUpload(listUploads()[0]);
  await waitForUploads();

  expect(getServerRecords(phone).consents).toMatchObject([{ granted: true }, { granted: false }]);
});

describe('of the prediction consent', () => {
  test('keeps a ready prediction and clears the open request', async () => {
    const prediction = createPrediction();
    const data = { prediction, predictionRequestId: 'open' };
    const { phone, uploadQueue } = await createQueue({ data });

    await uploadQueue.withdrawConsent('prediction', 'test');

    expect(await readStoredData(phone)).toMatchObject({ prediction, predictionRequestId: null });
  });

  test('makes sendWithdrawals reject while the server is unreachable', async () => {
    const { phone, uploadQueue } = await createQueue();
    phone.apiTransport.mode = 'unreachable';
    await uploadQueue.withdrawConsent('prediction', 'test');

    await expect(uploadQueue.sendWithdrawals()).rejects.toThrow(UnreachableError);
  });

  test('makes sendWithdrawals reject while the server refuses it', async () => {
    const { phone, uploadQueue } = await createQueue();
    refuseRoute(phone, 'POST /consents', 400);
    await uploadQueue.withdrawConsent('prediction', 'test');
    await waitForUploads();

    await expect(uploadQueue.sendWithdrawals()).rejects.toThrow(ApiError);
  });

  test('is sent by sendWithdrawals without waiting for the backoff', async () => {
    const { phone, uploadQueue } = await createQueue();
    phone.apiTransport.mode = 'unreachable';
    await uploadQueue.withdrawConsent('prediction', 'test');
    await waitForUploads();

    phone.apiTransport.mode = 'normal';
    await uploadQueue.sendWithdrawals();

    expect(getServerRecords(phone).consents).toMatchObject([{ granted: false }]);
  });
});

describe('after a profile change', () => {
  test.each([
    { placementDate: '2027-01-02' },
    { placementDate: null },
    { deviceType: 'supported_b' },
  ])('is sent for %j', async (changes) => {
    const { phone, dataStore } = await createParticipantQueue({ entryCount: 94 });

    await dataStore.updateData(() => ({ profile: createProfile(changes) }));
    await waitForUploads();

    expect(getServerRecords(phone)).toMatchObject(WITHDRAWN_RECORDS);
  });

  test('is not sent for a new nickname', async () => {
    const { phone, dataStore } = await createParticipantQueue();

    await dataStore.updateData(() => ({ profile: createProfile({ nickname: 'Livia' }) }));
    await waitForUploads();

    expect(getServerRecords(phone).study_participation.state).toBe('joined');
  });

  test('is sent at the next launch if the app stopped before queueing it', async () => {
    const { phone, dataStore, uploadQueue } = await createParticipantQueue();
    uploadQueue.close();
    await dataStore.updateData(() => ({ profile: createProfile({ deviceType: 'other' }) }));
    await uploadQueue.refreshAccount();

    await launchQueue(phone);

    expect(getServerRecords(phone)).toMatchObject(WITHDRAWN_RECORDS);
  });
});

describe('with a second phone', () => {
  test('stops the sync on this phone', async () => {
    const { phone, saveDay, uploadQueue } = await createParticipantQueue();
    getServerRecords(phone).study_participation.state = 'withdrawn';
    await uploadQueue.refreshAccount();

    await saveDay('2027-04-01', 'spotting');

    expect(listRequests(phone, 'POST /diary/bulk')).toEqual([]);
  });

  test('is not caused by another placement date on a new phone', async () => {
    const { phone, uploadQueue } = await createQueue();
    joinStudyOnServer(phone, '2026-12-24');

    await uploadQueue.refreshAccount();
    await waitForUploads();

    expect(getServerRecords(phone).study_participation.state).toBe('joined');
  });

  test('is not undone by an account that predates it', async () => {
    const { phone, uploadQueue } = await createParticipantQueue();
    phone.apiTransport.mode = 'delay';
    void uploadQueue.refreshAccount();

    await uploadQueue.withdrawConsent('study', 'test');
    await waitForUploads(10_000);

    expect((await readStoredData(phone)).study).toBeNull();
  });
});
