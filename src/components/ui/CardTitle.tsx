import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/metrics';

import { type Action, Button } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

interface CardTitleProps {
  title: string;
  action?: Action | null;
}

/** The row always has the height of its action, so the card does not move when one appears. */
export function CardTitle({ title, action }: CardTitleProps) {
  return (
    <Row wrap style={styles.row}>
      <Text role="heading" variant="titleMedium" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="text" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', margin: -spacing.md },
  title: { padding: spacing.md },
});
