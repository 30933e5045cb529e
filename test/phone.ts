import { toInstant } from '@/domain/timeZone';
import type { UserData } from '@/storage/userData';
import { UserStorage } from '@/storage/userStorage';

import { FakeApi } from '../dev/fakeApi/fakeApi';
import { createFakeTokens } from '../dev/fakeApi/users';
import samples from '../dev/sample-accounts.json';
import { createSampleUserData, installUser } from '../dev/sampleUser';
import { FakeClock, FakeConnectivity } from './fakes/device';
import { createFakeFileDependencies } from './fakes/files';
import { FakeNotifier } from './fakes/notifier';
import { FakeStorage, FakeTokenStore } from './fakes/storage';
import { FakeDateTimePicker, FakeVideoView } from './fakes/views';

export { RouteError } from '../dev/fakeApi/routeError';

export const ACCESS_CODE = samples.accessCode.code;
export const USER = { ...samples.accounts[0], password: samples.password };
export const OTHER_USER = { ...samples.accounts[1], password: samples.password };

export interface PhoneOptions {
  /** Wall-clock time, as `yyyy-MM-dd HH:mm`. */
  now?: string;
  timeZone?: string;
  languageTag?: string;
  isSignedIn?: boolean;
  dayNumber?: number;
  /** Days 1 to `entryCount` have a sample entry. */
  entryCount?: number;
  /** Replaces properties of the sample data. */
  data?: Partial<UserData>;
}

export function parseWallClock(wallClock: string, timeZone: string) {
  const [date, time] = wallClock.split(' ');
  return toInstant({ date, time }, timeZone);
}

/** Starts fake timers and returns fake `Dependencies`, by default with `USER` signed in. */
export async function createPhone({
  now = '2027-03-10 12:00',
  timeZone = 'Europe/Berlin',
  languageTag = 'en-GB',
  isSignedIn = true,
  dayNumber = 34,
  entryCount = 0,
  data,
}: PhoneOptions = {}) {
  jest.useFakeTimers({ now: parseWallClock(now, timeZone) });
  const phone = {
    ...createFakeFileDependencies(),
    apiTransport: new FakeApi(),
    clock: new FakeClock(timeZone),
    connectivity: new FakeConnectivity(),
    deviceLocale: { languageTags: [languageTag], uses24HourClock: true },
    initialWindowMetrics: {
      frame: { x: 0, y: 0, width: 390, height: 844 },
      insets: { top: 47, right: 0, bottom: 34, left: 0 },
    },
    notifier: new FakeNotifier(),
    storage: new FakeStorage(),
    tokenStore: new FakeTokenStore(),
    DateTimePicker: FakeDateTimePicker,
    VideoView: FakeVideoView,
  };
  if (isSignedIn) {
    const sampleData = createSampleUserData({ today: now.slice(0, 10), dayNumber, entryCount });
    await installUser(phone, createFakeTokens(USER.id), {
      ...sampleData,
      dismissedPrompts: ['studyInvitation'],
      ...data,
    });
  }
  return phone;
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;

export function readStoredData(phone: Phone, userId = USER.id) {
  return new UserStorage(phone.storage, userId).readData();
}

export function listRequests(phone: Phone, route: string) {
  return phone.apiTransport.requests.filter((request) => request.route === route);
}
