import fc from 'fast-check';

import { LEVELS, upsertEntries } from '@/domain/diary';
import { addDays } from '@/domain/localDate';

import { createEntry } from './factories';

/** Dates of 2027 and the leap year 2028. */
export const dateArbitrary = fc.nat(730).map((dayCount) => addDays('2027-01-01', dayCount));

export const rangeArbitrary = fc.record({ startDate: dateArbitrary, endDate: dateArbitrary });

export const diaryArbitrary = fc
  .array(fc.tuple(dateArbitrary, fc.constantFrom(...LEVELS)), { maxLength: 200, size: 'max' })
  .map((days) =>
    upsertEntries(
      {},
      days.map(([date, level]) => createEntry(date, level)),
    ),
  );
