import { mdiBellSleepOutline } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { getDayDifference } from '@/domain/localDate';
import type { Occurrence } from '@/domain/reminder';
import { useToday } from '@/hooks/useDeviceState';
import { useOneTimePrompt } from '@/hooks/useOneTimePrompt';

import { PromptCard } from './PromptCard';

const ANDROID_12_API_LEVEL = 31;
/** Android documents only "a few months" without use, so this is a lower bound. */
const HIBERNATION_DELAY_DAYS = 60;

/** Explains app hibernation once a reminder is distant enough to be affected by it. */
export function HibernationNotice({ upcoming }: { upcoming: readonly Occurrence[] }) {
  const { t } = useTranslation();
  const today = useToday();
  const { isDismissed, dismissPrompt } = useOneTimePrompt('androidHibernation');
  const settingsMutation = useMutation({ mutationFn: () => Linking.openSettings() });
  const canHibernate = Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;
  const hasDistantOccurrence = upcoming.some(
    ({ reminder, date }) =>
      reminder.repeat !== 'none' || getDayDifference(today, date) > HIBERNATION_DELAY_DAYS,
  );
  if (!canHibernate || !hasDistantOccurrence || isDismissed) {
    return null;
  }
  return (
    <PromptCard
      icon={mdiBellSleepOutline}
      title={t('reminders.hibernation.title')}
      message={t('reminders.hibernation.message')}
      acceptAction={{ label: t('reminders.openSettings'), onPress: settingsMutation.mutate }}
      dismissAction={{ label: t('reminders.hibernation.dismiss'), onPress: dismissPrompt }}
      error={settingsMutation.error}
    />
  );
}
