import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useSchedulerState } from '@/hooks/useNotificationScheduling';
import { useUserSession } from '@/hooks/useServices';

export function SchedulingFailureBanner() {
  const { t } = useTranslation();
  const { notificationScheduler } = useUserSession();
  const hasFailed = useSchedulerState((state) => state.hasFailed);
  if (!hasFailed) {
    return null;
  }
  return (
    <Banner
      tone="error"
      message={t('reminders.schedulingFailure')}
      action={{
        label: t('common.actions.retry'),
        onPress: () => void notificationScheduler.rescheduleAll(),
      }}
    />
  );
}
