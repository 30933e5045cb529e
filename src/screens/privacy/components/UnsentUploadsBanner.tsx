import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useUploads } from '@/hooks/useUploads';

/** Warns before a sign-out, which suspends every queued upload, withdrawals included. */
export function UnsentUploadsBanner() {
  const { t } = useTranslation();
  const count = useUploads().length;
  return (
    count > 0 && <Banner tone="warning" message={t('privacy.uploads.signOutWarning', { count })} />
  );
}
