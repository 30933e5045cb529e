import fc from 'fast-check';

import { LEVELS } from '@/domain/diary';
import {
  getServerLevels,
  getServerRecords,
  joinStudyOnServer,
  loseNextResponse,
  refuseRoute,
} from '@test/fakeServer';
import { listRequests } from '@test/phone';
import {
  createParticipantQueue,
  createQueue,
  launchQueue,
  PLACEMENT,
  waitForUploads,
} from '@test/uploadQueue';

const SYNC_ROUTE = 'POST /diary/bulk';

test('sends date and level from day 90 on after joining', async () => {
  const { phone } = await createParticipantQueue({ entryCount: 91 });

  expect(listRequests(phone, SYNC_ROUTE).map(({ body }) => body)).toEqual([
    {
      purpose: 'study',
      placement_date: '2027-01-01',
      device_type: 'supported_a',
      entries: [
        { date: '2027-03-31', level: 'none' },
        { date: '2027-04-01', level: 'none' },
      ],
      deleted_dates: [],
    },
  ]);
});

test('records one consent when Join is tapped twice', async () => {
  const { phone, uploadQueue } = await createQueue();

  await Promise.all([uploadQueue.joinStudy(PLACEMENT), uploadQueue.joinStudy(PLACEMENT)]);
  await waitForUploads();

  expect(getServerRecords(phone).consents).toHaveLength(1);
});

test('sends no day while the join is refused', async () => {
  const { phone, uploadQueue } = await createQueue({ entryCount: 94 });
  refuseRoute(phone, 'POST /study/join', 409);

  await uploadQueue.joinStudy(PLACEMENT);
  await waitForUploads(60_000);

  expect(listRequests(phone, SYNC_ROUTE)).toEqual([]);
});

test('sends only the days changed offline, at their latest level, in one request', async () => {
  const { phone, saveDay } = await createParticipantQueue({ entryCount: 94 });
  phone.apiTransport.mode = 'unreachable';
  await saveDay('2027-04-01', 'spotting');
  await saveDay('2027-04-01', 'bleeding');
  await saveDay('2027-04-02', null);

  phone.apiTransport.mode = 'normal';
  await waitForUploads(2000);

  expect(listRequests(phone, SYNC_ROUTE).slice(1)).toMatchObject([
    {
      body: { entries: [{ date: '2027-04-01', level: 'bleeding' }], deleted_dates: ['2027-04-02'] },
    },
  ]);
});

test('sends nothing for a change before day 90', async () => {
  const { phone, saveDay } = await createParticipantQueue();

  await saveDay('2027-03-30', 'bleeding');

  expect(listRequests(phone, SYNC_ROUTE)).toEqual([]);
});

test('sends nothing for an edit that keeps the level', async () => {
  const { phone, saveDay } = await createParticipantQueue();
  await saveDay('2027-04-01', 'spotting');

  await saveDay('2027-04-01', 'spotting');

  expect(listRequests(phone, SYNC_ROUTE)).toHaveLength(1);
});

test('does not send an entry that is dated after today', async () => {
  const { phone, saveDay } = await createParticipantQueue();

  await saveDay('2027-04-09', 'spotting');

  expect(listRequests(phone, SYNC_ROUTE)).toEqual([]);
});

test('deletes a day whose upload got no response', async () => {
  const { phone, saveDay } = await createParticipantQueue();
  loseNextResponse(phone, SYNC_ROUTE);
  await saveDay('2027-04-01', 'spotting');

  await saveDay('2027-04-01', null);
  await waitForUploads(2000);

  expect(getServerLevels(phone)).toEqual({});
});

test('sends a change that is made while its day is in flight', async () => {
  const { phone, saveDay } = await createParticipantQueue();
  phone.apiTransport.mode = 'delay';
  await saveDay('2027-04-01', 'spotting');

  await saveDay('2027-04-01', 'bleeding');
  await waitForUploads(10_000);

  expect(getServerLevels(phone)).toEqual({ '2027-04-01': 'bleeding' });
});

