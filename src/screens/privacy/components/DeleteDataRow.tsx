import { mdiTrashCanOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';

import { DeletionSheet } from './DeletionSheet';

export function DeleteDataRow() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={mdiTrashCanOutline}
        tone="error"
        title={t('privacy.deletion.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <DeletionSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
