import { mdiAlertCircleOutline, mdiClockOutline } from '@mdi/js';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ErrorBanner';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import type { DiscardableUpload, Upload } from '@/domain/upload';
import { useFormatTimestamp } from '@/hooks/useDeviceState';
import { useIsSignInRequired } from '@/hooks/useServices';
import { useUploadRetry } from '@/hooks/useUploads';

import { RowDetails } from './RowDetails';

function getUploadTitle(upload: Upload, t: TFunction): string {
  switch (upload.kind) {
    case 'feedback':
    case 'studyJoin':
      return t(`privacy.uploads.${upload.kind}`);
    case 'studySync':
      return t('privacy.uploads.studySync', { count: upload.dates.length });
    case 'withdrawal':
      return t('privacy.uploads.withdrawal', {
        consentName: t(`privacy.consents.names.${upload.consentKind}`),
      });
  }
}

interface UploadRowProps {
  upload: Upload;
  onDiscard: (upload: DiscardableUpload) => void;
}

export function UploadRow({ upload, onDiscard }: UploadRowProps) {
  const { t } = useTranslation();
  const formatTimestamp = useFormatTimestamp();
  const retry = useUploadRetry(upload);
  const waitingCaption = useIsSignInRequired()
    ? t('privacy.uploads.paused')
    : t('privacy.uploads.waiting', { date: formatTimestamp(upload.createdAt) });
  return (
    <>
      <ListRow
        icon={upload.hasFailed ? mdiAlertCircleOutline : mdiClockOutline}
        tone={upload.hasFailed ? 'error' : 'warning'}
        title={getUploadTitle(upload, t)}
        caption={upload.hasFailed ? t(`privacy.uploads.failed.${upload.kind}`) : waitingCaption}
      />
      <RowDetails text={upload.kind === 'feedback' ? upload.text : undefined}>
        <Button
          variant="text"
          label={t('common.actions.retry')}
          isBusy={retry.isPending}
          onPress={retry.mutate}
        />
        {upload.kind !== 'withdrawal' && (
          <Button
            variant="destructiveText"
            label={t('privacy.uploads.discard')}
            onPress={() => onDiscard(upload)}
          />
        )}
      </RowDetails>
      <ErrorBanner error={retry.error} />
    </>
  );
}
