import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { FaqCategory } from '@/api/content';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import { spacing } from '@/theme/metrics';

interface CategoryChipsProps {
  categories: FaqCategory[];
  /** `null` selects all categories. */
  selectedCategory: FaqCategory | null;
  onSelect: (category: FaqCategory | null) => void;
}

export const CategoryChips = memo(
  ({ categories, selectedCategory, onSelect }: CategoryChipsProps) => {
    const { t } = useTranslation();
    return (
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
      >
        <Row
          role="radiogroup"
          aria-label={t('learn.faq.categoryFilter')}
          gap="sm"
          style={styles.chips}
        >
          {[null, ...categories].map((category) => (
            <Chip
              key={category ?? 'all'}
              label={t(category ? `learn.faq.categories.${category}` : 'learn.faq.allCategories')}
              isSelected={category === selectedCategory}
              onPress={() => onSelect(category)}
            />
          ))}
        </Row>
      </ScrollView>
    );
  },
);

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg },
  chips: { paddingHorizontal: spacing.lg },
});
