import { mdiTrashCanOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ErrorBanner';
import { ConfirmationSheet } from '@/components/ui/Confirmation';
import { RowGroup } from '@/components/ui/RowGroup';
import type { DiscardableUpload } from '@/domain/upload';
import { useUploadDiscard, useUploads } from '@/hooks/useUploads';

import { UploadRow } from './UploadRow';

function DiscardSheet({ upload, onClose }: { upload: DiscardableUpload; onClose: () => void }) {
  const { t } = useTranslation();
  const discard = useUploadDiscard();
  return (
    <ConfirmationSheet
      icon={mdiTrashCanOutline}
      title={t('privacy.uploads.discardTitle')}
      message={t(`privacy.uploads.discardMessages.${upload.kind}`)}
      confirmLabel={t('privacy.uploads.confirmDiscard')}
      isDestructive
      isBusy={discard.isPending}
      onConfirm={() => discard.mutate(upload, { onSuccess: onClose })}
      onCancel={onClose}
    >
      <ErrorBanner error={discard.error} />
    </ConfirmationSheet>
  );
}

export function UploadList() {
  const { t } = useTranslation();
  const uploads = useUploads();
  const [selectedUpload, setSelectedUpload] = useState<DiscardableUpload | null>(null);
  return (
    <>
      {uploads.length > 0 && (
        <RowGroup label={t('privacy.uploads.label')}>
          {uploads.map((upload) => (
            <UploadRow key={upload.id} upload={upload} onDiscard={setSelectedUpload} />
          ))}
        </RowGroup>
      )}
      {selectedUpload && (
        <DiscardSheet upload={selectedUpload} onClose={() => setSelectedUpload(null)} />
      )}
    </>
  );
}
