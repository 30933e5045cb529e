import { FormikProvider } from 'formik';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '@/components/DiscardGuard';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import { useDeleteReminder, useSaveReminder } from '@/hooks/useReminders';
import type { ScreenProps } from '@/navigation/routes';

import { CalendarExportRow } from './components/CalendarExportRow';
import { DeleteReminderButton } from './components/DeleteReminderButton';
import { PreviousOccurrenceBanner, SuggestionAdvice } from './components/FormBanners';
import { OccurrencePreview } from './components/OccurrencePreview';
import { ReminderFields } from './components/ReminderFields';
import { useReminderForm } from './useReminderForm';

export function ReminderFormScreen({ navigation, route }: ScreenProps<'ReminderForm'>) {
  const { t } = useTranslation();
  const saveMutation = useSaveReminder();
  const deleteMutation = useDeleteReminder();
  const { form, storedReminder, editedReminder } = useReminderForm(route.params, (reminder) =>
    saveMutation.mutate(reminder, { onSuccess: () => showToast(t('reminders.form.saved')) }),
  );
  const deleteReminder = () =>
    deleteMutation.mutate(editedReminder.id, {
      onSuccess: () => showToast(t('reminders.deletion.done')),
    });

  // The screen closes in an effect, after the render that disables `DiscardGuard`.
  const isFinished = saveMutation.isSuccess || deleteMutation.isSuccess;
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  return (
    <Screen
      title={t(storedReminder ? 'reminders.form.editTitle' : 'reminders.form.newTitle')}
      footer={
        <>
          {/* The invalid field can be scrolled out of view. */}
          {form.submitCount > 0 && !form.isValid && (
            <FieldError message={t('reminders.errors.summary')} />
          )}
          <ErrorBanner error={saveMutation.error ?? deleteMutation.error} />
          <Button
            label={t('common.actions.save')}
            isBusy={saveMutation.isPending}
            onPress={() => void form.submitForm()}
          />
        </>
      }
    >
      {storedReminder && <PreviousOccurrenceBanner schedule={storedReminder} />}
      {route.params?.suggestion && <SuggestionAdvice kind={route.params.suggestion} />}
      <FormikProvider value={form}>
        <ReminderFields />
      </FormikProvider>
      <OccurrencePreview schedule={editedReminder} />
      {storedReminder && (
        <>
          <CalendarExportRow reminder={storedReminder} hasUnsavedChanges={form.dirty} />
          <DeleteReminderButton title={storedReminder.title} onConfirm={deleteReminder} />
        </>
      )}
      <DiscardGuard hasChanges={form.dirty && !isFinished} />
    </Screen>
  );
}
