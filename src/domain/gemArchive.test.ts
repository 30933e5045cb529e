import { createGem } from '@test/content';

import { getGemArchive } from './gemArchive';

const GEMS = [createGem(1), createGem(5), createGem(8)];

test.each([
  ['2026-12-31', []],
  ['2027-01-01', [1]],
  ['2027-01-04', [1]],
  ['2027-01-05', [5, 1]],
  ['2034-01-01', [8, 5, 1]],
])('on %s publishes the Gems of days %j', (today, expectedDays) => {
  const { publishedGems } = getGemArchive(GEMS, '2027-01-01', today);

  expect(publishedGems.map((gem) => gem.publish_day)).toEqual(expectedDays);
});

test.each([
  ['2027-01-04', 1],
  ['2027-01-05', 3],
  ['2027-01-08', null],
])('on %s the number of days until the next Gem is %s', (today, expectedDayCount) => {
  expect(getGemArchive(GEMS, '2027-01-01', today).daysUntilNextGem).toBe(expectedDayCount);
});

test('publishes nothing before placement', () => {
  expect(getGemArchive(GEMS, null, '2027-01-05').publishedGems).toEqual([]);
});
