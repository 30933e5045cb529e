import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ErrorBanner';
import { SharedItemList } from '@/components/SharedItemList';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { CheckboxRow } from '@/components/ui/ChoiceRows';
import { TitledSheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import type { Placement } from '@/domain/profile';
import { getStudyRange } from '@/domain/study';
import { useDateFormatter } from '@/hooks/useServices';
import { useStudyJoin } from '@/hooks/useStudy';

interface StudyConsentSheetProps {
  placement: Placement;
  /** Called after joining too. */
  onClose: () => void;
}

export function StudyConsentSheet({ placement, onClose }: StudyConsentSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const studyJoin = useStudyJoin();
  const [hasAgreed, setHasAgreed] = useState(false);
  const [hasPressedJoin, setHasPressedJoin] = useState(false);
  const endDate = formatDate(getStudyRange(placement.placementDate).endDate, 'long');

  function joinStudy(): void {
    setHasPressedJoin(true);
    if (hasAgreed) {
      studyJoin.mutate(placement, {
        onSuccess: () => {
          onClose();
          showToast(t('study.consent.joined'));
        },
      });
    }
  }

  return (
    <TitledSheet
      title={t('study.consent.title')}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={studyJoin.error} />
          <CheckboxRow
            label={t('study.consent.agreement')}
            value={hasAgreed}
            error={hasPressedJoin && !hasAgreed ? t('study.consent.agreementRequired') : undefined}
            onChange={setHasAgreed}
          />
          <ButtonRow>
            <Button variant="tonal" label={t('study.consent.decline')} onPress={onClose} />
            <Button
              variant="tonal"
              label={t('study.consent.join')}
              isBusy={studyJoin.isPending}
              onPress={joinStudy}
            />
          </ButtonRow>
        </>
      }
    >
      <Text color="onSurfaceVariant">{t('study.consent.introduction')}</Text>
      <SharedItemList
        placement={placement}
        days={{
          title: t('study.consent.entries'),
          caption: t('study.consent.entriesCaption', { endDate }),
        }}
      />
      <Text color="onSurfaceVariant">{t('study.consent.recipients')}</Text>
      <Text color="onSurfaceVariant">{t('study.consent.notSent')}</Text>
    </TitledSheet>
  );
}
