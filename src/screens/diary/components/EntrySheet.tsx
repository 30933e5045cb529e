import { mdiTrashCanOutline } from '@mdi/js';
import { FormikProvider, useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardConfirmation } from '@/components/DiscardGuard';
import { ErrorBanner } from '@/components/ErrorBanner';
import { MedicalHelpLink } from '@/components/medicalHelp/MedicalHelpLink';
import { Button } from '@/components/ui/Button';
import { Confirmation } from '@/components/ui/Confirmation';
import { FormErrorSummary } from '@/components/ui/FormErrorSummary';
import { PinnedFooter } from '@/components/ui/PinnedFooter';
import { Sheet, SheetContent, SheetHeader } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { showToast } from '@/components/ui/Toast';
import { getEditableRange } from '@/domain/calendar';
import { getDayNumber } from '@/domain/dayNumber';
import { findEntry, removeEntries, upsertEntries } from '@/domain/diary';
import { isDateInRange, type LocalDate } from '@/domain/localDate';
import { normalizeText } from '@/domain/text';
import { useToday } from '@/hooks/useDeviceState';
import { type DiaryUpdate, useDiaryMutation } from '@/hooks/useDiaryMutation';
import { useDateFormatter } from '@/hooks/useServices';
import { useDiary, useProfile } from '@/hooks/useUserData';

import { EntryFields, type EntryValues, validateEntry } from './EntryFields';
import { EntrySummary } from './EntrySummary';

interface EntrySheetProps {
  date: LocalDate;
  onClose: () => void;
}

/** Edits the entry of `date`. An entry outside the editable range can only be read or deleted. */
export function EntrySheet({ date, onClose }: EntrySheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { updateDiary, error } = useDiaryMutation();
  const editableRange = getEditableRange(useProfile().placementDate, useToday());
  const [initialEntry] = useState(findEntry(useDiary(), date));
  const [step, setStep] = useState<'edit' | 'discard' | 'delete'>('edit');
  const isEditable = isDateInRange(date, editableRange);
  const title = formatDate(date, 'full');

  async function updateDiaryAndClose(update: DiaryUpdate, confirmation: string): Promise<void> {
    if (await updateDiary(update)) {
      onClose();
      showToast(confirmation);
    }
  }

  const form = useFormik<EntryValues>({
    initialValues: { level: initialEntry?.level ?? null, note: initialEntry?.note ?? '' },
    validate: (values) => validateEntry(t, values),
    onSubmit: async ({ level, note }) => {
      if (level !== null) {
        await updateDiaryAndClose(
          (diary, updatedAt) =>
            upsertEntries(diary, [{ date, level, note: normalizeText(note), updatedAt }]),
          t('diary.entry.saved'),
        );
      }
    },
  });

  const showForm = () => setStep('edit');
  const requestClose = () => (form.dirty ? setStep('discard') : onClose());

  return (
    <Sheet label={title} onClose={step === 'edit' ? requestClose : showForm}>
      {step === 'discard' && <DiscardConfirmation onConfirm={onClose} onCancel={showForm} />}
      {step === 'delete' && (
        <Confirmation
          icon={mdiTrashCanOutline}
          title={t('diary.entry.deleteTitle')}
          message={t('diary.entry.deleteMessage', { date: formatDate(date, 'long') })}
          confirmLabel={t('diary.entry.delete')}
          isDestructive
          onConfirm={() =>
            void updateDiaryAndClose(
              (diary) => removeEntries(diary, [date]),
              t('diary.entry.deleted'),
            )
          }
          onCancel={showForm}
        >
          <ErrorBanner error={error} />
        </Confirmation>
      )}
      {step === 'edit' && (
        <SheetContent>
          <SheetHeader
            title={title}
            subtitle={
              isEditable
                ? t('common.dayNumber', { dayNumber: getDayNumber(editableRange.startDate, date) })
                : undefined
            }
            onClose={requestClose}
          />
          {isEditable && (
            <FormikProvider value={form}>
              <EntryFields />
            </FormikProvider>
          )}
          {!isEditable && initialEntry && <EntrySummary entry={initialEntry} />}
          <Column>
            <MedicalHelpLink />
            {initialEntry && (
              <Button
                variant="destructiveText"
                icon={mdiTrashCanOutline}
                label={t('diary.entry.delete')}
                onPress={() => setStep('delete')}
              />
            )}
          </Column>
        </SheetContent>
      )}
      {step === 'edit' && isEditable && (
        <PinnedFooter>
          <FormErrorSummary form={form} />
          <ErrorBanner error={error} />
          <Button
            label={t('common.actions.save')}
            isBusy={form.isSubmitting}
            onPress={form.handleSubmit}
          />
        </PinnedFooter>
      )}
    </Sheet>
  );
}
