import { createEntry } from '@test/factories';
import { delayNextWrite } from '@test/faults';
import { createPhone, readStoredData } from '@test/phone';
import { openSession } from '@test/session';

import { listAllEntries, upsertEntries } from '@/domain/diary';

import { StorageWriteError } from './userDataStore';

function saveEntry({ dataStore }, date, level, note = '') {
  return dataStore.updateData(({ diary }) => ({
    diary: upsertEntries(diary, [createEntry(date, level, note)]),
  }));
}

async function readStoredEntries(phone) {
  return listAllEntries((await readStoredData(phone)).diary);
}

test('stores overlapping updates in their order although the first write is slow', async () => {
  const phone = await createPhone();
  const session = await openSession(phone);
  delayNextWrite(phone, 300);

  saveEntry(session, '2027-03-08', 'spotting');
  saveEntry(session, '2027-03-09', 'spotting');
  saveEntry(session, '2027-03-09', 'bleeding');
  await jest.advanceTimersByTimeAsync(300);

  expect(await readStoredEntries(phone)).toEqual([
    createEntry('2027-03-08', 'spotting'),
    createEntry('2027-03-09', 'bleeding'),
  ]);
});

test('shows an update before storage has accepted it', async () => {
  const session = await openSession(await createPhone());

  saveEntry(session, '2027-03-08', 'spotting');

  expect(listAllEntries(session.dataStore.optimistic.getState().diary)).toHaveLength(1);
});

test('rolls back a failed update and keeps the one after it', async () => {
  const phone = await createPhone();
  const session = await openSession(phone);
  jest.spyOn(phone.storage, 'setMany').mockRejectedValueOnce(new Error('disk full'));

  await Promise.allSettled([
    saveEntry(session, '2027-03-08', 'spotting'),
    saveEntry(session, '2027-03-09', 'none'),
  ]);

  expect(listAllEntries(session.dataStore.optimistic.getState().diary)).toEqual([
    createEntry('2027-03-09', 'none'),
  ]);
});

test('refuses to store a value that could not be read back', async () => {
  const session = await openSession(await createPhone());

  await expect(saveEntry(session, '2027-02-30', 'none')).rejects.toThrow(StorageWriteError);
});

test('removes the stored entries of a month that an update drops', async () => {
  const phone = await createPhone({ entryCount: 30 });
  const { dataStore } = await openSession(phone);

  await dataStore.updateData(() => ({ diary: {} }));

  expect(await readStoredEntries(phone)).toEqual([]);
});

test.each([90, 2922])('writes one month for one entry in a diary of %i days', async (dayNumber) => {
  const phone = await createPhone({ dayNumber, entryCount: dayNumber - 1 });
  const session = await openSession(phone);
  const setMany = jest.spyOn(phone.storage, 'setMany');

  await saveEntry(session, '2027-03-10', 'none');

  expect(setMany.mock.calls.flatMap(([entries]) => Object.keys(entries))).toEqual([
    `user/${session.userId}/diary/2027-03`,
  ]);
});

test('finishes a pending write before signing out', async () => {
  const phone = await createPhone();
  const session = await openSession(phone);
  delayNextWrite(phone, 300);

  saveEntry(session, '2027-03-08', 'spotting');
  const entriesAtSignOut = session.sessionManager.endSession().then(() => readStoredEntries(phone));
  await jest.advanceTimersByTimeAsync(300);

  expect(await entriesAtSignOut).toHaveLength(1);
});
