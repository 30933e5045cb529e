import { useTranslation } from 'react-i18next';

import { MedicalHelpRow } from '@/components/medicalHelp/MedicalHelpLink';
import { Caption } from '@/components/ui/Caption';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { isPlaced, type PlacedProfile } from '@/domain/profile';
import { usePredictionState } from '@/hooks/usePrediction';
import { useProfile } from '@/hooks/useUserData';

import { EligibleView } from './components/EligibleView';
import { FailedView } from './components/FailedView';
import { StatusCard } from './components/StatusCard';
import { LockedView } from './components/LockedView';
import { PendingView } from './components/PendingView';
import { UnlockedView } from './components/UnlockedView';

function PredictionStateView({ profile }: { profile: PlacedProfile }) {
  const state = usePredictionState(profile);
  switch (state.status) {
    case 'locked':
      return <LockedView profile={profile} eligibility={state.eligibility} />;
    case 'eligible':
      return <EligibleView profile={profile} eligibility={state.eligibility} />;
    case 'pending':
      return <PendingView />;
    case 'failed':
      return <FailedView />;
    case 'unlocked':
      return <UnlockedView prediction={state.prediction} />;
  }
}

export function PredictionScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  return (
    <Screen title={t('prediction.title')}>
      {isPlaced(profile) ? (
        <PredictionStateView profile={profile} />
      ) : (
        <StatusCard title={t('prediction.locked.title')} message={t('prediction.locked.message')} />
      )}
      <RowGroup>
        <MedicalHelpRow />
      </RowGroup>
      <Caption align="center">{t('prediction.disclaimer')}</Caption>
    </Screen>
  );
}
