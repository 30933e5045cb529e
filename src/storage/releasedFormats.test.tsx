import { launchApp } from '@test/app';
import { createPhone, listRequests, OTHER_USER, readStoredData, USER } from '@test/phone';
import sample from '@test/samples/storage-v1.json';
import { openSession } from '@test/session';
import { screen } from '@testing-library/react-native';

import { findEntry, listAllEntries } from '@/domain/diary';
import { getReportStorage } from '@/services/report/savedReports';

import { getOrCreateReservationId } from './reservationId';

const UNPLACED_USER_ID = '5eed0000-0000-4000-8000-000000000150';

describe('the storage of format version 1', () => {
  let phone;

  beforeEach(async () => {
    phone = await createPhone({ now: '2027-04-05 13:00', isSignedIn: false });
    await phone.storage.setMany(sample.storage);
    await phone.tokenStore.writeToken('session', sample.keychain.session);
    await phone.tokenStore.writeToken('deletion', sample.keychain.deletion);
  });

  test('opens Home offline with the cached Gem', async () => {
    phone.apiTransport.mode = 'unreachable';

    await launchApp(phone);

    expect(screen.getByText('Cached tip')).toBeOnTheScreen();
  });

  test('keeps the user signed in', async () => {
    const { tokenManager } = await openSession(phone);

    expect(await tokenManager.getTokens()).toMatchObject({ user_id: USER.id });
  });

  test('keeps every diary entry with its note', async () => {
    const { diary } = await readStoredData(phone);

    expect(listAllEntries(diary)).toHaveLength(87);
    expect(findEntry(diary, '2027-04-01')).toEqual({
      date: '2027-04-01',
      level: 'spotting',
      note: 'Übelkeit, "mild"\nbetter by noon 🌸',
      updatedAt: '2027-04-01T09:00:00.000Z',
    });
  });

  test('keeps the other data of the signed-in user', async () => {
    expect(await readStoredData(phone)).toMatchObject({
      profile: { nickname: 'Rosa', placementDate: '2027-01-01', deviceType: 'supported_a' },
      prediction: {
        bleedingProfile: 'P2_decreasing',
        estimates: [7, 7, 6, 5, 5, 4].map((expectedDayCount) => ({ expectedDayCount })),
      },
      reminders: [
        { suggestion: 'fitting', repeat: 'none' },
        { suggestion: 'firstCheckUp', repeat: 'none' },
        { title: 'Check the threads', firstDueDate: '2027-08-31', time: '19:15', repeat: 'm6' },
        { suggestion: 'yearlyCheckUp', repeat: 'm12' },
        { suggestion: 'replacement', repeat: 'none' },
      ],
      settings: {
        showsNotificationDetails: true,
        areGemNotificationsEnabled: true,
        isDailyReminderEnabled: true,
        dailyReminderTime: '21:30',
      },
      dismissedPrompts: ['dailyReminder', 'androidHibernation', 'studyInvitation'],
      lastExportedAt: '2027-04-05T10:00:00.000Z',
      study: { joinedAt: '2027-04-05T10:00:00.000Z', syncedLevels: { '2027-04-01': 'spotting' } },
      uploads: [
        { kind: 'withdrawal', consentKind: 'prediction' },
        { kind: 'feedback', rating: 4, text: 'Easy to use', hasFailed: true },
        { kind: 'studySync', dates: ['2027-04-05'] },
      ],
    });
  });

  test('keeps the waiting requests of a signed-out user', async () => {
    expect(await readStoredData(phone, OTHER_USER.id)).toMatchObject({
      predictionRequestId: '9a3e7b14-52c6-4d8f-a0b9-1c7e4f2d6a20',
      uploads: [{ kind: 'studyJoin', placementDate: '2026-12-01', deviceType: 'supported_b' }],
    });
  });

  test('keeps a profile without a placement date', async () => {
    const { profile } = await readStoredData(phone, UNPLACED_USER_ID);

    expect(profile).toEqual({ nickname: 'Maren', placementDate: null, deviceType: 'other' });
  });

  test('keeps the saved report', async () => {
    const reportStorage = getReportStorage(await openSession(phone));
    const [{ id }] = await reportStorage.listReports();

    const report = await reportStorage.readReport(id);

    expect(report.range).toEqual({ startDate: '2027-03-02', endDate: '2027-04-05' });
    expect(listAllEntries(report.diary)).toHaveLength(26);
  });

  test('keeps the reservation id', async () => {
    const reservationId = await getOrCreateReservationId(phone.storage);

    expect(sample.storage['installation/reservationId']).toContain(reservationId);
  });

  test('sends the waiting deletion request', async () => {
    await launchApp(phone);

    expect(listRequests(phone, 'POST /deletion')).toHaveLength(1);
  });
});
