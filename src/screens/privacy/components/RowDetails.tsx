import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/metrics';

interface RowDetailsProps {
  text?: string;
  /** Text buttons. */
  children: ReactNode;
}

/** Continues the `ListRow` above it with a paragraph and actions. */
export function RowDetails({ text = '', children }: RowDetailsProps) {
  return (
    <Column style={styles.details}>
      {text !== '' && <Text color="onSurfaceVariant">{text}</Text>}
      <Row wrap style={styles.actions}>
        {children}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  // Aligns the labels of the buttons with the text.
  actions: { marginHorizontal: -spacing.md },
});
