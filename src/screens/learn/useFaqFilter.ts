import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FaqCategory } from '@/api/content';
import { createFaqSearch } from '@/domain/faqSearch';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useContentItems } from '@/hooks/useContent';

import { createFaqRows, listCategories } from './rows';

interface Filter {
  query: string;
  category: FaqCategory | null;
}

/** A search and a category replace each other, so a category never hides a search result. */
export function useFaqFilter() {
  const { t } = useTranslation();
  const items = useContentItems('faq');
  const [filter, setFilter] = useState<Filter>({ query: '', category: null });
  // The field shows each keystroke at once; the rows follow in an interruptible render.
  const { query, category } = useDeferredValue(filter);

  const categories = useMemo(() => listCategories(items), [items]);
  const searchFaq = useMemo(() => createFaqSearch(items), [items]);
  const results = useMemo(
    () => (query.trim() === '' ? null : searchFaq(query)),
    [query, searchFaq],
  );
  const resultLabel = t('learn.faq.resultCount', { count: results?.length ?? 0 });
  useAnnouncement(results ? resultLabel : undefined);

  const rows = useMemo(() => {
    if (results) {
      return createFaqRows(resultLabel, results);
    }
    return (category === null ? categories : [category]).flatMap((name) =>
      createFaqRows(
        t(`learn.faq.categories.${name}`),
        items.filter((item) => item.category === name),
      ),
    );
  }, [categories, category, items, resultLabel, results, t]);

  const actions = useMemo(
    () => ({
      setQuery: (newQuery: string) => setFilter({ query: newQuery, category: null }),
      setCategory: (newCategory: FaqCategory | null) =>
        setFilter({ query: '', category: newCategory }),
    }),
    [],
  );
  return { ...filter, ...actions, categories, rows };
}
