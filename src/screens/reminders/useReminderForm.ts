import { type FormikErrors, useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { translateErrors } from '@/components/formErrors';
import { type Reminder, REMINDER_TITLE_MAX_LENGTH } from '@/domain/reminder';
import {
  applyFormValues,
  type ReminderFormValues,
  toFormValues,
  validateFormValues,
} from '@/domain/reminderForm';
import { getDefaultSchedule, listSuggestions } from '@/domain/reminderSuggestions';
import { useCurrentTime } from '@/hooks/useDeviceState';
import { useReminders } from '@/hooks/useReminders';
import { useProfile } from '@/hooks/useUserData';

import type { ReminderParamList } from './routes';

/** Reads the reminder once, so that saving or deleting it does not change the open form. */
export function useReminderForm(
  params: ReminderParamList['ReminderForm'],
  onSubmit: (reminder: Reminder) => void,
) {
  const { t } = useTranslation();
  const profile = useProfile();
  const reminders = useReminders();
  const currentTime = useCurrentTime();

  function createReminder(): Reminder {
    const id = createUuid();
    const suggestion = listSuggestions(profile, currentTime).find(
      ({ kind }) => kind === params?.suggestion,
    );
    if (suggestion === undefined) {
      return { id, title: '', ...getDefaultSchedule(currentTime.today) };
    }
    const { kind, schedule } = suggestion;
    return { id, title: t(`reminders.suggestions.${kind}.title`), ...schedule, suggestion: kind };
  }

  const [storedReminder] = useState(
    () => reminders.find(({ id }) => id === params?.reminderId) ?? null,
  );
  const [initialReminder] = useState(() => storedReminder ?? createReminder());
  const [initialValues] = useState(() => toFormValues(initialReminder, currentTime));

  const form = useFormik({
    initialValues,
    validate: (values): FormikErrors<ReminderFormValues> =>
      translateErrors(validateFormValues(values, storedReminder, currentTime), (key) =>
        t(`reminders.errors.${key}`, { maxLength: REMINDER_TITLE_MAX_LENGTH }),
      ),
    onSubmit: (values) => onSubmit(applyFormValues(initialReminder, initialValues, values)),
  });
  const editedReminder = applyFormValues(initialReminder, initialValues, form.values);
  return { form, storedReminder, editedReminder };
}
