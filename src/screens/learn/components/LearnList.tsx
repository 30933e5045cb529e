import { type ReactElement, type Ref, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItem, StyleSheet, useWindowDimensions } from 'react-native';

import { Caption } from '@/components/ui/Caption';
import { SectionLabel } from '@/components/ui/RowGroup';
import { pageStyles } from '@/components/ui/Screen';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { spacing } from '@/theme/metrics';

import type { LearnRow } from '../rows';
import { FaqRow } from './FaqRow';
import { GemCard } from './GemCard';
import { VideoCard } from './VideoCard';

/** Rendered area in viewport heights. A keystroke can replace every row in it. */
const WINDOW_SIZE = 3;

interface LearnListProps {
  rows: LearnRow[];
  header: ReactElement;
  emptyState: ReactElement;
  ref: Ref<FlatList<LearnRow>>;
}

export function LearnList({ rows, header, emptyState, ref }: LearnListProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  // A row unmounts outside the rendered area, so it cannot hold this state itself.
  const [expandedIds, setExpandedIds] = useState<number[]>([]);

  const toggleAnswer = useCallback((itemId: number) => {
    setExpandedIds((ids) =>
      ids.includes(itemId) ? ids.filter((id) => id !== itemId) : [...ids, itemId],
    );
  }, []);

  const renderRow = useCallback<ListRenderItem<LearnRow>>(
    ({ item: row }) => {
      switch (row.kind) {
        case 'label':
          return <SectionLabel label={row.label} />;
        case 'faq':
          return (
            <FaqRow
              item={row.item}
              isFirst={row.isFirst}
              isLast={row.isLast}
              isExpanded={expandedIds.includes(row.item.id)}
              onToggle={toggleAnswer}
            />
          );
        case 'video':
          return <VideoCard video={row.video} />;
        case 'gem':
          return <GemCard gem={row.gem} isLatest={row.isLatest} style={styles.gem} />;
      }
    },
    [expandedIds, toggleAnswer],
  );

  return (
    <FlatList
      ref={ref}
      data={rows}
      renderItem={renderRow}
      windowSize={WINDOW_SIZE}
      // On Android, clipping detaches the search field and closes the keyboard.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      // The minimum height keeps the search field in position while the results get shorter.
      contentContainerStyle={[
        pageStyles.content,
        styles.content,
        isKeyboardVisible && { minHeight: height },
      ]}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        rows.length === 0 ? null : (
          <Caption align="center" style={styles.disclaimer}>
            {t('common.disclaimer')}
          </Caption>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  gem: { marginTop: spacing.md },
  disclaimer: { marginTop: spacing.xl },
});
