import { type Diary, upsertEntries } from '@/domain/diary';
import { listDates } from '@/domain/localDate';
import { createReport, type ReportOptions } from '@/domain/report';

import { createEntry, createProfile } from './factories';

const EIGHT_YEAR_RANGE = { startDate: '2027-01-01', endDate: '2034-12-31' };

/** By default the report covers days 1 to 95, without prediction or notes. */
export function createTestReport(diary: Diary = {}, overrides: Partial<ReportOptions> = {}) {
  return createReport(diary, {
    creationDate: '2027-04-05',
    profile: createProfile(),
    range: { startDate: '2027-01-01', endDate: '2027-04-05' },
    includesNotes: false,
    prediction: null,
    ...overrides,
  });
}

export function createEightYearReport(note: string) {
  const entries = listDates(EIGHT_YEAR_RANGE).map((date) => createEntry(date, 'spotting', note));
  return createTestReport(upsertEntries({}, entries), {
    range: EIGHT_YEAR_RANGE,
    includesNotes: true,
  });
}

/** Returns the text of `html` with single spaces between elements. Entities stay encoded. */
export function extractText(html: string) {
  return html.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}
