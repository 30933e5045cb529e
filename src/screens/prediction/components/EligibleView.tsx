import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInRequiredBanner } from '@/components/ErrorBanner';
import { Button } from '@/components/ui/Button';
import type { Eligibility } from '@/domain/eligibility';
import type { PlacedProfile } from '@/domain/profile';
import { useIsSignInRequired } from '@/hooks/useServices';

import { BaselineRing } from './BaselineRing';
import { ConsentSheet } from './ConsentSheet';
import { StatusCard } from './StatusCard';

interface EligibleViewProps {
  profile: PlacedProfile;
  eligibility: Eligibility;
}

export function EligibleView({ profile, eligibility }: EligibleViewProps) {
  const { t } = useTranslation();
  const isSignInRequired = useIsSignInRequired();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <StatusCard
      illustration={<BaselineRing dayNumber={eligibility.dayNumber} />}
      title={t('prediction.eligible.title')}
      message={t('prediction.eligible.message', { entryCount: eligibility.baselineEntryCount })}
    >
      {isSignInRequired ? (
        <SignInRequiredBanner />
      ) : (
        <Button label={t('prediction.eligible.review')} onPress={() => setIsSheetOpen(true)} />
      )}
      {isSheetOpen && !isSignInRequired && (
        <ConsentSheet
          profile={profile}
          eligibility={eligibility}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </StatusCard>
  );
}
