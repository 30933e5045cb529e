import {
  mdiBackupRestore,
  mdiCellphoneLock,
  mdiFileDocumentOutline,
  mdiTrayArrowUp,
} from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Column } from '@/components/ui/Stack';
import { useFormatTimestamp } from '@/hooks/useDeviceState';
import { useUserData } from '@/hooks/useUserData';
import { SharedDataRow } from '@/screens/privacy/components/SharedDataRow';

export function DataSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatTimestamp = useFormatTimestamp();
  const lastExportedAt = useUserData((data) => data.lastExportedAt);
  return (
    <Column gap="sm">
      <RowGroup label={t('backup.section.title')}>
        <ListRow
          icon={mdiFileDocumentOutline}
          title={t('backup.section.report')}
          caption={t('backup.section.reportCaption')}
          onPress={() => navigation.navigate('Report')}
        />
        <ListRow
          icon={mdiTrayArrowUp}
          title={t('backup.export.title')}
          caption={
            lastExportedAt === null
              ? t('backup.section.neverExported')
              : t('backup.section.lastExported', { date: formatTimestamp(lastExportedAt) })
          }
          onPress={() => navigation.navigate('Export')}
        />
        <ListRow
          icon={mdiBackupRestore}
          title={t('backup.restore.title')}
          caption={t('backup.section.restoreCaption')}
          onPress={() => navigation.navigate('Restore')}
        />
        <SharedDataRow />
      </RowGroup>
      <Banner tone="neutral" icon={mdiCellphoneLock} message={t('backup.section.localOnly')} />
    </Column>
  );
}
