import { v4 as createUuid } from 'uuid';

import { isDateCovered, listLatestConsents, recordConsent } from './consents';
import { RouteError } from './routeError';
import type { FakeRoutes, FakeUser } from './types';
import { createFakeTokens, requireConsent } from './users';

const idempotencyKeysByUser = new WeakMap<FakeUser, string[]>();

/** Returns `false` if `user` has already sent `key`. */
function claimIdempotencyKey(user: FakeUser, key: string): boolean {
  const keys = idempotencyKeysByUser.get(user) ?? [];
  idempotencyKeysByUser.set(user, [...keys, key]);
  return !keys.includes(key);
}

function isParticipant({ records }: FakeUser): boolean {
  return records.study_participation !== null && records.study_participation.state !== 'withdrawn';
}

export const privacyRoutes: FakeRoutes = {
  'GET /me': ({ requireUser }) => {
    const user = requireUser();
    const { records } = user;
    const { id, email, country, created_at, terms_version, placement_date, device_type } = records;
    return {
      id,
      email,
      country,
      created_at,
      terms_version,
      placement_date,
      device_type,
      consents: listLatestConsents(user),
      study: {
        is_open: country === 'DE',
        state: records.study_participation?.state ?? null,
        joined_at: records.study_participation?.joined_at ?? null,
      },
      diary_entry_count: records.diary_entries.length,
      feedback_count: records.feedback.length,
      has_prediction: records.prediction !== null,
    };
  },

  'GET /me/records': ({ requireUser }) => requireUser().records,

  'POST /consents': ({ body: { id, ...consent }, requireUser }) => {
    const user = requireUser();
    if (claimIdempotencyKey(user, `consent:${id}`)) {
      recordConsent(user, consent);
    }
  },

  'POST /diary/bulk': ({ body, requireUser }) => {
    const user = requireUser();
    requireConsent(user, body.purpose);
    if (body.purpose === 'study' && !isParticipant(user)) {
      throw new RouteError(409, 'not_participating');
    }
    const sentDates = [...body.deleted_dates, ...body.entries.map(({ date }) => date)];
    const keptEntries = user.records.diary_entries.filter(({ date }) =>
      body.purpose === 'prediction'
        ? !isDateCovered('prediction', body.placement_date, date)
        : !sentDates.includes(date),
    );
    user.records.diary_entries = [...keptEntries, ...body.entries];
    user.records.placement_date = body.placement_date;
    user.records.device_type = body.device_type;
  },

  'POST /feedback': ({ body: { id, ...feedback }, requireUser }) => {
    const user = requireUser();
    requireConsent(user, 'feedback');
    if (claimIdempotencyKey(user, `feedback:${id}`)) {
      user.records.feedback.push({ ...feedback, at: new Date().toISOString() });
    }
  },

  'POST /study/join': ({ body, requireUser }) => {
    const user = requireUser();
    requireConsent(user, 'study');
    user.records.placement_date = body.placement_date;
    user.records.device_type = body.device_type;
    user.records.study_participation = {
      pseudonym: user.records.study_participation?.pseudonym ?? createUuid(),
      state: 'joined',
      joined_at: new Date().toISOString(),
    };
  },

  'POST /study/withdraw': ({ requireUser }) => {
    const user = requireUser();
    const grant = listLatestConsents(user).find(({ kind, granted }) => kind === 'study' && granted);
    if (grant) {
      recordConsent(user, { ...grant, granted: false });
    }
  },

  'POST /deletion': ({ body, users }) => {
    const userIndex = users.findIndex(
      ({ records }) => createFakeTokens(records.id).refresh === body.refresh,
    );
    if (userIndex >= 0) {
      users.splice(userIndex, 1);
    }
  },
};
