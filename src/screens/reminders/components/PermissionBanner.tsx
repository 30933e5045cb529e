import { mdiBellOffOutline } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ErrorBanner';
import { Banner } from '@/components/ui/Banner';
import { useSchedulerState } from '@/hooks/useNotificationScheduling';
import { useDependencies, useUserSession } from '@/hooks/useServices';
import type { NotificationKind } from '@/platform/notifier';

function RequestBanner() {
  const { t } = useTranslation();
  const { notificationScheduler } = useUserSession();
  return (
    <Banner
      tone="warning"
      icon={mdiBellOffOutline}
      title={t('reminders.permission.undetermined.title')}
      message={t('reminders.permission.undetermined.message')}
      action={{
        label: t('reminders.permission.allow'),
        onPress: () => void notificationScheduler.requestPermission(),
      }}
    />
  );
}

/** Without `blockedKind`, the permission of the whole app is denied. */
function SettingsBanner({ blockedKind }: { blockedKind?: NotificationKind }) {
  const { t } = useTranslation();
  const { notifier } = useDependencies();
  const settingsMutation = useMutation({ mutationFn: () => notifier.openSettings(blockedKind) });
  const message = blockedKind
    ? t('reminders.permission.blockedMessage', { channel: t(`reminders.channels.${blockedKind}`) })
    : t('reminders.permission.denied.message');
  return (
    <>
      <Banner
        tone="warning"
        icon={mdiBellOffOutline}
        title={t('reminders.permission.denied.title')}
        message={message}
        action={{ label: t('reminders.openSettings'), onPress: settingsMutation.mutate }}
      />
      <ErrorBanner error={settingsMutation.error} />
    </>
  );
}

interface PermissionBannerProps {
  /** The kinds whose blocked channel is reported. */
  kinds: readonly NotificationKind[];
  /** Whether to offer the system dialog if the user has never answered it. */
  canRequest?: boolean;
}

export function PermissionBanner({ kinds, canRequest = true }: PermissionBannerProps) {
  const { permission, isRequestingPermission } = useSchedulerState((state) => state);
  if (permission === null || isRequestingPermission) {
    return null;
  }
  if (permission.status === 'undetermined') {
    return canRequest ? <RequestBanner /> : null;
  }
  if (permission.status === 'denied') {
    return <SettingsBanner />;
  }
  const blockedKind = kinds.find((kind) => permission.blockedKinds.includes(kind));
  return blockedKind ? <SettingsBanner blockedKind={blockedKind} /> : null;
}
