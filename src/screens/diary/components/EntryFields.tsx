import { type FormikErrors, useField } from 'formik';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { LevelSelector } from '@/components/diary/LevelSelector';
import { Caption } from '@/components/ui/Caption';
import { FieldError } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { Column } from '@/components/ui/Stack';
import { type Level, NOTE_MAX_LENGTH } from '@/domain/diary';
import { countCodePoints, normalizeText } from '@/domain/text';

export interface EntryValues {
  level: Level | null;
  note: string;
}

export function validateEntry(
  t: TFunction,
  { level, note }: EntryValues,
): FormikErrors<EntryValues> {
  const errors: FormikErrors<EntryValues> = {};
  if (level === null) {
    errors.level = t('diary.entry.levelRequired');
  }
  if (countCodePoints(normalizeText(note)) > NOTE_MAX_LENGTH) {
    errors.note = t('common.errors.tooLong', { maxLength: NOTE_MAX_LENGTH });
  }
  return errors;
}

export function EntryFields() {
  const { t } = useTranslation();
  const [{ value }, { error, touched }, { setValue }] = useField<EntryValues['level']>('level');
  return (
    <>
      <Column gap="sm">
        <LevelSelector
          label={t('diary.entry.level')}
          value={value}
          onSelect={(level) => void setValue(level)}
        />
        {touched && error !== undefined ? (
          <FieldError message={error} />
        ) : (
          <Caption>{t('common.levelDefinitions')}</Caption>
        )}
      </Column>
      <FormTextField
        name="note"
        label={t('diary.entry.note')}
        hint={t('diary.entry.noteHint')}
        lengthLimit={NOTE_MAX_LENGTH}
        multiline
      />
    </>
  );
}
