import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';

import { type DateRange, type LocalDate, toSystemDate } from '@/domain/localDate';
import type { LocalTime } from '@/domain/timeZone';

import type { Language } from './localization';

const DAY_FIRST_PATTERNS = {
  /** Tuesday 9 March 2027 */
  full: 'EEEE d MMMM yyyy',
  /** 9 March 2027 */
  long: 'd MMMM yyyy',
  /** 9 Mar 2027 */
  medium: 'd MMM yyyy',
  /** 9 Mar */
  dayMonth: 'd MMM',
  /** Tuesday 9 March */
  weekdayDayMonth: 'EEEE d MMMM',
  monthYear: 'LLLL yyyy',
  shortMonth: 'LLL',
  weekdayInitial: 'EEEEE',
  dayOfMonth: 'd',
};

export type DateStyle = keyof typeof DAY_FIRST_PATTERNS;

const MONTH_FIRST_PATTERNS = {
  ...DAY_FIRST_PATTERNS,
  full: 'EEEE, MMMM d, yyyy',
  long: 'MMMM d, yyyy',
  medium: 'MMM d, yyyy',
  dayMonth: 'MMM d',
  weekdayDayMonth: 'EEEE, MMMM d',
};

const GERMAN_PATTERNS = {
  ...DAY_FIRST_PATTERNS,
  full: 'EEEE, d. MMMM yyyy',
  long: 'd. MMMM yyyy',
  medium: 'd. MMM yyyy',
  dayMonth: 'd. MMM',
  weekdayDayMonth: 'EEEE, d. MMMM',
};

/** Regions whose week starts on Sunday, from the Unicode CLDR. Hermes has no `Intl.Locale`. */
const SUNDAY_FIRST_REGIONS = (
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO MT ' +
  'MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW'
).split(' ');

export interface DateFormatter {
  /** 0 is Sunday and 1 is Monday. */
  firstDayOfWeek: 0 | 1;
  uses24HourClock: boolean;
  formatDate: (date: LocalDate, style: DateStyle) => string;
  /** Formats a range as "1 Jan – 30 Jan 2027", with both years if they differ. */
  formatDateRange: (range: DateRange) => string;
  formatTime: (time: LocalTime) => string;
}

interface DateFormatterOptions {
  language: Language;
  region: string | undefined;
  uses24HourClock: boolean;
}

export function createDateFormatter({
  language,
  region,
  uses24HourClock,
}: DateFormatterOptions): DateFormatter {
  const locale = language === 'de' ? de : enUS;
  const englishPatterns = region === 'US' ? MONTH_FIRST_PATTERNS : DAY_FIRST_PATTERNS;
  const patterns = language === 'de' ? GERMAN_PATTERNS : englishPatterns;

  function formatDate(date: LocalDate, style: DateStyle): string {
    return format(toSystemDate(date), patterns[style], { locale });
  }

  function formatDateRange({ startDate, endDate }: DateRange): string {
    const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
    const start = formatDate(startDate, isSameYear ? 'dayMonth' : 'medium');
    return `${start} – ${formatDate(endDate, 'medium')}`;
  }

  function formatTime(time: LocalTime): string {
    return format(new Date(`2001-01-15T${time}:00`), uses24HourClock ? 'HH:mm' : 'h:mm a');
  }

  return {
    firstDayOfWeek: region !== undefined && SUNDAY_FIRST_REGIONS.includes(region) ? 0 : 1,
    uses24HourClock,
    formatDate,
    formatDateRange,
    formatTime,
  };
}
