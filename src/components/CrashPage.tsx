import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { ErrorPage } from './ErrorPage';

export function CrashPage({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <ErrorPage
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      onRetry={resetErrorBoundary}
    />
  );
}
