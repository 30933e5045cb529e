import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ErrorBanner';
import { ConfirmationSheet } from '@/components/ui/Confirmation';
import type { ConsentKind } from '@/domain/upload';
import { useConsentWithdrawal } from '@/hooks/useUploads';

import { CONSENT_ICONS } from './consentIcons';

export interface GrantedConsent {
  consentKind: ConsentKind;
  textVersion: string;
}

interface WithdrawalSheetProps extends GrantedConsent {
  onClose: () => void;
}

export function WithdrawalSheet({ consentKind, textVersion, onClose }: WithdrawalSheetProps) {
  const { t } = useTranslation();
  const withdrawal = useConsentWithdrawal(consentKind, textVersion);
  return (
    <ConfirmationSheet
      icon={CONSENT_ICONS[consentKind]}
      title={t(`privacy.withdrawal.${consentKind}.title`)}
      message={t(`privacy.withdrawal.${consentKind}.message`)}
      confirmLabel={t('privacy.withdrawal.confirm')}
      isDestructive
      isBusy={withdrawal.isPending}
      onConfirm={() => withdrawal.mutate(undefined, { onSuccess: onClose })}
      onCancel={onClose}
    >
      <ErrorBanner error={withdrawal.error} />
    </ConfirmationSheet>
  );
}
