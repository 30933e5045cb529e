import { FormikProvider } from 'formik';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '@/components/DiscardGuard';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Button } from '@/components/ui/Button';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { FormErrorSummary } from '@/components/ui/FormErrorSummary';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import { useDeleteReminder, useSaveReminder } from '@/hooks/useReminders';
import type { ScreenProps } from '@/navigation/routes';

import { CalendarExportRow } from './components/CalendarExportRow';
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
          <FormErrorSummary form={form} />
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
          <DeleteButton
            label={t('reminders.deletion.action')}
            question={t('reminders.deletion.title')}
            message={t('reminders.deletion.message', { title: storedReminder.title })}
            onConfirm={deleteReminder}
          />
        </>
      )}
      <DiscardGuard hasChanges={form.dirty && !isFinished} />
    </Screen>
  );
}
