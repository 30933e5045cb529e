import { createEntry } from '@test/factories';
import { FakeStorage } from '@test/fakes/storage';
import { createTestReport } from '@test/reports';

import { addMonths } from '@/domain/localDate';

import { encodeDocument } from './document';
import { ReportStorage } from './reportStorage';
import { UserStorage } from './userStorage';

const EXCESSIVE_KEY_COUNT = 1001;

test('deletes more keys than one storage call accepts', async () => {
  const storage = new FakeStorage();
  const userStorage = new UserStorage(storage, 'id');
  const reportStorage = new ReportStorage(storage, userStorage.userPrefix);
  for (let index = 0; index < EXCESSIVE_KEY_COUNT; index++) {
    await reportStorage.writeReport(String(index), createTestReport(), '2027-04-05T09:00:00Z');
  }

  await userStorage.deleteAllData();

  expect(storage.values.size).toBe(0);
});

test('reads more keys than one storage call accepts', async () => {
  const storage = new FakeStorage();
  for (let index = 0; index < EXCESSIVE_KEY_COUNT; index++) {
    const date = addMonths('2000-01-01', index);
    storage.values.set(`user/id/diary/${date.slice(0, 7)}`, encodeDocument([createEntry(date)]));
  }

  const { diary } = await new UserStorage(storage, 'id').readData();

  expect(Object.keys(diary)).toHaveLength(EXCESSIVE_KEY_COUNT);
});
