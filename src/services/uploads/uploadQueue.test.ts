import { getServerRecords, loseNextResponse, refuseRoute } from '@test/fakeServer';
import { listRequests, OTHER_USER, USER } from '@test/phone';
import { createQueue, launchQueue, PLACEMENT, waitForUploads } from '@test/uploadQueue';

import { createFakeTokens } from '../../../dev/fakeApi/users';

const FEEDBACK = { rating: 4, text: 'Calm and clear' } as const;

async function submitFeedback({ uploadQueue }, id = 'first') {
  await uploadQueue.submitFeedback(id, FEEDBACK);
  await waitForUploads();
}

async function signIn({ sessionManager }, userId: string) {
  await sessionManager.startSession(createFakeTokens(userId));
  sessionManager.state.getState().userSession.uploadQueue.start();
  await waitForUploads(60_000);
}

test('records the consent before it sends feedback', async () => {
  const session = await createQueue();

  await submitFeedback(session);

  expect(session.phone.apiTransport.requests).toMatchObject([
    { route: 'POST /consents', body: { kind: 'feedback', granted: true } },
    { route: 'POST /feedback', body: FEEDBACK },
  ]);
});

test('stores one feedback when it is submitted twice', async () => {
  const session = await createQueue();

  await Promise.all([submitFeedback(session), submitFeedback(session)]);

  expect(getServerRecords(session.phone).feedback).toHaveLength(1);
});

test.each(['POST /consents', 'POST /feedback'])(
  'duplicates nothing when the response to %s is lost',
  async (route) => {
    const session = await createQueue();
    loseNextResponse(session.phone, route);

    await submitFeedback(session);
    await waitForUploads(2000);

    expect(getServerRecords(session.phone)).toMatchObject({
      consents: [{ kind: 'feedback' }],
      feedback: [FEEDBACK],
    });
    expect(session.listUploads()).toEqual([]);
  },
);

test('sends waiting uploads in order after a restart', async () => {
  const session = await createQueue();
  const { phone } = session;
  phone.apiTransport.mode = 'unreachable';
  await submitFeedback(session, 'first');
  await submitFeedback(session, 'second');
  session.uploadQueue.close();

  phone.apiTransport.mode = 'normal';
  await launchQueue(phone);

  const sentIds = listRequests(phone, 'POST /feedback').map(({ body }) => body.id);
  expect(sentIds).toEqual(['first', 'second']);
});

test('finishes an upload that a restart interrupted between its requests', async () => {
  const session = await createQueue();
  const { phone } = session;
  phone.apiTransport.mode = 'delay';
  await submitFeedback(session);
  await waitForUploads(4000);
  jest.clearAllTimers();

  phone.apiTransport.mode = 'normal';
  await launchQueue(phone);

  expect(getServerRecords(phone)).toMatchObject({
    consents: [{ kind: 'feedback' }],
    feedback: [FEEDBACK],
  });
});

test('duplicates nothing when storage fails to remove a delivered upload', async () => {
  const session = await createQueue();
  session.phone.apiTransport.mode = 'delay';
  await submitFeedback(session);
  jest.spyOn(session.phone.storage, 'setMany').mockRejectedValueOnce(new Error('Disk full'));

  await waitForUploads(20_000);

  expect(getServerRecords(session.phone).feedback).toHaveLength(1);
  expect(session.listUploads()).toEqual([]);
});

test.each([408, 429, 500, 503])('retries after status %i', async (status) => {
  const session = await createQueue();
  const restoreRoute = refuseRoute(session.phone, 'POST /feedback', status);
  await submitFeedback(session);

  restoreRoute();
  await waitForUploads(2000);

  expect(getServerRecords(session.phone).feedback).toHaveLength(1);
});

test.each([400, 403, 404, 409, 413])('marks an upload failed after status %i', async (status) => {
  const session = await createQueue();
  refuseRoute(session.phone, 'POST /feedback', status);

  await submitFeedback(session);
  await waitForUploads(600_000);

  expect(session.listUploads()).toMatchObject([{ hasFailed: true }]);
  expect(listRequests(session.phone, 'POST /feedback')).toHaveLength(1);
});

test('sends the uploads behind a failed one', async () => {
  const session = await createQueue();
  refuseRoute(session.phone, 'POST /feedback', 400);
  await submitFeedback(session);

  await session.uploadQueue.joinStudy(PLACEMENT);
  await waitForUploads();

  expect(getServerRecords(session.phone).study_participation.state).toBe('joined');
});

test('does not send feedback that is discarded while its consent is in flight', async () => {
  const session = await createQueue();
  session.phone.apiTransport.mode = 'delay';
  await submitFeedback(session);

  await session.uploadQueue.discardUpload(session.listUploads()[0]);
  await waitForUploads(60_000);

  expect(listRequests(session.phone, 'POST /feedback')).toEqual([]);
});

describe('after a refused token', () => {
  async function createPausedQueue() {
    const session = await createQueue();
    const restoreFunctions = ['POST /consents', 'POST /auth/refresh'].map((route) =>
      refuseRoute(session.phone, route, 401),
    );
    await submitFeedback(session);
    restoreFunctions.forEach((restoreRoute) => restoreRoute());
    return session;
  }

  test('keeps the upload waiting', async () => {
    const session = await createPausedQueue();

    await waitForUploads(600_000);

    expect(session.listUploads()).toMatchObject([{ hasFailed: false }]);
  });

  test('continues when the user signs in again', async () => {
    const session = await createPausedQueue();

    await session.sessionManager.startSession(createFakeTokens(USER.id));
    await waitForUploads();

    expect(getServerRecords(session.phone).feedback).toHaveLength(1);
  });

  test('sends nothing with the token of another user', async () => {
    const session = await createPausedQueue();

    await signIn(session, OTHER_USER.id);

    expect(getServerRecords(session.phone, OTHER_USER.id)).toMatchObject({
      consents: [],
      feedback: [],
    });
  });
});

describe('after a sign-out', () => {
  async function signOutWithWaitingFeedback() {
    const session = await createQueue();
    session.phone.apiTransport.mode = 'unreachable';
    await submitFeedback(session);
    await session.sessionManager.endSession();
    session.phone.apiTransport.mode = 'normal';
    return session;
  }

  test('sends nothing while another user is signed in', async () => {
    const session = await signOutWithWaitingFeedback();

    await signIn(session, OTHER_USER.id);

    expect(listRequests(session.phone, 'POST /consents')).toEqual([]);
  });

  test('sends the upload with the token of its owner when she returns', async () => {
    const session = await signOutWithWaitingFeedback();
    await signIn(session, OTHER_USER.id);
    await session.sessionManager.endSession();

    await signIn(session, USER.id);

    expect(listRequests(session.phone, 'POST /feedback')).toMatchObject([
      { accessToken: createFakeTokens(USER.id).access },
    ]);
  });
});
