import { FormikProvider } from 'formik';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { ApiError } from '@/api/errors';
import { DiscardGuard } from '@/components/DiscardGuard';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import {
  findEmailError,
  findNewPasswordError,
  normalizeEmail,
  PASSWORD_MIN_LENGTH,
} from '@/domain/credentials';
import { useAppServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';
import { createAccount } from '@/services/registration';

import { AgreementField } from './components/AgreementField';
import { BackHeader } from './components/AuthHeader';
import { AuthLayout, AuthTitle } from './components/AuthLayout';
import { EmailField, PasswordField } from './components/CredentialFields';
import { useAuthForm } from './useAuthForm';

export function SignUpScreen({ navigation, route }: ScreenProps<'SignUp'>) {
  const { t } = useTranslation();
  const services = useAppServices();
  const emailInputRef = useRef<TextInput>(null);
  const passwordInputRef = useRef<TextInput>(null);
  const { form, requestError, submitForm } = useAuthForm({
    validateValues: (values) => ({
      email: findEmailError(values.email),
      password: findNewPasswordError(values.password),
      acceptsTerms: values.acceptsTerms ? undefined : 'agreementRequired',
      acceptsMedicalNotice: values.acceptsMedicalNotice ? undefined : 'agreementRequired',
    }),
    sendRequest: async ({ email, password }) => {
      await createAccount(services, { ...route.params, email: normalizeEmail(email), password });
    },
  });
  const goBack = () => navigation.goBack();

  // On a small screen both fields are out of view of the submit button; focus scrolls to them.
  const focusInvalidField = useEffectEvent(() => {
    if (form.errors.email) {
      emailInputRef.current?.focus();
    } else if (form.errors.password) {
      passwordInputRef.current?.focus();
    }
  });
  useEffect(() => {
    if (!form.isSubmitting) {
      focusInvalidField();
    }
  }, [form.isSubmitting, form.submitCount]);

  return (
    <FormikProvider value={form}>
      <AuthLayout header={<BackHeader onBack={goBack} />}>
        <AuthTitle title={t('auth.signUp.title')} subtitle={t('auth.signUp.subtitle')} />
        <EmailField
          ref={emailInputRef}
          returnKeyType="next"
          onSubmitEditing={() => passwordInputRef.current?.focus()}
        />
        <PasswordField
          ref={passwordInputRef}
          autoComplete="new-password"
          hint={t('auth.signUp.passwordHint', { minLength: PASSWORD_MIN_LENGTH })}
          returnKeyType="done"
        />
        <Column>
          <AgreementField
            name="acceptsTerms"
            label={t('auth.signUp.acceptTerms')}
            documents={['terms', 'privacyNotice']}
          />
          <AgreementField
            name="acceptsMedicalNotice"
            label={t('auth.signUp.acceptMedicalNotice')}
            documents={['medicalNotice']}
          />
        </Column>
        {requestError instanceof ApiError && requestError.code === 'code_not_recognised' ? (
          <Banner
            tone="error"
            message={t('auth.errors.codeNotRecognised')}
            action={{ label: t('auth.signUp.changeCode'), onPress: goBack }}
          />
        ) : (
          <ErrorBanner error={requestError} onRetry={submitForm} />
        )}
        <Column gap="xs">
          <Button label={t('auth.signUp.submit')} isBusy={form.isSubmitting} onPress={submitForm} />
          <Button
            variant="text"
            label={t('auth.existingAccount')}
            onPress={() => navigation.navigate('SignIn', { email: form.values.email })}
          />
        </Column>
      </AuthLayout>
      <DiscardGuard hasChanges={form.dirty} />
    </FormikProvider>
  );
}
