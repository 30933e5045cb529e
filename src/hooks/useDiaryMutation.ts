import { useState } from 'react';

import type { Diary } from '@/domain/diary';
import { getTimestamp } from '@/platform/clock';

import { useUserSession } from './useServices';

export type DiaryUpdate = (diary: Diary, updatedAt: string) => Diary;

/**
 * `updateDiary` resolves to whether storage accepted the update. `error` also reports an update
 * that fails after a later one has started, which `useMutation` would drop.
 */
export function useDiaryMutation() {
  const { dataStore, dependencies } = useUserSession();
  const [error, setError] = useState<unknown>(null);

  async function updateDiary(update: DiaryUpdate): Promise<boolean> {
    const updatedAt = getTimestamp(dependencies.clock);
    setError(null);
    try {
      await dataStore.updateData(({ diary }) => ({ diary: update(diary, updatedAt) }));
      return true;
    } catch (writeError) {
      setError(writeError);
      return false;
    }
  }

  return { updateDiary, error };
}
