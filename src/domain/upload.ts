import type { Feedback } from './feedback';
import type { LocalDate } from './localDate';
import type { Placement } from './profile';

export const CONSENT_KINDS = ['prediction', 'study', 'feedback'] as const;
export type ConsentKind = (typeof CONSENT_KINDS)[number];

export interface UploadMetadata {
  /** The idempotency key of the upload's requests. */
  id: string;
  /** ISO 8601 instant. */
  createdAt: string;
  /** The server refused the upload, so it is not repeated automatically. */
  hasFailed: boolean;
}

export interface FeedbackUpload extends UploadMetadata, Feedback {
  kind: 'feedback';
  textVersion: string;
}

export interface StudyJoinUpload extends UploadMetadata, Placement {
  kind: 'studyJoin';
  textVersion: string;
}

/** Holds no levels: they are read from the diary when the upload is sent. */
export interface StudySyncUpload extends UploadMetadata, Placement {
  kind: 'studySync';
  dates: LocalDate[];
}

export interface WithdrawalUpload extends UploadMetadata {
  kind: 'withdrawal';
  consentKind: ConsentKind;
  textVersion: string;
}

export type DiscardableUpload = FeedbackUpload | StudyJoinUpload | StudySyncUpload;
export type Upload = DiscardableUpload | WithdrawalUpload;

export function getConsentKind(upload: Upload): ConsentKind {
  switch (upload.kind) {
    case 'feedback':
      return 'feedback';
    case 'studyJoin':
    case 'studySync':
      return 'study';
    case 'withdrawal':
      return upload.consentKind;
  }
}

export function hasWithdrawal(uploads: readonly Upload[], consentKind: ConsentKind): boolean {
  return uploads.some(
    (upload) => upload.kind === 'withdrawal' && upload.consentKind === consentKind,
  );
}

/** Returns whether a withdrawal or a study join for `consentKind` has yet to reach the server. */
export function hasConsentChange(uploads: readonly Upload[], consentKind: ConsentKind): boolean {
  return (
    hasWithdrawal(uploads, consentKind) ||
    (consentKind === 'study' && uploads.some(({ kind }) => kind === 'studyJoin'))
  );
}

/**
 * Returns the first upload that has not failed. It skips one that follows a queued change of its
 * consent: a sync needs its join, and a late withdrawal would delete what was shared after it.
 */
export function findNextUpload(uploads: readonly Upload[]): Upload | undefined {
  return uploads.find(
    (upload, index) =>
      !upload.hasFailed && !hasConsentChange(uploads.slice(0, index), getConsentKind(upload)),
  );
}
