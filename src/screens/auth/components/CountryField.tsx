import { useField } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Country } from '@/api/auth';
import { RadioGroup } from '@/components/ui/ChoiceRows';
import { SelectField } from '@/components/ui/SelectField';
import { TitledSheet } from '@/components/ui/Sheet';

export const COUNTRIES: readonly Country[] = ['AT', 'CH', 'DE', 'GB', 'IE'];

export function CountryField() {
  const { t, i18n } = useTranslation();
  const [{ value }, { error, touched }, { setValue }] = useField<Country | null>('country');
  const [isOpen, setIsOpen] = useState(false);
  const label = t('auth.welcome.country');
  const options = COUNTRIES.map((country) => ({
    value: country,
    label: t(`auth.countries.${country}`),
  })).sort((first, second) => first.label.localeCompare(second.label, i18n.language));
  return (
    <>
      <SelectField
        label={label}
        valueText={value && t(`auth.countries.${value}`)}
        placeholder={t('auth.welcome.countryPlaceholder')}
        error={touched ? error : undefined}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <TitledSheet
          title={label}
          subtitle={t('auth.welcome.countryHint')}
          onClose={() => setIsOpen(false)}
        >
          <RadioGroup
            label={label}
            options={options}
            value={value}
            onChange={(country) => {
              setIsOpen(false);
              void setValue(country);
            }}
          />
        </TitledSheet>
      )}
    </>
  );
}
