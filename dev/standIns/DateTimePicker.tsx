import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { TitledSheet } from '@/components/ui/Sheet';
import { isLocalDate } from '@/domain/localDate';
import { isLocalTime } from '@/domain/timeZone';
import type { DateTimePickerProps } from '@/platform/dateTimePicker';

const INPUT_STYLE = {
  padding: 14,
  border: '1px solid gray',
  borderRadius: 12,
  font: '17px Roboto-Regular',
};

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  limits,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(value);
  const isComplete = isLocalDate(selection.date) && isLocalTime(selection.time);
  return (
    <TitledSheet
      title={title}
      onClose={onDismiss}
      footer={
        <Button
          label={t('common.actions.done')}
          isDisabled={!isComplete}
          onPress={() => onConfirm(selection)}
        />
      }
    >
      <input
        type={mode}
        aria-label={title}
        defaultValue={value[mode]}
        min={limits?.startDate}
        max={limits?.endDate}
        onChange={(event) => setSelection({ ...value, [mode]: event.target.value })}
        style={INPUT_STYLE}
      />
    </TitledSheet>
  );
}
