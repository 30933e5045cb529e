import type { TFunction } from 'i18next';

import { getDayDifference, type LocalDate } from '@/domain/localDate';

const DAYS_PER_YEAR = 365.25;

/** Only `oneDay` can have an amount below 2, so no text needs plural rules. */
const UNITS = [
  { name: 'years', minDayCount: 730, lengthDays: DAYS_PER_YEAR },
  { name: 'months', minDayCount: 60, lengthDays: DAYS_PER_YEAR / 12 },
  { name: 'weeks', minDayCount: 21, lengthDays: 7 },
  { name: 'days', minDayCount: 2, lengthDays: 1 },
  { name: 'oneDay', minDayCount: 1, lengthDays: 1 },
] as const;

/** Formats the distance from `today` to `date`, as "Tomorrow", "In 6 weeks" or "3 days ago". */
export function formatDistance(today: LocalDate, date: LocalDate, t: TFunction): string {
  const dayCount = Math.abs(getDayDifference(today, date));
  const unit = UNITS.find(({ minDayCount }) => dayCount >= minDayCount);
  if (unit === undefined) {
    return t('reminders.distance.today');
  }
  return t(`reminders.distance.${date > today ? 'future' : 'past'}.${unit.name}`, {
    amount: Math.round(dayCount / unit.lengthDays),
  });
}
