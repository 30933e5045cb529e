import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { spacing } from '@/theme/metrics';

import { Card } from './Card';
import { Column } from './Stack';
import { Text } from './Text';

export function SectionLabel({ label }: { label: string }) {
  return (
    <Text role="heading" variant="labelMedium" color="textMuted" style={styles.label}>
      {label}
    </Text>
  );
}

interface RowGroupProps {
  label?: string;
  children: ReactNode;
}

/** One card of rows with dividers, under an optional section label. */
export function RowGroup({ label, children }: RowGroupProps) {
  return (
    <Column gap="sm">
      {label !== undefined && <SectionLabel label={label} />}
      <Card style={styles.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View>
            {index > 0 && <Divider bold style={styles.divider} />}
            {row}
          </View>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.md, marginHorizontal: spacing.xs },
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  divider: { marginHorizontal: spacing.lg },
});
