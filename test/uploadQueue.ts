import { type Level, removeEntries, setLevels } from '@/domain/diary';

import { createPhone, type Phone, type PhoneOptions } from './phone';
import { openSession } from './session';

export const PLACEMENT = { placementDate: '2027-01-01', deviceType: 'supported_a' } as const;

/** Day 95 of `PLACEMENT`, with entries up to day 89. Day 90 is 2027-03-31. */
export const STUDY_CANDIDATE = { now: '2027-04-05 12:00', dayNumber: 95, entryCount: 89 };

export async function waitForUploads(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** Starts the services on `phone` as a launch of the app does. */
export async function launchQueue(phone: Phone) {
  const session = await openSession(phone);
  session.uploadQueue.start();
  await waitForUploads();

  /** Saves `level` for `date`, or deletes the entry if it is `null`. */
  async function saveDay(date: string, level: Level | null) {
    await session.dataStore.updateData(({ diary }) => ({
      diary: level
        ? setLevels(diary, [date], level, `${date}T09:00:00Z`)
        : removeEntries(diary, [date]),
    }));
    await waitForUploads();
  }

  return {
    ...session,
    phone,
    saveDay,
    listUploads: () => session.dataStore.saved.getState().uploads,
  };
}

export async function createQueue(options?: PhoneOptions) {
  return launchQueue(await createPhone({ ...STUDY_CANDIDATE, ...options }));
}

export async function createParticipantQueue(options?: PhoneOptions) {
  const session = await createQueue(options);
  await session.uploadQueue.joinStudy(PLACEMENT);
  await waitForUploads();
  return session;
}
