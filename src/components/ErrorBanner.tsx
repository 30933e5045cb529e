import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { hasStatus, isTransientError, SignInRequiredError, UnreachableError } from '@/api/errors';
import { StorageReadError } from '@/storage/userStorage';
import { StorageWriteError } from '@/store/userDataStore';

import { Banner } from './ui/Banner';

function getErrorKind(error: unknown) {
  if (error instanceof StorageWriteError) {
    return 'storageWrite';
  }
  if (error instanceof UnreachableError) {
    return 'unreachable';
  }
  if (hasStatus(error, 429)) {
    return 'rateLimited';
  }
  return isTransientError(error) ? 'server' : 'unexpected';
}

export function SignInRequiredBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      tone="warning"
      message={t('common.errors.signInRequired')}
      action={{ label: t('common.actions.signIn'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}

interface ErrorBannerProps {
  /** Nothing is rendered while this is `null` or `undefined`. */
  error: unknown;
  onRetry?: () => void;
}

/** Explains a failed storage write or request. */
export function ErrorBanner({ error, onRetry }: ErrorBannerProps) {
  const { t } = useTranslation();
  if (error === null || error === undefined) {
    return null;
  }
  if (error instanceof SignInRequiredError) {
    return <SignInRequiredBanner />;
  }
  if (error instanceof StorageReadError) {
    const messageKey = error.isAppOutdated ? 'outdatedMessage' : 'message';
    return (
      <Banner
        tone="error"
        title={t('common.unreadableStorage.title')}
        message={t(`common.unreadableStorage.${messageKey}`)}
      />
    );
  }
  return (
    <Banner
      tone="error"
      message={t(`common.errors.${getErrorKind(error)}`)}
      action={onRetry && { label: t('common.actions.retry'), onPress: onRetry }}
    />
  );
}
