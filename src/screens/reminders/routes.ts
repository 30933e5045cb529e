import type { SuggestionKind } from '@/domain/reminder';

import { ReminderFormScreen } from './ReminderFormScreen';

export type ReminderParamList = {
  /** Edits `reminderId`, or creates a reminder that is filled in from `suggestion` or empty. */
  ReminderForm: { reminderId?: string; suggestion?: SuggestionKind } | undefined;
};

export const reminderScreens = {
  ReminderForm: () => ReminderFormScreen,
};
