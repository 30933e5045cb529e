import { StorageWriteError } from '@/store/userDataStore';
import { upsertEntries } from '@/domain/diary';
import { ReportStorage } from '@/storage/reportStorage';
import { UserStorage } from '@/storage/userStorage';
import { createEntry, createPrediction } from '@test/factories';
import { createPhone, OTHER_USER, type Phone } from '@test/phone';
import { createEightYearReport, createTestReport } from '@test/reports';
import { openSession } from '@test/session';

import { deleteSavedReport, getReportStorage, saveReport } from './savedReports';

const DIARY = upsertEntries({}, [createEntry('2027-01-02', 'bleeding', 'Cramps')]);

async function setUpSavedReport(report = createTestReport(DIARY)) {
  const phone = await createPhone();
  const session = await openSession(phone);
  await saveReport(session, report);
  const reportStorage = getReportStorage(session);
  const [{ id }] = await reportStorage.listReports();
  return { phone, session, reportStorage, id };
}

function listReportKeys(phone: Phone) {
  return [...phone.storage.values.keys()].filter((key) => key.includes('/report/'));
}

test.each([
  ['a prediction', () => createTestReport(DIARY, { prediction: createPrediction() })],
  ['no entries', () => createTestReport()],
  ['8 years of notes', () => createEightYearReport('Übelkeit 🌸')],
])('reads a report with %s as it was saved', async (_content, createExpectedReport) => {
  const expectedReport = createExpectedReport();
  const { reportStorage, id } = await setUpSavedReport(expectedReport);

  expect(await reportStorage.readReport(id)).toEqual(expectedReport);
});

test('keeps each stored value below 1 MB with the largest possible notes', async () => {
  // JSON encodes a control character in 6 bytes, more than any other code point.
  const { phone } = await setUpSavedReport(createEightYearReport('\u0001'.repeat(200)));

  const byteCounts = [...phone.storage.values.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
});

test('stores no note for a report without notes', async () => {
  const { phone } = await setUpSavedReport();

  expect([...phone.storage.values.values()].join()).not.toContain('Cramps');
});

test('lists the newest report first', async () => {
  const { session, reportStorage, id } = await setUpSavedReport();
  jest.advanceTimersByTime(1000);

  await saveReport(session, createTestReport());

  expect((await reportStorage.listReports()).map((item) => item.id === id)).toEqual([false, true]);
});

test('reads no report at launch', async () => {
  const { phone } = await setUpSavedReport();
  const getMany = jest.spyOn(phone.storage, 'getMany');

  await openSession(phone);

  expect(getMany.mock.calls.join()).not.toContain('/report/');
});

test('still lists a report whose header is unreadable', async () => {
  const { phone, reportStorage, id } = await setUpSavedReport();
  listReportKeys(phone).forEach((key) => phone.storage.values.set(key, '{"vers'));

  expect(await reportStorage.listReports()).toEqual([{ id, header: null }]);
});

test('refuses to read a report that has lost entries', async () => {
  const { phone, reportStorage, id } = await setUpSavedReport();
  await phone.storage.removeMany(listReportKeys(phone).filter((key) => !key.endsWith('header')));

  await expect(reportStorage.readReport(id)).rejects.toThrow('is missing');
});

test('lists no report of another user', async () => {
  const { phone } = await setUpSavedReport();
  const { userPrefix } = new UserStorage(phone.storage, OTHER_USER.id);

  expect(await new ReportStorage(phone.storage, userPrefix).listReports()).toEqual([]);
});

test('deletes every part of a report', async () => {
  const { phone, session, id } = await setUpSavedReport();

  await deleteSavedReport(session, id);

  expect(listReportKeys(phone)).toEqual([]);
});

test('deletes the reports with the data of their user', async () => {
  const { phone, session } = await setUpSavedReport();

  await session.userStorage.deleteAllData();

  expect(listReportKeys(phone)).toEqual([]);
});

test('refuses to save after the session has closed', async () => {
  const { session } = await setUpSavedReport();
  await session.dataStore.close();

  await expect(saveReport(session, createTestReport())).rejects.toThrow(StorageWriteError);
});
