import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DateField, TimeField } from '@/components/DateTimeField';
import { RadioGroup } from '@/components/ui/ChoiceRows';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { Column } from '@/components/ui/Stack';
import { REMINDER_DATE_LIMITS, REMINDER_TITLE_MAX_LENGTH, REPEAT_RULES } from '@/domain/reminder';
import type { ReminderFormValues } from '@/domain/reminderForm';
import { useLayout } from '@/hooks/useLayout';

export function ReminderFields() {
  const { t } = useTranslation();
  const { hasLargeText, isNarrow } = useLayout();
  const { values, errors, setFieldValue } = useFormikContext<ReminderFormValues>();
  const isSideBySide = !hasLargeText && !isNarrow;
  return (
    <Column gap="lg">
      <FormTextField
        name="title"
        label={t('reminders.form.title')}
        placeholder={t('reminders.form.titlePlaceholder')}
        lengthLimit={REMINDER_TITLE_MAX_LENGTH}
        returnKeyType="done"
      />
      <Column gap="md" style={isSideBySide && styles.row}>
        <Column style={isSideBySide && styles.date}>
          <DateField
            label={t('reminders.form.date')}
            value={values.date}
            error={errors.date}
            limits={REMINDER_DATE_LIMITS}
            dateStyle="medium"
            onChange={(date) => void setFieldValue('date', date)}
          />
        </Column>
        <Column style={isSideBySide && styles.time}>
          <TimeField
            label={t('reminders.form.time')}
            value={values.time}
            error={errors.time}
            onChange={(time) => void setFieldValue('time', time)}
          />
        </Column>
      </Column>
      <Field label={t('reminders.form.repeat')}>
        <RadioGroup
          label={t('reminders.form.repeat')}
          options={REPEAT_RULES.map((value) => ({ value, label: t(`reminders.repeat.${value}`) }))}
          value={values.repeat}
          onChange={(repeat) => void setFieldValue('repeat', repeat)}
        />
      </Field>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  date: { flex: 5 },
  time: { flex: 4 },
});