test('keeps the days that are merely absent on a new phone', async () => {
  const { phone, saveDay, uploadQueue } = await createQueue({ entryCount: 0 });
  joinStudyOnServer(phone, PLACEMENT.placementDate);
  getServerRecords(phone).diary_entries = [{ date: '2027-04-01', level: 'bleeding' }];
  await uploadQueue.refreshAccount();

  await saveDay('2027-04-05', 'none');

  expect(getServerLevels(phone)).toEqual({ '2027-04-01': 'bleeding', '2027-04-05': 'none' });
});

test('syncs the existing days after fetching a join from another phone', async () => {
  const { phone, uploadQueue } = await createQueue({ entryCount: 90 });
  joinStudyOnServer(phone, PLACEMENT.placementDate);

  await uploadQueue.refreshAccount();
  await waitForUploads();

  expect(getServerLevels(phone)).toEqual({ '2027-03-31': 'none' });
});

test('sends its days again after a withdrawal and a new join on another phone', async () => {
  const { phone, uploadQueue } = await createParticipantQueue({ entryCount: 90 });
  await uploadQueue.refreshAccount();
  getServerRecords(phone).diary_entries = [];
  joinStudyOnServer(phone, PLACEMENT.placementDate);

  await uploadQueue.refreshAccount();
  await waitForUploads();

  expect(getServerLevels(phone)).toEqual({ '2027-03-31': 'none' });
});

test.each([
  { dayNumber: 284, now: '2027-10-11 12:00', expectedLevels: { '2027-09-27': 'spotting' } },
  { dayNumber: 285, now: '2027-10-12 12:00', expectedLevels: {} },
])('ends at day 270, and sends it until day 284 (day $dayNumber)', async (options) => {
  const { phone, saveDay } = await createParticipantQueue(options);

  await saveDay('2027-09-27', 'spotting');
  await saveDay('2027-09-28', 'spotting');

  expect(getServerLevels(phone)).toEqual(options.expectedLevels);
});

describe('a refused sync', () => {
  async function createRefusedSync() {
    const session = await createParticipantQueue();
    const restoreRoute = refuseRoute(session.phone, SYNC_ROUTE, 400);
    await session.saveDay('2027-04-01', 'spotting');
    restoreRoute();
    return session;
  }

  test('is sent again with the next changed day', async () => {
    const { phone, saveDay } = await createRefusedSync();

    await saveDay('2027-04-02', 'none');

    expect(getServerLevels(phone)).toEqual({ '2027-04-01': 'spotting', '2027-04-02': 'none' });
  });

  test('stays unsent once it is discarded', async () => {
    const { phone, saveDay, uploadQueue, listUploads } = await createRefusedSync();
    await uploadQueue.discardUpload(listUploads()[0]);

    await saveDay('2027-04-02', 'none');

    expect(getServerLevels(phone)).toEqual({ '2027-04-02': 'none' });
  });
});

test('the server ends with the levels of the phone, whatever fails in between', async () => {
  const stepArbitrary = fc.record({
    date: fc.constantFrom('2027-03-31', '2027-04-01', '2027-04-02'),
    level: fc.constantFrom(...LEVELS, null),
    mode: fc.constantFrom('normal', 'delay', 'refuse', 'unreachable'),
    isResponseLost: fc.boolean(),
    shouldRestart: fc.boolean(),
    elapsedMs: fc.constantFrom(0, 2000, 5000),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary), async (steps) => {
      let session = await createParticipantQueue({ entryCount: 0 });
      const { phone } = session;
      for (const { date, level, mode, isResponseLost, shouldRestart, elapsedMs } of steps) {
        phone.apiTransport.mode = mode;
        if (isResponseLost) {
          loseNextResponse(phone, SYNC_ROUTE);
        }
        await session.saveDay(date, level);
        await waitForUploads(elapsedMs);
        if (shouldRestart) {
          jest.clearAllTimers();
          session = await launchQueue(phone);
        }
      }

      phone.apiTransport.mode = 'normal';
      await waitForUploads(3_600_000);

      const lastLevels = steps.map(({ date, level }) => [date, level ?? undefined]);
      expect(getServerLevels(phone)).toEqual(Object.fromEntries(lastLevels));
    }),
  );
});
