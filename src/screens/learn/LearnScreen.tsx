import {
  type NavigationProp,
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';

import type { ContentResource, FaqCategory } from '@/api/content';
import { Page } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { useContentItems, useGemArchive } from '@/hooks/useContent';
import type { TabParamList } from '@/navigation/routes';

import { CategoryChips } from './components/CategoryChips';
import { EmptySection } from './components/EmptySection';
import { LearnHeader } from './components/LearnHeader';
import { LearnList } from './components/LearnList';
import { SearchField } from './components/SearchField';
import { createGemRows, createVideoRows, type LearnRow } from './rows';
import { useFaqFilter } from './useFaqFilter';

export function LearnScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<TabParamList, 'Learn'>>();
  const requestedSection = useRoute<RouteProp<TabParamList, 'Learn'>>().params?.section;
  const [section, setSection] = useState(requestedSection ?? 'faq');
  const listRef = useRef<FlatList<LearnRow>>(null);
  const searchOffsetRef = useRef(0);
  const faq = useFaqFilter();
  const videos = useContentItems('videos');
  const gemArchive = useGemArchive();

  useEffect(() => {
    if (requestedSection !== undefined) {
      setSection(requestedSection);
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
      // Clearing the parameter lets a later navigation request the same section again.
      navigation.setParams({ section: undefined });
    }
  }, [navigation, requestedSection]);

  function showCategory(category: FaqCategory | null): void {
    faq.setCategory(category);
    setSection('faq');
  }

  /** Leaves the space between the field and the keyboard to the results. */
  function scrollToSearchField(): void {
    listRef.current?.scrollToOffset({ offset: searchOffsetRef.current });
  }

  const rowsBySection: Record<ContentResource, LearnRow[]> = {
    faq: faq.rows,
    videos: createVideoRows(videos),
    gems: createGemRows(gemArchive, t),
  };

  return (
    <Page>
      <LearnList
        ref={listRef}
        rows={rowsBySection[section]}
        emptyState={<EmptySection section={section} onShowCategory={showCategory} />}
        header={
          <Column gap="md">
            <LearnHeader section={section} onSectionChange={setSection} />
            {section === 'faq' && faq.categories.length > 0 && (
              <Column
                gap="md"
                onLayout={({ nativeEvent }) => {
                  searchOffsetRef.current = nativeEvent.layout.y;
                }}
              >
                <SearchField
                  query={faq.query}
                  onChange={faq.setQuery}
                  onFocus={scrollToSearchField}
                />
                <CategoryChips
                  categories={faq.categories}
                  selectedCategory={faq.category}
                  onSelect={faq.setCategory}
                />
              </Column>
            )}
          </Column>
        }
      />
    </Page>
  );
}
