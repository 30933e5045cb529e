import { getServerLevels, getServerRecords } from '@test/fakeServer';
import { replaceCall } from '@test/faults';
import { readStoredData } from '@test/phone';
import { createParticipantQueue, createQueue, PLACEMENT, waitForUploads } from '@test/uploadQueue';

import { StorageWriteError } from '@/store/userDataStore';

const FIRST_RETRY_DELAY_MS = 2000;

/** Makes the write with index `writeIndex` fail, and returns the mock that replaces it. */
function rejectWrite({ storage }, writeIndex: number) {
  const rejectedWrite = jest.fn().mockRejectedValue(new Error('Disk full'));
  replaceCall(storage, 'setMany', writeIndex, rejectedWrite);
  return rejectedWrite;
}

test('does not sync a day that storage rejected', async () => {
  const { phone, saveDay } = await createParticipantQueue();
  rejectWrite(phone, 0);

  await expect(saveDay('2027-04-05', 'spotting')).rejects.toThrow(StorageWriteError);
  await waitForUploads(FIRST_RETRY_DELAY_MS);

  expect(getServerLevels(phone)).toEqual({});
});

test.each([
  ['queuing', 1],
  ['dequeuing', 2],
])('syncs a saved day although %s its upload fails', async (_step, writeIndex) => {
  const { phone, saveDay } = await createParticipantQueue();
  const rejectedWrite = rejectWrite(phone, writeIndex);

  await saveDay('2027-04-05', 'spotting');
  await waitForUploads(FIRST_RETRY_DELAY_MS);

  expect(rejectedWrite).toHaveBeenCalled();
  expect(getServerLevels(phone)).toEqual({ '2027-04-05': 'spotting' });
  expect((await readStoredData(phone)).uploads).toEqual([]);
});

test('records one consent although dequeuing the join fails', async () => {
  const { phone, uploadQueue } = await createQueue();
  const rejectedWrite = rejectWrite(phone, 1);

  await uploadQueue.joinStudy(PLACEMENT);
  await waitForUploads(FIRST_RETRY_DELAY_MS);

  expect(rejectedWrite).toHaveBeenCalled();
  expect(getServerRecords(phone).consents).toHaveLength(1);
  expect((await readStoredData(phone)).uploads).toEqual([]);
});
