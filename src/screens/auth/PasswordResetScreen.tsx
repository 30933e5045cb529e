import { mdiEmailCheckOutline } from '@mdi/js';
import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { requestPasswordReset } from '@/api/auth';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Button } from '@/components/ui/Button';
import { MessageState } from '@/components/ui/MessageState';
import { Column } from '@/components/ui/Stack';
import { findEmailError, normalizeEmail } from '@/domain/credentials';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';

import { BackHeader } from './components/AuthHeader';
import { AuthLayout, AuthTitle } from './components/AuthLayout';
import { EmailField } from './components/CredentialFields';
import { useAuthForm } from './useAuthForm';

interface ResetConfirmationProps {
  email: string;
  onBack: () => void;
  onEdit: () => void;
}

function ResetConfirmation({ email, onBack, onEdit }: ResetConfirmationProps) {
  const { t } = useTranslation();
  const title = t('auth.reset.sentTitle');
  useAnnouncement(title);
  return (
    <Column gap="xs">
      <MessageState
        icon={mdiEmailCheckOutline}
        title={title}
        message={t('auth.reset.sentMessage', { email })}
      />
      <Button label={t('auth.reset.backToSignIn')} onPress={onBack} />
      <Button variant="text" label={t('auth.reset.sendAgain')} onPress={onEdit} />
    </Column>
  );
}

export function PasswordResetScreen({ navigation, route }: ScreenProps<'PasswordReset'>) {
  const { t } = useTranslation();
  const { publicClient } = useAppServices();
  const [submittedEmail, setSubmittedEmail] = useState<string | null>(null);
  const { form, requestError, submitForm } = useAuthForm({
    initialValues: route.params,
    validateValues: ({ email }) => ({ email: findEmailError(email) }),
    sendRequest: async (values) => {
      const email = normalizeEmail(values.email);
      await requestPasswordReset(publicClient, email);
      setSubmittedEmail(email);
    },
  });
  const goBack = () => navigation.goBack();

  return (
    <AuthLayout header={<BackHeader onBack={goBack} />}>
      {submittedEmail === null ? (
        <FormikProvider value={form}>
          <AuthTitle title={t('auth.reset.title')} subtitle={t('auth.reset.subtitle')} />
          <EmailField returnKeyType="send" onSubmitEditing={submitForm} />
          <ErrorBanner error={requestError} onRetry={submitForm} />
          <Button label={t('auth.reset.submit')} isBusy={form.isSubmitting} onPress={submitForm} />
        </FormikProvider>
      ) : (
        <ResetConfirmation
          email={submittedEmail}
          onBack={goBack}
          onEdit={() => setSubmittedEmail(null)}
        />
      )}
    </AuthLayout>
  );
}
