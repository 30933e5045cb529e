import { mdiLockOpenVariantOutline, mdiShareVariantOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { showToast } from '@/components/ui/Toast';
import { listAllEntries } from '@/domain/diary';
import { useSaveExportFile, useShareExportFile } from '@/hooks/useBackup';
import { useReminders } from '@/hooks/useReminders';
import { useActivePrediction, useDiary, useProfile } from '@/hooks/useUserData';
import { EXPORT_FORMATS, type ExportFormat } from '@/services/backup/exportFile';

import { BackupContents, EntriesRow } from './components/BackupContents';
import { SummaryCard } from './components/SummaryCard';

export function ExportScreen() {
  const { t } = useTranslation();
  const [format, setFormat] = useState<ExportFormat>('backup');
  const profile = useProfile();
  const entries = listAllEntries(useDiary());
  const reminders = useReminders();
  const prediction = useActivePrediction();
  const saveMutation = useSaveExportFile();
  const shareMutation = useShareExportFile();
  const isEmpty = format === 'csv' && entries.length === 0;

  function saveFile(): void {
    shareMutation.reset();
    saveMutation.mutate(format, {
      onSuccess: (status) => {
        if (status === 'saved') {
          showToast(t(`backup.export.${format}.saved`));
        }
      },
    });
  }

  function shareFile(): void {
    saveMutation.reset();
    shareMutation.mutate(format);
  }

  return (
    <Screen
      title={t('backup.export.title')}
      footer={
        <>
          {(saveMutation.isError || shareMutation.isError) && (
            <Banner tone="error" message={t('backup.export.failed')} />
          )}
          <ButtonRow>
            <Button
              variant="tonal"
              icon={mdiShareVariantOutline}
              label={t('common.actions.share')}
              isBusy={shareMutation.isPending}
              isDisabled={isEmpty || saveMutation.isPending}
              onPress={shareFile}
            />
            <Button
              label={t('common.actions.save')}
              isBusy={saveMutation.isPending}
              isDisabled={isEmpty || shareMutation.isPending}
              onPress={saveFile}
            />
          </ButtonRow>
        </>
      }
    >
      <SegmentedControl
        segments={EXPORT_FORMATS.map((value) => ({
          value,
          label: t(`backup.export.${value}.label`),
        }))}
        value={format}
        onChange={setFormat}
      />
      <SummaryCard
        title={t(`backup.export.${format}.title`)}
        description={t(`backup.export.${format}.description`)}
      >
        {format === 'backup' ? (
          <BackupContents
            profile={profile}
            entries={entries}
            reminders={reminders}
            prediction={prediction}
          />
        ) : (
          <EntriesRow entries={entries} />
        )}
      </SummaryCard>
      <Banner
        tone="neutral"
        icon={mdiLockOpenVariantOutline}
        message={t('backup.export.privacy')}
      />
    </Screen>
  );
}
