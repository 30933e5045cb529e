import * as v from '@badrap/valita';

import type { Settings } from '@/domain/settings';

import { localTimeSchema } from './primitives';

export const settingsSchema: v.Type<Settings> = v.object({
  showsNotificationDetails: v.boolean(),
  areGemNotificationsEnabled: v.boolean(),
  isDailyReminderEnabled: v.boolean(),
  dailyReminderTime: localTimeSchema,
});
