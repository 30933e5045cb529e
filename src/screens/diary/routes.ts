import type { BackfillScope } from '@/domain/missedDays';

import { BackfillScreen } from './BackfillScreen';

export type DiaryParamList = {
  Backfill: { scope: BackfillScope };
};

export const diaryScreens = {
  Backfill: () => BackfillScreen,
};
