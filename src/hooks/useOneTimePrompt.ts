import type { OneTimePrompt } from '@/domain/settings';

import { useUserData, useUserDataMutation } from './useUserData';

/** If storing the dismissal fails, the prompt reappears. */
export function useOneTimePrompt(prompt: OneTimePrompt) {
  const isDismissed = useUserData((data) => data.dismissedPrompts.includes(prompt));
  const { mutate } = useUserDataMutation();
  const dismissPrompt = () =>
    mutate((data) => ({ dismissedPrompts: [...new Set([...data.dismissedPrompts, prompt])] }));
  return { isDismissed, dismissPrompt };
}
