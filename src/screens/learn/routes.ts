import type { ContentResource } from '@/api/content';

import { VideoScreen } from './VideoScreen';

export type LearnTabParams = { section?: ContentResource } | undefined;

export type LearnParamList = {
  Video: { videoId: number };
};

export const learnScreens = {
  Video: () => VideoScreen,
};
