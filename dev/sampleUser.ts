import type { SessionTokens } from '@/api/auth';
import { getDateOfDay } from '@/domain/dayNumber';
import { type Level, upsertEntries } from '@/domain/diary';
import { addDays, type LocalDate } from '@/domain/localDate';
import type { Dependencies } from '@/platform/dependencies';
import { writeSessionRecord } from '@/storage/sessionRecord';
import { EMPTY_USER_DATA, type UserData } from '@/storage/userData';
import { UserStorage } from '@/storage/userStorage';

/** Returns an invented pattern: one episode every 28 days that shortens over the first months. */
function getSampleLevel(dayNumber: number): Level {
  const cycleIndex = Math.floor((dayNumber - 1) / 28);
  const cycleDay = (dayNumber - 1) % 28;
  const bleedingDayCount = Math.max(1, 5 - cycleIndex);
  const spottingDayCount = Math.max(2, 7 - 2 * cycleIndex);
  if (cycleDay < bleedingDayCount) {
    return 'bleeding';
  }
  return cycleDay < bleedingDayCount + spottingDayCount || cycleDay === 17 ? 'spotting' : 'none';
}

interface SampleOptions {
  today: LocalDate;
  dayNumber: number;
  /** Days 1 to `entryCount` have an entry. */
  entryCount: number;
  nickname?: string;
}

export function createSampleUserData({
  today,
  dayNumber,
  entryCount,
  nickname = 'Rosa',
}: SampleOptions): UserData {
  const placementDate = addDays(today, 1 - dayNumber);
  const entries = Array.from({ length: entryCount }, (_, index) => {
    const date = getDateOfDay(placementDate, index + 1);
    const note = index % 28 === 1 ? 'Mild cramps in the morning' : '';
    return { date, level: getSampleLevel(index + 1), note, updatedAt: `${date}T09:00:00.000Z` };
  });
  return {
    ...EMPTY_USER_DATA,
    profile: { nickname, placementDate, deviceType: 'supported_a' },
    diary: upsertEntries({}, entries),
  };
}

/** Stores `data` and a signed-in session, as if the user had used the app on this phone. */
export async function installUser(
  { storage, tokenStore }: Pick<Dependencies, 'storage' | 'tokenStore'>,
  tokens: SessionTokens,
  data: UserData,
): Promise<void> {
  await new UserStorage(storage, tokens.user_id).writeChanges(EMPTY_USER_DATA, data);
  await tokenStore.writeToken('session', JSON.stringify(tokens));
  await writeSessionRecord(storage, { userId: tokens.user_id });
}
