import { type Diary, type DiaryEntry, type Level, upsertEntries } from '@/domain/diary';
import type { Prediction } from '@/domain/prediction';
import type { PlacedProfile } from '@/domain/profile';

export function createEntry(date: string, level: Level = 'none', note = ''): DiaryEntry {
  return { date, level, note, updatedAt: `${date}T09:00:00.000Z` };
}

export function createDiary(levelsByDate: Record<string, Level>): Diary {
  return upsertEntries(
    {},
    Object.entries(levelsByDate).map(([date, level]) => createEntry(date, level)),
  );
}

export function createProfile(overrides = {}): PlacedProfile {
  return { nickname: 'Rosa', placementDate: '2027-01-01', deviceType: 'supported_a', ...overrides };
}

export function createPrediction(overrides: Partial<Prediction> = {}): Prediction {
  return {
    placementDate: '2027-01-01',
    deviceType: 'supported_a',
    requestedAt: '2027-04-02T09:00:00.000Z',
    algorithmVersion: 'test',
    bleedingProfile: 'P2_decreasing',
    estimates: [9, 7, 6, 5, 4, 3].map((count) => ({
      expectedDayCount: count,
      lowerBound: count - 3,
      upperBound: count + 5,
    })),
    ...overrides,
  };
}
