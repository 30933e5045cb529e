import { ReminderFormScreen } from './ReminderFormScreen';

export type ReminderParamList = {
  ReminderForm: { suggestion: 'fitting' } | undefined;
};

export const reminderScreens = {
  ReminderForm: () => ReminderFormScreen,
};
