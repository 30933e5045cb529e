import { mdiBellRingOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/Toast';
import { BASELINE_DAY_COUNT, getDayNumber } from '@/domain/dayNumber';
import { isPlaced, isSupportedDevice } from '@/domain/profile';
import { useToday } from '@/hooks/useDeviceState';
import { useNotificationSettings } from '@/hooks/useNotificationSettings';
import { useOneTimePrompt } from '@/hooks/useOneTimePrompt';
import { useDateFormatter } from '@/hooks/useServices';
import { useProfile } from '@/hooks/useUserData';

import { PermissionBanner } from './PermissionBanner';
import { PromptCard } from './PromptCard';

export function DailyReminderOffer() {
  const { t } = useTranslation();
  const { formatTime } = useDateFormatter();
  const profile = useProfile();
  const today = useToday();
  const { isDismissed, dismissPrompt } = useOneTimePrompt('dailyReminder');
  const { settings, changeSettings, error, isSaved } = useNotificationSettings();

  if (settings.isDailyReminderEnabled) {
    // A missing permission is reported where the offer was accepted, until the next launch.
    return isSaved ? <PermissionBanner kinds={['diary']} /> : null;
  }
  if (isDismissed || !isPlaced(profile)) {
    return null;
  }
  const time = formatTime(settings.dailyReminderTime);
  const affectsPrediction =
    isSupportedDevice(profile.deviceType) &&
    getDayNumber(profile.placementDate, today) < BASELINE_DAY_COUNT;
  const enableDailyReminder = () =>
    changeSettings(
      { isDailyReminderEnabled: true },
      { onSuccess: () => showToast(t('reminders.dailyOffer.accepted', { time })) },
    );
  return (
    <PromptCard
      icon={mdiBellRingOutline}
      title={t('reminders.dailyOffer.title')}
      message={t(`reminders.dailyOffer.${affectsPrediction ? 'predictionMessage' : 'message'}`, {
        time,
      })}
      acceptAction={{ label: t('reminders.dailyOffer.accept'), onPress: enableDailyReminder }}
      dismissAction={{ label: t('reminders.dailyOffer.decline'), onPress: dismissPrompt }}
      error={error}
    />
  );
}
