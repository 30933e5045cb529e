import { mdiEyeOffOutline, mdiEyeOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import type { TextFieldProps } from '@/components/ui/TextField';

export function EmailField(
  props: Pick<TextFieldProps, 'onSubmitEditing' | 'ref' | 'returnKeyType'>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="email"
      label={t('auth.email')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      // iOS saves a password only together with a field of this type.
      textContentType="username"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function PasswordField(
  props: Pick<
    TextFieldProps,
    'autoComplete' | 'hint' | 'onSubmitEditing' | 'ref' | 'returnKeyType'
  >,
) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      name="password"
      label={t('auth.password')}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      action={{
        icon: isRevealed ? mdiEyeOffOutline : mdiEyeOutline,
        label: t(isRevealed ? 'auth.hidePassword' : 'auth.showPassword'),
        onPress: () => setIsRevealed(!isRevealed),
      }}
      {...props}
    />
  );
}
