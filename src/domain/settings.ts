import type { LocalTime } from './timeZone';

export interface Settings {
  showsNotificationDetails: boolean;
  areGemNotificationsEnabled: boolean;
  isDailyReminderEnabled: boolean;
  dailyReminderTime: LocalTime;
}

export const DEFAULT_SETTINGS: Settings = {
  showsNotificationDetails: false,
  areGemNotificationsEnabled: false,
  isDailyReminderEnabled: false,
  dailyReminderTime: '20:00',
};

/** Offers and explanations that the app shows until the user dismisses them. */
export const ONE_TIME_PROMPTS = ['dailyReminder', 'androidHibernation', 'studyInvitation'] as const;
export type OneTimePrompt = (typeof ONE_TIME_PROMPTS)[number];
