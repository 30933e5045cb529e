import { mdiCloudLockOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import type { Upload } from '@/domain/upload';
import { useUploads } from '@/hooks/useUploads';
import type { Tone } from '@/theme/tones';

function summarizeUploads(uploads: Upload[], t: TFunction): { caption: string; tone: Tone } {
  const failedCount = uploads.filter(({ hasFailed }) => hasFailed).length;
  if (failedCount > 0) {
    return { caption: t('privacy.shared.failedCaption', { count: failedCount }), tone: 'error' };
  }
  if (uploads.length > 0) {
    const caption = t('privacy.shared.waitingCaption', { count: uploads.length });
    return { caption, tone: 'warning' };
  }
  return { caption: t('privacy.shared.caption'), tone: 'primary' };
}

export function SharedDataRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const uploads = useUploads();
  return (
    <ListRow
      icon={mdiCloudLockOutline}
      title={t('privacy.shared.title')}
      onPress={() => navigation.navigate('SharedData')}
      {...summarizeUploads(uploads, t)}
    />
  );
}
