import { getBaselineRange } from '@/domain/dayNumber';
import { isDateInRange, type LocalDate } from '@/domain/localDate';
import { getStudyRange } from '@/domain/study';

import type { FakeUser, Schemas } from './types';

export function listLatestConsents({ records }: FakeUser): Schemas['Consent'][] {
  return [...new Map(records.consents.map((consent) => [consent.kind, consent])).values()];
}

export function isDateCovered(
  purpose: Schemas['UploadPurpose'],
  placementDate: LocalDate,
  date: LocalDate,
): boolean {
  const getRange = purpose === 'prediction' ? getBaselineRange : getStudyRange;
  return isDateInRange(date, getRange(placementDate));
}

function deleteUncoveredData(user: FakeUser): void {
  const { records } = user;
  const { placement_date: placementDate } = records;
  const grantedKinds = listLatestConsents(user)
    .filter(({ granted }) => granted)
    .map(({ kind }) => kind);
  const purposes = grantedKinds.filter((kind) => kind !== 'feedback');
  if (!grantedKinds.includes('feedback')) {
    records.feedback = [];
  }
  if (!grantedKinds.includes('prediction')) {
    records.prediction = null;
  }
  if (!grantedKinds.includes('study') && records.study_participation) {
    records.study_participation.state = 'withdrawn';
  }
  records.diary_entries = records.diary_entries.filter(({ date }) =>
    purposes.some((purpose) => placementDate && isDateCovered(purpose, placementDate, date)),
  );
  if (purposes.length === 0) {
    records.placement_date = null;
    records.device_type = null;
  }
}

export function recordConsent(user: FakeUser, consent: Omit<Schemas['Consent'], 'at'>): void {
  user.records.consents.push({ ...consent, at: new Date().toISOString() });
  if (!consent.granted) {
    deleteUncoveredData(user);
  }
}
