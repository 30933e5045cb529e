import {
  mdiAlertCircleOutline,
  mdiBookOpenPageVariantOutline,
  mdiCloudOffOutline,
  mdiDiamondStone,
  mdiMagnify,
} from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ContentResource, FaqCategory } from '@/api/content';
import { SignInRequiredBanner } from '@/components/ErrorBanner';
import { MessageState } from '@/components/ui/MessageState';
import { Skeleton } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { useContentQuery } from '@/hooks/useContent';
import { useIsSignInRequired } from '@/hooks/useServices';
import { useProfile } from '@/hooks/useUserData';
import { spacing } from '@/theme/metrics';

const SKELETON_HEIGHTS: Record<ContentResource, number[]> = {
  faq: [52, 44, 280],
  videos: [200, 200],
  gems: [160, 160],
};

/** Explains why `section` is not on the phone yet. */
function DownloadState({ section }: { section: ContentResource }) {
  const { t } = useTranslation();
  const { isPaused, isError, refetch } = useContentQuery(section);
  const isSignInRequired = useIsSignInRequired();
  if (isSignInRequired) {
    return (
      <Column style={styles.spaced}>
        <SignInRequiredBanner />
      </Column>
    );
  }
  if (isPaused) {
    return (
      <MessageState
        icon={mdiCloudOffOutline}
        tone="neutral"
        title={t('common.needsConnection')}
        message={t(`learn.offline.${section}`)}
      />
    );
  }
  if (isError) {
    return (
      <MessageState
        icon={mdiAlertCircleOutline}
        tone="error"
        title={t('learn.failed.title')}
        message={t('learn.failed.message')}
        action={{ label: t('common.actions.retry'), onPress: () => void refetch() }}
      />
    );
  }
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      gap="md"
      style={styles.spaced}
    >
      {SKELETON_HEIGHTS[section].map((height, index) => (
        <Skeleton key={index} height={height} />
      ))}
    </Column>
  );
}

interface EmptySectionProps {
  section: ContentResource;
  /** Opens the FAQ on `category`, or on all categories for `null`. */
  onShowCategory: (category: FaqCategory | null) => void;
}

/** Explains why `section` has no rows, and what to do next. */
export function EmptySection({ section, onShowCategory }: EmptySectionProps) {
  const { t } = useTranslation();
  const { placementDate } = useProfile();
  const { data } = useContentQuery(section);
  if (section === 'gems' && placementDate === null) {
    return (
      <MessageState
        icon={mdiDiamondStone}
        tone="warning"
        title={t('learn.gems.beforePlacement.title')}
        message={t('learn.gems.beforePlacement.message')}
        action={{
          label: t('learn.gems.beforePlacement.action'),
          onPress: () => onShowCategory('placement'),
        }}
      />
    );
  }
  if (data === undefined) {
    return <DownloadState section={section} />;
  }
  if (section === 'faq' && data.items.length > 0) {
    return (
      <MessageState
        icon={mdiMagnify}
        title={t('learn.faq.noResults')}
        message={t('learn.faq.noResultsMessage')}
        action={{ label: t('learn.faq.showAll'), onPress: () => onShowCategory(null) }}
      />
    );
  }
  return (
    <MessageState
      icon={mdiBookOpenPageVariantOutline}
      title={t(`learn.empty.${section}`)}
      message={t('learn.empty.message')}
    />
  );
}

const styles = StyleSheet.create({
  spaced: { marginTop: spacing.md },
});
