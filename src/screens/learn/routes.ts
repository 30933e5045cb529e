import { VideoScreen } from './VideoScreen';

export type LearnTabParams = { section: 'faq' | 'videos' | 'gems' } | undefined;

export type LearnParamList = {
  Video: undefined;
};

export const learnScreens = {
  Video: () => VideoScreen,
};
