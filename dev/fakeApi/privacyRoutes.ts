import type { FakeRoutes } from './types';
import { requireConsent } from './users';

export const privacyRoutes: FakeRoutes = {
  'GET /me': ({ requireUser }) => {
    const { records } = requireUser();
    const { id, email, country, created_at, terms_version, placement_date, device_type } = records;
    return {
      id,
      email,
      country,
      created_at,
      terms_version,
      placement_date,
      device_type,
      consents: [...new Map(records.consents.map((consent) => [consent.kind, consent])).values()],
      study: {
        is_open: true,
        state: records.study_participation?.state ?? null,
        joined_at: records.study_participation?.joined_at ?? null,
      },
      diary_entry_count: records.diary_entries.length,
      feedback_count: records.feedback.length,
      has_prediction: records.prediction !== null,
    };
  },

  'POST /consents': ({ body: { kind, granted, text_version }, requireUser }) => {
    requireUser().records.consents.push({
      kind,
      granted,
      text_version,
      at: new Date().toISOString(),
    });
  },

  'POST /diary/bulk': ({ body, requireUser }) => {
    const user = requireUser();
    requireConsent(user, body.purpose);
    const replacedDates = [...body.deleted_dates, ...body.entries.map(({ date }) => date)];
    const keptEntries = user.records.diary_entries.filter(
      ({ date }) => !replacedDates.includes(date),
    );
    user.records.diary_entries = [...keptEntries, ...body.entries];
    user.records.placement_date = body.placement_date;
    user.records.device_type = body.device_type;
  },
};
