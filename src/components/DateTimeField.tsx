import { mdiCalendarOutline, mdiClockOutline } from '@mdi/js';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { type DateRange, getEarlierDate, getLaterDate, type LocalDate } from '@/domain/localDate';
import type { LocalTime } from '@/domain/timeZone';
import { useToday } from '@/hooks/useDeviceState';
import { useDateFormatter, useDependencies } from '@/hooks/useServices';
import type { DateStyle } from '@/i18n/dateFormatter';
import type { DateTimePickerProps } from '@/platform/dateTimePicker';

import type { FieldProps } from './ui/Field';
import { SelectField } from './ui/SelectField';

interface PickerFieldProps
  extends FieldProps, Pick<DateTimePickerProps, 'mode' | 'value' | 'limits'> {
  valueText: string | null;
  placeholder?: string;
  onChange: (value: string) => void;
}

function PickerField({ mode, value, limits, onChange, ...field }: PickerFieldProps) {
  const { DateTimePicker } = useDependencies();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        icon={mode === 'date' ? mdiCalendarOutline : mdiClockOutline}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        {...field}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={field.label}
          value={value}
          limits={limits}
          onDismiss={() => setIsOpen(false)}
          onConfirm={(selection) => {
            setIsOpen(false);
            onChange(selection[mode]);
          }}
        />
      )}
    </>
  );
}

interface DateFieldProps extends FieldProps {
  value: LocalDate | null;
  placeholder?: string;
  /** Restricts the picker. The form still has to validate the value. */
  limits?: DateRange;
  dateStyle?: DateStyle;
  onChange: (date: LocalDate) => void;
}

export function DateField({ value, limits, dateStyle = 'long', ...field }: DateFieldProps) {
  const { formatDate } = useDateFormatter();
  const today = useToday();
  const date = value ?? today;
  const initialDate = limits
    ? getEarlierDate(getLaterDate(date, limits.startDate), limits.endDate)
    : date;
  return (
    <PickerField
      mode="date"
      value={{ date: initialDate, time: '12:00' }}
      valueText={value === null ? null : formatDate(value, dateStyle)}
      limits={limits}
      {...field}
    />
  );
}

interface TimeFieldProps extends FieldProps {
  value: LocalTime;
  onChange: (time: LocalTime) => void;
}

export function TimeField({ value, ...field }: TimeFieldProps) {
  const { formatTime } = useDateFormatter();
  const today = useToday();
  return (
    <PickerField
      mode="time"
      value={{ date: today, time: value }}
      valueText={formatTime(value)}
      {...field}
    />
  );
}
