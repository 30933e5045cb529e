import { mdiBackupRestore, mdiFileAlertOutline } from '@mdi/js';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { MessageState } from '@/components/ui/MessageState';
import { Screen } from '@/components/ui/Screen';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePickBackup } from '@/hooks/useBackup';
import { BackupError } from '@/services/backup/backupError';
import {
  MAX_FILE_MEGABYTES,
  MAX_MONTH_COUNT,
  MAX_REMINDER_COUNT,
} from '@/services/backup/backupFormat';

import { RestoreReview } from './components/RestoreReview';

function getErrorMessage(error: Error, t: TFunction): string {
  if (!(error instanceof BackupError)) {
    return t('backup.errors.unreadable');
  }
  return t(`backup.errors.${error.reason}`, {
    ...error.location,
    maxMegabytes: MAX_FILE_MEGABYTES,
    maxYearCount: MAX_MONTH_COUNT / 12,
    maxReminderCount: MAX_REMINDER_COUNT,
  });
}

/** Also opens during onboarding, so nothing in it requires a profile. */
export function RestoreScreen() {
  const { t } = useTranslation();
  const { mutate: pickBackup, data: preview, error, isPending } = usePickBackup();
  const errorMessage = error ? getErrorMessage(error, t) : undefined;
  useAnnouncement(errorMessage);

  if (preview) {
    return <RestoreReview preview={preview} onPickAnother={() => pickBackup()} />;
  }
  return (
    <Screen
      title={t('backup.restore.title')}
      footer={
        <Button
          label={t(error ? 'backup.restore.pickAnother' : 'backup.restore.pick')}
          isBusy={isPending}
          onPress={() => pickBackup()}
        />
      }
    >
      {error ? (
        <MessageState
          icon={mdiFileAlertOutline}
          tone="error"
          title={t('backup.errors.title')}
          message={errorMessage}
        />
      ) : (
        <MessageState
          icon={mdiBackupRestore}
          title={t('backup.restore.introduction.title')}
          message={t('backup.restore.introduction.message')}
        />
      )}
      <Banner
        tone="neutral"
        title={t('backup.restore.help.title')}
        message={t('backup.restore.help.message')}
      />
    </Screen>
  );
}
