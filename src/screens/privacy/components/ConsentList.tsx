import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Account } from '@/api/account';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { CONSENT_KINDS } from '@/domain/upload';
import { useFormatTimestamp } from '@/hooks/useDeviceState';
import { useUploads } from '@/hooks/useUploads';
import { getConsentStatus } from '@/services/uploads/sharingStatus';

import { CONSENT_ICONS } from './consentIcons';
import { RowDetails } from './RowDetails';
import { type GrantedConsent, WithdrawalSheet } from './WithdrawalSheet';

export function ConsentList({ account }: { account: Account }) {
  const { t } = useTranslation();
  const formatTimestamp = useFormatTimestamp();
  const uploads = useUploads();
  const [selectedConsent, setSelectedConsent] = useState<GrantedConsent | null>(null);
  return (
    <>
      <RowGroup label={t('privacy.shared.consentsLabel')}>
        {CONSENT_KINDS.map((consentKind) => {
          const status = getConsentStatus(consentKind, account, uploads);
          const date = 'recordedAt' in status ? formatTimestamp(status.recordedAt) : '';
          return (
            <Fragment key={consentKind}>
              <ListRow
                icon={CONSENT_ICONS[consentKind]}
                tone={status.state === 'granted' ? 'primary' : 'neutral'}
                title={t(`privacy.consents.names.${consentKind}`)}
                caption={t(`privacy.consents.states.${status.state}`, { date })}
              />
              {status.state === 'granted' && (
                <RowDetails text={t(`privacy.consents.coverage.${consentKind}`)}>
                  <Button
                    variant="text"
                    align="left"
                    label={t(`privacy.withdrawal.${consentKind}.action`)}
                    onPress={() =>
                      setSelectedConsent({ consentKind, textVersion: status.textVersion })
                    }
                  />
                </RowDetails>
              )}
            </Fragment>
          );
        })}
      </RowGroup>
      {selectedConsent && (
        <WithdrawalSheet {...selectedConsent} onClose={() => setSelectedConsent(null)} />
      )}
    </>
  );
}
