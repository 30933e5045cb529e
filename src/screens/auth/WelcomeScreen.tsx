import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorBanner } from '@/components/ErrorBanner';
import { MedicalHelpLink } from '@/components/medicalHelp/MedicalHelpLink';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { FormTextField } from '@/components/ui/FormTextField';
import { Column } from '@/components/ui/Stack';
import { isValidAccessCodeFormat, normalizeAccessCode } from '@/domain/credentials';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useAppServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';
import { DeletionStatusBanner } from '@/screens/privacy/components/DeletionStatusBanner';
import { reserveAccessCode } from '@/services/registration';
import { fontFamilies, typography } from '@/theme/typography';

import { WelcomeHeader } from './components/AuthHeader';
import { AuthLayout } from './components/AuthLayout';
import { COUNTRIES, CountryField } from './components/CountryField';
import { FeatureList } from './components/FeatureList';
import { useAuthForm } from './useAuthForm';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const services = useAppServices();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { form, requestError, submitForm } = useAuthForm({
    initialValues: {
      country: COUNTRIES.find((country) => country === services.localization.region) ?? null,
    },
    validateValues: ({ country, code }) => ({
      country: country === null ? 'countryRequired' : undefined,
      code: isValidAccessCodeFormat(code) ? undefined : 'codeMalformed',
    }),
    sendRequest: async ({ country, code }) => {
      if (country === null) {
        throw new Error('country must not be null after validation');
      }
      const accessCode = { country, code: normalizeAccessCode(code) };
      await reserveAccessCode(services, accessCode);
      if (navigation.isFocused()) {
        navigation.navigate('SignUp', accessCode);
      }
    },
  });

  return (
    <FormikProvider value={form}>
      <AuthLayout header={<WelcomeHeader />} isHeaderFlexible>
        <DeletionStatusBanner />
        {!isKeyboardVisible && <FeatureList />}
        <CountryField />
        <FormTextField
          name="code"
          label={t('auth.welcome.code')}
          hint={t('auth.welcome.codeHint')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={submitForm}
          style={styles.code}
        />
        <ErrorBanner error={requestError} onRetry={submitForm} />
        <Column gap="xs">
          <Button
            label={t('common.actions.continue')}
            isBusy={form.isSubmitting}
            onPress={submitForm}
          />
          <Button
            variant="text"
            label={t('auth.existingAccount')}
            onPress={() => navigation.navigate('SignIn')}
          />
          <Caption align="center">{t('common.disclaimer')}</Caption>
          <MedicalHelpLink />
        </Column>
      </AuthLayout>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: fontFamilies.medium,
    fontSize: typography.headlineSmall.fontSize,
    letterSpacing: 4,
  },
});
