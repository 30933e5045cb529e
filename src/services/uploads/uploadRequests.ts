import type { Account } from '@/api/account';
import { recordConsent } from '@/api/consents';
import { uploadDiary } from '@/api/diary';
import { submitFeedback } from '@/api/feedback';
import { queryKeys } from '@/api/queryKeys';
import { joinStudy, withdrawFromStudy } from '@/api/study';
import { type Diary, findEntry, listDayLevels } from '@/domain/diary';
import {
  type FeedbackUpload,
  getConsentKind,
  type StudyJoinUpload,
  type StudySyncUpload,
  type Upload,
  type WithdrawalUpload,
} from '@/domain/upload';
import { getTimestamp } from '@/platform/clock';

import type { UserContext } from '../context';
import { findUpload } from './queueUpdates';

async function sendUploadWithConsent(
  { httpClient, dataStore }: UserContext,
  upload: FeedbackUpload | StudyJoinUpload,
): Promise<void> {
  const { id, textVersion } = upload;
  const kind = getConsentKind(upload);
  await recordConsent(httpClient, { id, kind, granted: true, text_version: textVersion });
  // The user can discard the upload or withdraw while the first request is in flight.
  if (findUpload(dataStore.saved.getState(), id) === undefined) {
    return;
  }
  if (upload.kind === 'feedback') {
    await submitFeedback(httpClient, { id, rating: upload.rating, text: upload.text });
  } else {
    await joinStudy(httpClient, {
      placement_date: upload.placementDate,
      device_type: upload.deviceType,
    });
  }
}

function sendStudyDays(
  { httpClient }: UserContext,
  { placementDate, deviceType, dates }: StudySyncUpload,
  diary: Diary,
): Promise<void> {
  return uploadDiary(httpClient, {
    purpose: 'study',
    placement_date: placementDate,
    device_type: deviceType,
    entries: listDayLevels(diary, dates),
    deleted_dates: dates.filter((date) => findEntry(diary, date) === undefined),
  });
}

async function sendWithdrawal(
  { httpClient, queryClient, dependencies }: UserContext,
  { id, consentKind, textVersion }: WithdrawalUpload,
): Promise<void> {
  const consent = { kind: consentKind, granted: false, text_version: textVersion };
  if (consentKind === 'study') {
    await withdrawFromStudy(httpClient);
  } else {
    await recordConsent(httpClient, { id, ...consent });
  }
  // The cached account must not show the consent as granted until its next refresh succeeds.
  queryClient.setQueryData<Account>(
    queryKeys.account,
    (account) =>
      account && {
        ...account,
        consents: [
          ...account.consents.filter(({ kind }) => kind !== consentKind),
          { ...consent, at: getTimestamp(dependencies.clock) },
        ],
        study: consentKind === 'study' ? { ...account.study, state: 'withdrawn' } : account.study,
      },
  );
}

/** Sends the requests of `upload`. Each of them is idempotent. */
export function sendUpload(context: UserContext, upload: Upload, diary: Diary): Promise<void> {
  switch (upload.kind) {
    case 'feedback':
    case 'studyJoin':
      return sendUploadWithConsent(context, upload);
    case 'studySync':
      return sendStudyDays(context, upload, diary);
    case 'withdrawal':
      return sendWithdrawal(context, upload);
  }
}
