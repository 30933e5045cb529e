import type { Account } from '@/api/account';
import type { LocalDate } from '@/domain/localDate';
import { isStudyCompleted, type IneligibilityReason, type Participation } from '@/domain/study';
import { type ConsentKind, getConsentKind, hasWithdrawal, type Upload } from '@/domain/upload';

import { findServerParticipation } from './studyUpdates';

type ConsentStatus =
  | { state: 'notGiven' | 'waiting' | 'withdrawing' }
  | { state: 'granted' | 'withdrawn'; recordedAt: string; textVersion: string };

type ParticipantState = 'joined' | 'waiting' | 'failed' | 'completed' | 'otherPlacement';
type NonParticipantState = 'available' | 'withdrawing' | 'withdrawn' | 'unknown' | 'closed';

export interface StudyStatus {
  state: ParticipantState | NonParticipantState | IneligibilityReason;
  /** What the user can do next. */
  action: 'join' | 'withdraw' | null;
}

/** Combines the server's record of a consent with the changes that have not reached it. */
export function getConsentStatus(
  consentKind: ConsentKind,
  account: Account,
  uploads: readonly Upload[],
): ConsentStatus {
  if (hasWithdrawal(uploads, consentKind)) {
    return { state: 'withdrawing' };
  }
  const record = account.consents.find(({ kind }) => kind === consentKind);
  if (!record?.granted && uploads.some((upload) => getConsentKind(upload) === consentKind)) {
    return { state: 'waiting' };
  }
  if (record === undefined) {
    return { state: 'notGiven' };
  }
  return {
    state: record.granted ? 'granted' : 'withdrawn',
    recordedAt: record.at,
    textVersion: record.text_version,
  };
}

interface StudyStatusInput {
  /** `undefined` until this phone has fetched it once. */
  account: Account | undefined;
  participation: Participation | null;
  uploads: readonly Upload[];
  ineligibilityReason: IneligibilityReason | null;
  today: LocalDate;
}

function getParticipantState(
  participation: Participation,
  { uploads, today }: StudyStatusInput,
): ParticipantState {
  const studyUploads = uploads.filter((upload) => getConsentKind(upload) === 'study');
  if (isStudyCompleted(participation, today)) {
    return 'completed';
  }
  if (studyUploads.some(({ hasFailed }) => hasFailed)) {
    return 'failed';
  }
  return studyUploads.length > 0 ? 'waiting' : 'joined';
}

export function getStudyStatus(input: StudyStatusInput): StudyStatus {
  const { account, participation, uploads, ineligibilityReason } = input;
  if (participation !== null) {
    return { state: getParticipantState(participation, input), action: 'withdraw' };
  }
  const action = account?.study.is_open && ineligibilityReason === null ? 'join' : null;
  if (hasWithdrawal(uploads, 'study')) {
    return { state: 'withdrawing', action };
  }
  if (account === undefined) {
    return { state: ineligibilityReason ?? 'unknown', action };
  }
  if (findServerParticipation(account) !== null) {
    return { state: 'otherPlacement', action: 'withdraw' };
  }
  if (account.study.state === 'withdrawn') {
    return { state: 'withdrawn', action };
  }
  return { state: account.study.is_open ? (ineligibilityReason ?? 'available') : 'closed', action };
}
