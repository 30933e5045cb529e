import { FeedbackScreen } from './FeedbackScreen';
import { SharedDataScreen } from './SharedDataScreen';

export type PrivacyParamList = {
  Feedback: undefined;
  SharedData: undefined;
};

export const privacyScreens = {
  Feedback: () => FeedbackScreen,
  SharedData: () => SharedDataScreen,
};
