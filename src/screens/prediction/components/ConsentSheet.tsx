import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ErrorBanner';
import { SharedItemList } from '@/components/SharedItemList';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { CheckboxRow } from '@/components/ui/ChoiceRows';
import { TitledSheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Eligibility } from '@/domain/eligibility';
import { LAST_FORECAST_DAY } from '@/domain/prediction';
import type { PlacedProfile } from '@/domain/profile';
import { useIsOnline } from '@/hooks/useDeviceState';
import { usePredictionUnlock } from '@/hooks/usePrediction';
import { useStudyStatus } from '@/hooks/useStudy';

import { OfflineBanner } from './OfflineBanner';

interface ConsentSheetProps {
  profile: PlacedProfile;
  eligibility: Eligibility;
  onClose: () => void;
}

export function ConsentSheet({ profile, eligibility, onClose }: ConsentSheetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const study = useStudyStatus();
  const unlock = usePredictionUnlock();
  const [hasAgreed, setHasAgreed] = useState(false);

  // A request in flight cannot be cancelled, and only this sheet shows its failure.
  function requestClose(): void {
    if (!unlock.isPending) {
      onClose();
    }
  }

  return (
    <TitledSheet
      title={t('prediction.consent.title')}
      onClose={requestClose}
      footer={
        <>
          {isOnline ? (
            <ErrorBanner error={unlock.error} />
          ) : (
            <OfflineBanner message={t('prediction.consent.offline')} />
          )}
          <CheckboxRow
            label={t('prediction.consent.agreement')}
            value={hasAgreed}
            onChange={setHasAgreed}
          />
          <Button
            label={t('prediction.consent.unlock')}
            isDisabled={!hasAgreed}
            isBusy={unlock.isPending}
            onPress={unlock.mutate}
          />
          <Button
            variant="text"
            label={t('common.actions.notNow')}
            isDisabled={unlock.isPending}
            onPress={onClose}
          />
        </>
      }
    >
      {eligibility.dayNumber > LAST_FORECAST_DAY && (
        <Banner tone="warning" message={t('prediction.consent.pastForecast')} />
      )}
      {study.state === 'otherPlacement' && (
        <Banner tone="warning" message={t('prediction.consent.endsStudy')} />
      )}
      <Text color="onSurfaceVariant">{t('prediction.consent.introduction')}</Text>
      <SharedItemList
        placement={profile}
        days={{
          title: t('prediction.consent.entries'),
          caption: t('prediction.consent.entriesCaption', {
            entryCount: eligibility.baselineEntryCount,
          }),
        }}
      />
      <Text color="onSurfaceVariant">{t('prediction.consent.notSent')}</Text>
    </TitledSheet>
  );
}
