import { OnboardingScreen } from './OnboardingScreen';

export type OnboardingParamList = {
  Onboarding: undefined;
};

export const onboardingScreens = {
  Onboarding: () => OnboardingScreen,
};
