import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Caption } from '@/components/ui/Caption';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { normalizeText } from '@/domain/text';
import type { TextVariant } from '@/theme/typography';

const BULLET = '•';

interface ArticleTextProps {
  text: string;
  variant?: TextVariant;
}

function ArticleLine({ text, variant }: ArticleTextProps) {
  if (!text.startsWith(BULLET)) {
    return (
      <Text variant={variant} android_hyphenationFrequency="normal">
        {text}
      </Text>
    );
  }
  return (
    <Row gap="sm" style={styles.listItem}>
      <Text aria-hidden variant={variant} color="primary">
        {BULLET}
      </Text>
      <Column fill>
        <Text variant={variant} android_hyphenationFrequency="normal">
          {text.slice(BULLET.length).trim()}
        </Text>
      </Column>
    </Row>
  );
}

/** Shows plain text in which an empty line starts a paragraph and a bullet starts a list item. */
export function ArticleText({ text, variant = 'bodyLarge' }: ArticleTextProps) {
  const paragraphs = normalizeText(text).split(/\n\s*\n/);
  return (
    <Column gap="md">
      {paragraphs.map((paragraph, paragraphIndex) => (
        <Column key={paragraphIndex} gap="xs">
          {paragraph.split('\n').map((line, lineIndex) => (
            <ArticleLine key={lineIndex} text={line.trim()} variant={variant} />
          ))}
        </Column>
      ))}
    </Column>
  );
}

export function SourceNote({ source }: { source: string }) {
  const { t } = useTranslation();
  return <Caption>{t('learn.source', { source })}</Caption>;
}

const styles = StyleSheet.create({
  listItem: { alignItems: 'flex-start' },
});
