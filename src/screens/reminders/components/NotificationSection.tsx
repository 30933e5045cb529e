import { mdiBellRingOutline, mdiDiamondStone, mdiEyeOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TimeField } from '@/components/DateTimeField';
import { ErrorBanner } from '@/components/ErrorBanner';
import { SwitchRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { isPlaced } from '@/domain/profile';
import { useNotificationSettings } from '@/hooks/useNotificationSettings';
import { useProfile } from '@/hooks/useUserData';
import type { NotificationKind } from '@/platform/notifier';
import { spacing } from '@/theme/metrics';

import { PermissionBanner } from './PermissionBanner';
import { SchedulingFailureBanner } from './SchedulingFailureBanner';

export function NotificationSection() {
  const { t } = useTranslation();
  const hasPlacement = isPlaced(useProfile());
  const { settings, changeSettings, error } = useNotificationSettings();
  const { areGemNotificationsEnabled, isDailyReminderEnabled, showsNotificationDetails } = settings;
  const enabledKinds: NotificationKind[] = [];
  if (areGemNotificationsEnabled) {
    enabledKinds.push('gem');
  }
  if (isDailyReminderEnabled) {
    enabledKinds.push('diary');
  }
  return (
    <>
      <RowGroup label={t('reminders.settings.label')}>
        <SwitchRow
          icon={mdiDiamondStone}
          title={t('reminders.settings.gems')}
          caption={t(`reminders.settings.${hasPlacement ? 'gemsCaption' : 'unplacedCaption'}`)}
          value={areGemNotificationsEnabled}
          onChange={(value) => changeSettings({ areGemNotificationsEnabled: value })}
        />
        <View>
          <SwitchRow
            icon={mdiBellRingOutline}
            title={t('reminders.settings.daily')}
            caption={t(`reminders.settings.${hasPlacement ? 'dailyCaption' : 'unplacedCaption'}`)}
            value={isDailyReminderEnabled}
            onChange={(value) => changeSettings({ isDailyReminderEnabled: value })}
          />
          {isDailyReminderEnabled && (
            <View style={styles.timeField}>
              <TimeField
                label={t('reminders.settings.dailyTime')}
                value={settings.dailyReminderTime}
                onChange={(dailyReminderTime) => changeSettings({ dailyReminderTime })}
              />
            </View>
          )}
        </View>
        <SwitchRow
          icon={mdiEyeOutline}
          title={t('reminders.settings.details')}
          caption={t(
            `reminders.settings.${showsNotificationDetails ? 'detailsOnCaption' : 'detailsOffCaption'}`,
          )}
          value={showsNotificationDetails}
          onChange={(value) => changeSettings({ showsNotificationDetails: value })}
        />
      </RowGroup>
      <ErrorBanner error={error} />
      {enabledKinds.length > 0 && <PermissionBanner kinds={enabledKinds} />}
      <SchedulingFailureBanner />
    </>
  );
}

const styles = StyleSheet.create({
  timeField: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
