import { createDiary } from '@test/factories';

import { countExcludedEntries, findPlacementDateError } from './profileForm';

const TODAY = '2027-03-10';

test.each([
  ['2027-03-11', 'dateInFuture'],
  ['2027-03-10', undefined],
  ['2022-03-10', undefined],
  ['2022-03-09', 'dateTooOld'],
  [null, 'dateRequired'],
])('the new placement date %s has the error %s', (date, expectedError) => {
  expect(findPlacementDateError(date, null, TODAY)).toBe(expectedError);
});

test('accepts the stored placement date at any age', () => {
  expect(findPlacementDateError('2020-01-01', '2020-01-01', TODAY)).toBeUndefined();
});

test.each([
  ['2027-01-31', 0],
  ['2027-02-01', 1],
  [null, 2],
])('the placement date %s excludes %i entries', (placementDate, expectedCount) => {
  const diary = createDiary({ '2027-01-31': 'none', '2027-02-01': 'spotting' });

  expect(countExcludedEntries(diary, placementDate)).toBe(expectedCount);
});
