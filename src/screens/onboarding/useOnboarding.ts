import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useAccount } from '@/hooks/useAccount';
import { useUserDataMutation } from '@/hooks/useUserData';
import { useProfileForm } from '@/screens/profile/useProfileForm';

/** Each step is named after the form field that it asks for. */
export const ONBOARDING_STEPS = ['nickname', 'placementDate', 'deviceType'] as const;
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

/** Holds the answers and the current step. Storing the profile replaces the navigator. */
export function useOnboarding() {
  const { data: account } = useAccount();
  const serverPlacementDate = account?.placement_date ?? null;
  const serverDeviceType = account?.device_type ?? null;
  const mutation = useUserDataMutation();
  const [step, setStep] = useState<OnboardingStep>('nickname');
  const stepIndex = ONBOARDING_STEPS.indexOf(step);
  const form = useProfileForm({
    initialValues: { nickname: '', placementDate: null, isNotPlaced: false, deviceType: null },
    storedPlacementDate: serverPlacementDate,
    onSubmit: (profile) => mutation.mutate(() => ({ profile })),
  });

  // On a new phone, a prediction or study participation continues only with the server's values.
  const { setValues } = form;
  useEffect(() => {
    void setValues((values) => ({
      ...values,
      placementDate: values.placementDate ?? serverPlacementDate,
      deviceType: values.deviceType ?? serverDeviceType,
    }));
  }, [serverPlacementDate, serverDeviceType, setValues]);

  /** Returns whether a previous step exists, as `BackHandler` requires. */
  const showPreviousStep = useCallback(() => {
    const previousStep = ONBOARDING_STEPS[stepIndex - 1];
    if (previousStep) {
      setStep(previousStep);
    }
    return previousStep !== undefined;
  }, [stepIndex]);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'android') {
        const subscription = BackHandler.addEventListener('hardwareBackPress', showPreviousStep);
        return () => subscription.remove();
      }
    }, [showPreviousStep]),
  );

  async function submitStep(): Promise<void> {
    const errors = await form.validateForm();
    const invalidStep = ONBOARDING_STEPS.slice(0, stepIndex + 1).find((name) => errors[name]);
    const nextStep = ONBOARDING_STEPS[stepIndex + 1];
    if (invalidStep) {
      setStep(invalidStep);
      await form.setFieldTouched(invalidStep);
    } else if (nextStep) {
      setStep(nextStep);
    } else {
      await form.submitForm();
    }
  }

  return {
    form,
    step,
    stepIndex,
    isSaving: mutation.isPending,
    saveError: mutation.error,
    showPreviousStep,
    submitStep: () => void submitStep(),
  };
}
