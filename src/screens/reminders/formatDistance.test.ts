import { createLocalization } from '@/i18n/localization';

import { formatDistance } from './formatDistance';

const { t } = createLocalization({ languageTags: ['en-GB'], uses24HourClock: true });

test.each([
  ['2027-03-10', 'Today'],
  ['2027-03-11', 'Tomorrow'],
  ['2027-03-30', 'In 20 days'],
  ['2027-04-21', 'In 6 weeks'],
  ['2027-09-10', 'In 6 months'],
  ['2028-03-10', 'In 12 months'],
  ['2035-03-10', 'In 8 years'],
  ['2027-03-09', 'Yesterday'],
  ['2027-03-07', '3 days ago'],
])('from 2027-03-10, %s is "%s"', (date, expectedText) => {
  expect(formatDistance('2027-03-10', date, t)).toBe(expectedText);
});
