import { FormikProvider } from 'formik';
import { useContext, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { signIn } from '@/api/auth';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { findEmailError, findPasswordError, normalizeEmail } from '@/domain/credentials';
import { useAppServices, UserSessionContext } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/metrics';

import { BackHeader } from './components/AuthHeader';
import { AuthLayout, AuthTitle } from './components/AuthLayout';
import { EmailField, PasswordField } from './components/CredentialFields';
import { useAuthForm } from './useAuthForm';

/** Opens from Welcome, or above the open diary of a session whose token was refused. */
export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { publicClient, sessionManager } = useAppServices();
  const currentSession = useContext(UserSessionContext);
  const passwordInputRef = useRef<TextInput>(null);
  const goBack = () => navigation.goBack();
  const { form, requestError, submitForm } = useAuthForm({
    initialValues: route.params,
    validateValues: ({ email, password }) => ({
      email: findEmailError(email),
      password: findPasswordError(password),
    }),
    sendRequest: async ({ email, password }) => {
      const tokens = await signIn(publicClient, { email: normalizeEmail(email), password });
      await sessionManager.startSession(tokens);
      // The session of any other user replaces the whole navigator.
      if (tokens.user_id === currentSession?.userId && navigation.isFocused()) {
        goBack();
      }
    },
  });
  const variant = currentSession === null ? 'signedOut' : 'sessionExpired';

  return (
    <FormikProvider value={form}>
      <AuthLayout header={<BackHeader onBack={goBack} />}>
        <AuthTitle
          title={t(`auth.signIn.${variant}.title`)}
          subtitle={t(`auth.signIn.${variant}.subtitle`)}
        />
        <EmailField
          returnKeyType="next"
          onSubmitEditing={() => passwordInputRef.current?.focus()}
        />
        <Column>
          <PasswordField
            ref={passwordInputRef}
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={submitForm}
          />
          <Button
            variant="text"
            label={t('auth.signIn.forgotPassword')}
            onPress={() => navigation.navigate('PasswordReset', { email: form.values.email })}
            style={styles.forgotPassword}
          />
        </Column>
        <ErrorBanner error={requestError} onRetry={submitForm} />
        <Column gap="xs">
          <Button
            label={t('common.actions.signIn')}
            isBusy={form.isSubmitting}
            onPress={submitForm}
          />
          <Button variant="text" label={t(`auth.signIn.${variant}.leave`)} onPress={goBack} />
        </Column>
      </AuthLayout>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginRight: -spacing.md, marginBottom: -spacing.sm },
});
