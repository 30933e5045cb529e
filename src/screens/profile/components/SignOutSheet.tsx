import { mdiLogout } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ErrorBanner';
import { ConfirmationSheet } from '@/components/ui/Confirmation';
import { useAppServices } from '@/hooks/useServices';
import { UnsentUploadsBanner } from '@/screens/privacy/components/UnsentUploadsBanner';

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { sessionManager } = useAppServices();
  const signOut = useMutation({ mutationFn: () => sessionManager.endSession() });
  return (
    <ConfirmationSheet
      icon={mdiLogout}
      title={t('profile.signOut.title')}
      message={t('profile.signOut.message')}
      confirmLabel={t('profile.signOut.confirm')}
      isBusy={signOut.isPending}
      onConfirm={() => signOut.mutate()}
      onCancel={onClose}
    >
      <UnsentUploadsBanner />
      <ErrorBanner error={signOut.error} />
    </ConfirmationSheet>
  );
}
