import { createDateFormatter } from '@/i18n/dateFormatter';

/** Formats a date as the app does in the default locale of the specs. */
export const { formatDate } = createDateFormatter({
  language: 'en',
  region: 'GB',
  uses24HourClock: true,
});
