import type { Account } from '@/api/account';
import type { LocalDate } from '@/domain/localDate';
import { isSamePlacement, type Placement } from '@/domain/profile';
import { listChangedDates, STUDY_CONSENT_VERSION } from '@/domain/study';
import { hasConsentChange, type UploadMetadata } from '@/domain/upload';
import type { UserData } from '@/storage/userData';

import { queueWithdrawal, upsertUpload } from './queueUpdates';

export function queueStudyJoin(
  data: UserData,
  { placementDate, deviceType }: Placement,
  metadata: UploadMetadata,
): Partial<UserData> {
  if (data.study !== null) {
    return {};
  }
  return {
    study: { placementDate, deviceType, syncedLevels: {} },
    dismissedPrompts: [...new Set([...data.dismissedPrompts, 'studyInvitation' as const])],
    uploads: upsertUpload(data, {
      ...metadata,
      kind: 'studyJoin',
      textVersion: STUDY_CONSENT_VERSION,
      placementDate,
      deviceType,
    }),
  };
}

/**
 * Queues a withdrawal if the placement has changed, and otherwise adds the changed days to the
 * single sync. A queued day stays queued if it changes back, because a response can be lost.
 */
export function queueStudyChanges(
  data: UserData,
  today: LocalDate,
  metadata: UploadMetadata,
): Partial<UserData> {
  const { study, profile, diary, uploads } = data;
  if (study === null) {
    return {};
  }
  if (!isSamePlacement(profile, study)) {
    return queueWithdrawal(data, {
      ...metadata,
      kind: 'withdrawal',
      consentKind: 'study',
      textVersion: STUDY_CONSENT_VERSION,
    });
  }
  const queuedSync = uploads.find((upload) => upload.kind === 'studySync');
  const queuedDates = queuedSync?.dates ?? [];
  const dates = [...new Set([...queuedDates, ...listChangedDates(diary, study, today)])].sort();
  if (dates.length === queuedDates.length) {
    return {};
  }
  return {
    uploads: upsertUpload(data, {
      ...(queuedSync ?? metadata),
      kind: 'studySync',
      placementDate: study.placementDate,
      deviceType: study.deviceType,
      dates,
      hasFailed: false,
    }),
  };
}

/** Returns the placement of the participation that the server holds, unless it was withdrawn. */
export function findServerParticipation(account: Account): Placement | null {
  const { study, placement_date: placementDate, device_type: deviceType } = account;
  const isParticipant = study.state === 'joined' || study.state === 'completed';
  return isParticipant && placementDate !== null && deviceType !== null
    ? { placementDate, deviceType }
    : null;
}

/**
 * Applies a join or withdrawal made on another phone. A participation with another placement is
 * neither continued nor ended, because the user has not been warned.
 */
export function applyServerParticipation(data: UserData, account: Account): Partial<UserData> {
  if (hasConsentChange(data.uploads, 'study')) {
    return {};
  }
  const { study, profile, uploads } = data;
  const placement = findServerParticipation(account);
  if (placement === null || !isSamePlacement(study ?? profile, placement)) {
    return study === null
      ? {}
      : { study: null, uploads: uploads.filter(({ kind }) => kind !== 'studySync') };
  }
  const joinedAt = account.study.joined_at ?? undefined;
  if (study !== null && study.joinedAt === undefined) {
    return { study: { ...study, joinedAt } };
  }
  // A join that is new to this phone has received none of its days.
  return study?.joinedAt === joinedAt
    ? {}
    : { study: { ...placement, joinedAt, syncedLevels: {} } };
}
