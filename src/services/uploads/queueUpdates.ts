import type { Diary } from '@/domain/diary';
import { markDatesSynced } from '@/domain/study';
import {
  type FeedbackUpload,
  getConsentKind,
  type Upload,
  type WithdrawalUpload,
} from '@/domain/upload';
import type { UserData } from '@/storage/userData';

export function findUpload({ uploads }: UserData, uploadId: string): Upload | undefined {
  return uploads.find(({ id }) => id === uploadId);
}

/** Replaces the upload that has the id of `upload`, or appends `upload`. */
export function upsertUpload(data: UserData, upload: Upload): Upload[] {
  return findUpload(data, upload.id)
    ? data.uploads.map((queued) => (queued.id === upload.id ? upload : queued))
    : [...data.uploads, upload];
}

export function queueFeedback(data: UserData, feedback: FeedbackUpload): Partial<UserData> {
  return { uploads: upsertUpload(data, feedback) };
}

/** Puts `withdrawal` first and drops everything that its consent covered. */
export function queueWithdrawal(data: UserData, withdrawal: WithdrawalUpload): Partial<UserData> {
  const { consentKind } = withdrawal;
  const earlierWithdrawal = data.uploads.find(
    (upload) => upload.kind === 'withdrawal' && upload.consentKind === consentKind,
  );
  return {
    uploads: [
      { ...(earlierWithdrawal ?? withdrawal), hasFailed: false },
      ...data.uploads.filter((upload) => getConsentKind(upload) !== consentKind),
    ],
    study: consentKind === 'study' ? null : data.study,
    predictionRequestId: consentKind === 'prediction' ? null : data.predictionRequestId,
  };
}

export function setUploadFailed(
  data: UserData,
  uploadId: string,
  hasFailed: boolean,
): Partial<UserData> {
  const upload = findUpload(data, uploadId);
  return upload ? { uploads: upsertUpload(data, { ...upload, hasFailed }) } : {};
}

/**
 * Takes `upload` off the queue. The days of a sync count as synced at their levels in `diary`,
 * and days that were added to it while it was in flight stay queued.
 */
export function removeUpload(data: UserData, upload: Upload, diary: Diary): Partial<UserData> {
  const queuedUpload = findUpload(data, upload.id);
  const otherUploads = data.uploads.filter(({ id }) => id !== upload.id);
  if (upload.kind !== 'studySync' || queuedUpload?.kind !== 'studySync' || data.study === null) {
    return { uploads: otherUploads };
  }
  const dates = queuedUpload.dates.filter((date) => !upload.dates.includes(date));
  return {
    study: markDatesSynced(data.study, diary, upload.dates),
    uploads: dates.length > 0 ? [...otherUploads, { ...queuedUpload, dates }] : otherUploads,
  };
}
