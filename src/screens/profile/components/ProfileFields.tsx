import { mdiCalendarCheckOutline } from '@mdi/js';
import { useField, useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/DateTimeField';
import { Banner } from '@/components/ui/Banner';
import { CheckboxRow, RadioGroup } from '@/components/ui/ChoiceRows';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { Column } from '@/components/ui/Stack';
import type { TextFieldProps } from '@/components/ui/TextField';
import { getBaselineRange, getDayNumber } from '@/domain/dayNumber';
import type { LocalDate } from '@/domain/localDate';
import {
  DEVICE_TYPES,
  type DeviceType,
  getPlacementDateLimits,
  NICKNAME_MAX_LENGTH,
} from '@/domain/profile';
import { countExcludedEntries } from '@/domain/profileForm';
import { useToday } from '@/hooks/useDeviceState';
import { useDateFormatter } from '@/hooks/useServices';
import { useDiary, useUserData } from '@/hooks/useUserData';

import { getPlacementDate, type ProfileFormValues } from '../useProfileForm';

export function NicknameField(props: Pick<TextFieldProps, 'onSubmitEditing' | 'returnKeyType'>) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="nickname"
      label={t('profile.fields.nickname')}
      lengthLimit={NICKNAME_MAX_LENGTH}
      autoCapitalize="words"
      autoComplete="nickname"
      autoCorrect={false}
      {...props}
    />
  );
}

function DayNumberPreview({ placementDate }: { placementDate: LocalDate }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const today = useToday();
  const { endDate } = getBaselineRange(placementDate);
  const notice = endDate < today ? 'baselineEnded' : 'baselineEnds';
  return (
    <Banner
      tone="primary"
      icon={mdiCalendarCheckOutline}
      title={t('profile.notices.dayNumber', { dayNumber: getDayNumber(placementDate, today) })}
      message={t(`profile.notices.${notice}`, { date: formatDate(endDate, 'medium') })}
    />
  );
}

function ExcludedEntriesNotice() {
  const { t } = useTranslation();
  const diary = useDiary();
  const storedDate = useUserData((data) => data.profile?.placementDate ?? null);
  const { values } = useFormikContext<ProfileFormValues>();
  const placementDate = getPlacementDate(values);
  const count = placementDate === storedDate ? 0 : countExcludedEntries(diary, placementDate);
  if (count === 0) {
    return null;
  }
  const notice = placementDate === null ? 'entriesWithoutDate' : 'entriesBeforeDate';
  return <Banner tone="warning" message={t(`profile.notices.${notice}`, { count })} />;
}

/** With `isOptional`, "Not placed yet" can be chosen instead of a date. */
export function PlacementDateField({ isOptional = false }: { isOptional?: boolean }) {
  const { t } = useTranslation();
  const today = useToday();
  const { values, errors, touched, setValues } = useFormikContext<ProfileFormValues>();
  const placementDate = getPlacementDate(values);
  const error = touched.placementDate || placementDate !== null ? errors.placementDate : undefined;
  return (
    <Column gap="sm">
      <DateField
        label={t('profile.fields.placementDate')}
        placeholder={t('profile.fields.datePlaceholder')}
        value={placementDate}
        limits={getPlacementDateLimits(today)}
        error={error}
        onChange={(date) => void setValues({ ...values, placementDate: date, isNotPlaced: false })}
      />
      {isOptional && (
        <CheckboxRow
          label={t('profile.notPlaced')}
          value={values.isNotPlaced}
          onChange={(isNotPlaced) => void setValues({ ...values, isNotPlaced })}
        />
      )}
      {values.isNotPlaced && <Banner tone="primary" message={t('profile.notices.notPlaced')} />}
      {placementDate !== null && placementDate <= today && error === undefined && (
        <DayNumberPreview placementDate={placementDate} />
      )}
      <ExcludedEntriesNotice />
    </Column>
  );
}

export function DeviceTypeField({ hint }: { hint?: string }) {
  const { t } = useTranslation();
  const [{ value }, { error, touched }, { setValue }] = useField<DeviceType | null>('deviceType');
  const label = t('profile.fields.deviceType');
  return (
    <Column gap="md">
      <Field label={label} hint={hint} error={touched ? error : undefined}>
        <RadioGroup
          label={label}
          options={DEVICE_TYPES.map((deviceType) => ({
            value: deviceType,
            label: t(`common.deviceTypes.${deviceType}`),
          }))}
          value={value}
          onChange={(deviceType) => void setValue(deviceType)}
        />
      </Field>
      {value === 'other' && <Banner tone="warning" message={t('profile.notices.otherDevice')} />}
    </Column>
  );
}
