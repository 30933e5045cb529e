import { createEntry, createProfile } from '@test/factories';

import { upsertEntries } from './diary';
import { getEligibility } from './eligibility';
import { listDates } from './localDate';

function fillDiary(startDate, endDate) {
  return upsertEntries(
    {},
    listDates({ startDate, endDate }).map((date) => createEntry(date)),
  );
}

const DIARY_OF_80_DAYS = fillDiary('2027-01-01', '2027-03-21');

test('is eligible on day 90 with 80 entries', () => {
  expect(getEligibility(DIARY_OF_80_DAYS, createProfile(), '2027-03-31').isEligible).toBe(true);
});

test('is not eligible on day 89', () => {
  expect(getEligibility(DIARY_OF_80_DAYS, createProfile(), '2027-03-30').isEligible).toBe(false);
});

test('is not eligible with another product', () => {
  expect(
    getEligibility(DIARY_OF_80_DAYS, createProfile({ deviceType: 'other' }), '2027-03-31')
      .isEligible,
  ).toBe(false);
});

test.each([
  ['after day 90', '2027-01-12', '2027-04-05'],
  ['before placement', '2026-12-20', '2027-03-20'],
])('does not count entries %s', (_description, startDate, endDate) => {
  const eligibility = getEligibility(fillDiary(startDate, endDate), createProfile(), '2027-04-05');

  expect(eligibility).toMatchObject({ baselineEntryCount: 79, isEligible: false });
});
