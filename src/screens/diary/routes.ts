import { BackfillScreen } from './BackfillScreen';

export type DiaryParamList = {
  Backfill: undefined;
};

export const diaryScreens = {
  Backfill: () => BackfillScreen,
};
