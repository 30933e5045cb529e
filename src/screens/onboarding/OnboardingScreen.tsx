import {
  mdiBackupRestore,
  mdiCalendarHeartOutline,
  mdiCardAccountDetailsOutline,
  mdiHandWaveOutline,
} from '@mdi/js';
import { FormikProvider } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorBanner } from '@/components/ErrorBanner';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Page } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLayout } from '@/hooks/useLayout';
import type { ScreenProps } from '@/navigation/routes';
import { AuthTitle } from '@/screens/auth/components/AuthLayout';
import {
  DeviceTypeField,
  NicknameField,
  PlacementDateField,
} from '@/screens/profile/components/ProfileFields';
import { spacing } from '@/theme/metrics';

import { OnboardingHeader } from './components/OnboardingHeader';
import { ONBOARDING_STEPS, type OnboardingStep, useOnboarding } from './useOnboarding';

const STEP_ICONS: Record<OnboardingStep, string> = {
  nickname: mdiHandWaveOutline,
  placementDate: mdiCalendarHeartOutline,
  deviceType: mdiCardAccountDetailsOutline,
};

function StepQuestion({ step }: { step: OnboardingStep }) {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const question = t(`profile.onboarding.${step}.question`);
  useAnnouncement(question);
  return (
    <Column gap="lg">
      {!isShort && <IconTile path={STEP_ICONS[step]} size={56} isRound />}
      <AuthTitle title={question} subtitle={t(`profile.onboarding.${step}.explanation`)} />
    </Column>
  );
}

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { form, step, stepIndex, isSaving, saveError, showPreviousStep, submitStep } =
    useOnboarding();
  const scrollViewRef = useRef<ScrollView>(null);

  // On a small screen, the warning or error below the device types is out of view.
  function revealDeviceTypeNotice(): void {
    if (step === 'deviceType' && (form.values.deviceType === 'other' || form.touched.deviceType)) {
      scrollViewRef.current?.scrollToEnd();
    }
  }

  return (
    <Page>
      <OnboardingHeader
        stepIndex={stepIndex}
        stepCount={ONBOARDING_STEPS.length}
        onBack={showPreviousStep}
      />
      <ScrollView
        key={step}
        ref={scrollViewRef}
        onContentSizeChange={revealDeviceTypeNotice}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <StepQuestion step={step} />
        <FormikProvider value={form}>
          {step === 'nickname' && (
            <>
              <NicknameField returnKeyType="next" onSubmitEditing={submitStep} />
              <RowGroup>
                <ListRow
                  icon={mdiBackupRestore}
                  title={t('profile.onboarding.restore')}
                  caption={t('profile.onboarding.restoreCaption')}
                  onPress={() => navigation.navigate('Restore')}
                />
              </RowGroup>
            </>
          )}
          {step === 'placementDate' && <PlacementDateField isOptional />}
          {step === 'deviceType' && <DeviceTypeField />}
        </FormikProvider>
      </ScrollView>
      <Column gap="sm" style={[styles.footer, { marginBottom: insets.bottom }]}>
        <ErrorBanner error={saveError} />
        <Button label={t('common.actions.continue')} isBusy={isSaving} onPress={submitStep} />
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
  footer: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
