import { diaryArbitrary, rangeArbitrary } from '@test/arbitraries';
import { createDiary, createEntry } from '@test/factories';
import fc from 'fast-check';

import {
  countDays,
  findEntry,
  listAllEntries,
  listEntries,
  setLevels,
  upsertEntries,
} from './diary';
import { isDateInRange } from './localDate';

test('holds each date once, in order', () => {
  fc.assert(
    fc.property(diaryArbitrary, (diary) => {
      const dates = listAllEntries(diary).map(({ date }) => date);
      expect(dates).toEqual([...new Set(dates)].sort());
    }),
  );
});

test('lists exactly the entries of a range', () => {
  fc.assert(
    fc.property(diaryArbitrary, rangeArbitrary, (diary, range) => {
      const expected = listAllEntries(diary).filter(({ date }) => isDateInRange(date, range));
      expect(listEntries(diary, range)).toEqual(expected);
    }),
  );
});

test('counts a day without an entry as not recorded', () => {
  const diary = createDiary({ '2027-01-01': 'bleeding', '2027-01-03': 'none' });

  const counts = countDays(diary, { startDate: '2027-01-01', endDate: '2027-01-04' });

  expect(counts).toEqual({ bleeding: 1, spotting: 0, none: 1, notRecorded: 2 });
});

test('keeps the note when the level changes', () => {
  const diary = upsertEntries({}, [createEntry('2027-01-01', 'none', 'tired')]);

  const updatedDiary = setLevels(diary, ['2027-01-01'], 'spotting', '2027-01-02T00:00:00.000Z');

  expect(findEntry(updatedDiary, '2027-01-01')).toMatchObject({ level: 'spotting', note: 'tired' });
});
