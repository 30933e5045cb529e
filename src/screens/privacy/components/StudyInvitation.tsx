import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { isPlaced } from '@/domain/profile';
import { useOneTimePrompt } from '@/hooks/useOneTimePrompt';
import { useHasOpenSheet } from '@/hooks/useOpenSheets';
import { useStudyStatus } from '@/hooks/useStudy';
import { useProfile } from '@/hooks/useUserData';

import { StudyConsentSheet } from './StudyConsentSheet';

/** iOS drops a modal that opens while another one is still closing. */
const OPEN_DELAY_MS = 400;

export function StudyInvitation() {
  const profile = useProfile();
  const { state } = useStudyStatus();
  const { isDismissed, dismissPrompt } = useOneTimePrompt('studyInvitation');
  const isFocused = useIsFocused();
  const hasOpenSheet = useHasOpenSheet();
  // `answered` keeps the sheet from blocking Home when storage rejects the dismissal.
  const [phase, setPhase] = useState<'unopened' | 'open' | 'answered'>('unopened');
  const isDue = phase === 'unopened' && state === 'available' && !isDismissed;
  const shouldOpen = isDue && isFocused && !hasOpenSheet;

  useEffect(() => {
    const timer = shouldOpen ? setTimeout(() => setPhase('open'), OPEN_DELAY_MS) : undefined;
    return () => clearTimeout(timer);
  }, [shouldOpen]);

  if (phase !== 'open' || !isFocused || !isPlaced(profile)) {
    return null;
  }
  return (
    <StudyConsentSheet
      placement={profile}
      onClose={() => {
        setPhase('answered');
        dismissPrompt();
      }}
    />
  );
}
