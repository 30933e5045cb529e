import { mdiCalendarEditOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '@/components/DiscardGuard';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/Confirmation';
import { FormErrorSummary } from '@/components/ui/FormErrorSummary';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { showToast } from '@/components/ui/Toast';
import type { LocalDate } from '@/domain/localDate';
import { isSamePlacement, type Profile } from '@/domain/profile';
import { useIsStudyParticipant } from '@/hooks/useStudy';
import { useActivePrediction, useProfile, useUserDataMutation } from '@/hooks/useUserData';

import { useProfileForm } from '../useProfileForm';

interface ProfileEditorProps {
  title: string;
  savedMessage: string;
  /** Preselected when the profile has no placement date. */
  defaultPlacementDate?: LocalDate;
  /** The fields to edit. */
  children: ReactNode;
}

/** A screen that edits the stored profile and closes after saving it. */
export function ProfileEditor({
  title,
  savedMessage,
  defaultPlacementDate,
  children,
}: ProfileEditorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const storedProfile = useProfile();
  const hasPrediction = useActivePrediction() !== null;
  const isStudyParticipant = useIsStudyParticipant();
  const { mutate, error, isPending, isSuccess } = useUserDataMutation();
  const [unconfirmedProfile, setUnconfirmedProfile] = useState<Profile | null>(null);

  function saveProfile(profile: Profile): void {
    setUnconfirmedProfile(null);
    mutate(() => ({ profile }));
  }

  const placementDate = storedProfile.placementDate ?? defaultPlacementDate ?? null;
  const form = useProfileForm({
    initialValues: { ...storedProfile, placementDate, isNotPlaced: placementDate === null },
    storedPlacementDate: storedProfile.placementDate,
    onSubmit: (profile) => {
      if (!isSamePlacement(storedProfile, profile) && (hasPrediction || isStudyParticipant)) {
        setUnconfirmedProfile(profile);
      } else {
        saveProfile(profile);
      }
    },
  });

  // The effect runs after the render that disables `DiscardGuard`.
  useEffect(() => {
    if (isSuccess) {
      showToast(savedMessage);
      navigation.goBack();
    }
  }, [isSuccess, navigation, savedMessage]);

  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorBanner error={error} />
          <FormErrorSummary form={form} />
          <Button label={t('common.actions.save')} isBusy={isPending} onPress={form.handleSubmit} />
        </>
      }
    >
      <FormikProvider value={form}>
        <Column gap="lg">{children}</Column>
      </FormikProvider>
      <DiscardGuard hasChanges={form.dirty && !isSuccess} />
      {unconfirmedProfile && (
        <ConfirmationSheet
          icon={mdiCalendarEditOutline}
          title={t('profile.change.title')}
          message={t('profile.change.message')}
          confirmLabel={t(`profile.change.${isStudyParticipant ? 'confirmStudyEnd' : 'confirm'}`)}
          onConfirm={() => saveProfile(unconfirmedProfile)}
          onCancel={() => setUnconfirmedProfile(null)}
        >
          {isStudyParticipant && <Banner tone="warning" message={t('profile.change.study')} />}
          {hasPrediction && <Banner tone="warning" message={t('profile.change.prediction')} />}
        </ConfirmationSheet>
      )}
    </Screen>
  );
}
