import { mdiStar, mdiStarOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { type Rating, RATINGS } from '@/domain/feedback';
import { radii, spacing, TOUCH_TARGET_SIZE } from '@/theme/metrics';

const STAR_SIZE = 36;

interface RatingCardProps {
  value: Rating | null;
  error: string | undefined;
  onChange: (rating: Rating) => void;
}

export function RatingCard({ value, error, onChange }: RatingCardProps) {
  const { t } = useTranslation();
  const label = t('privacy.feedback.ratingLabel');
  return (
    <Card style={styles.card}>
      <Text variant="titleMedium" align="center">
        {label}
      </Text>
      <Row role="radiogroup" aria-label={label}>
        {RATINGS.map((rating) => {
          const isFilled = value !== null && rating <= value;
          return (
            <Touchable
              key={rating}
              role="radio"
              aria-label={t('privacy.feedback.rating', { count: rating })}
              aria-checked={rating === value}
              onPress={() => onChange(rating)}
              style={styles.star}
            >
              <Icon
                path={isFilled ? mdiStar : mdiStarOutline}
                size={STAR_SIZE}
                color={isFilled ? 'primary' : 'outline'}
              />
            </Touchable>
          );
        })}
      </Row>
      {error !== undefined && <FieldError message={error} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs },
  star: { padding: (TOUCH_TARGET_SIZE - STAR_SIZE) / 2, borderRadius: radii.round },
});
