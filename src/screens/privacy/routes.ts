import { FeedbackScreen } from './FeedbackScreen';

export type PrivacyParamList = {
  Feedback: undefined;
};

export const privacyScreens = {
  Feedback: () => FeedbackScreen,
};
