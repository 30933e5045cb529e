import { mdiDiamondStone } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { Gem } from '@/api/content';
import { type Action, Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/metrics';

import { ArticleText, SourceNote } from './ArticleText';

interface GemCardProps {
  gem: Gem;
  isLatest: boolean;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export function GemCard({ gem, isLatest, action, style }: GemCardProps) {
  const { t } = useTranslation();
  return (
    <Card tone={isLatest ? 'warning' : undefined} style={[styles.card, style]}>
      <Row gap="sm" wrap>
        <Icon path={mdiDiamondStone} color="tertiary" />
        <Text variant="labelMedium" color="tertiary">
          {t('learn.gems.label', { dayNumber: gem.publish_day })}
        </Text>
        {action && <Button variant="text" style={styles.action} {...action} />}
      </Row>
      <Text role="heading" variant="titleMedium">
        {gem.title}
      </Text>
      <ArticleText text={gem.body} variant="bodyMedium" />
      <SourceNote source={gem.source} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  action: { marginVertical: -spacing.md, marginLeft: 'auto', marginRight: -spacing.md },
});
