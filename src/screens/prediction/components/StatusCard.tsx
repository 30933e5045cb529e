import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/theme/metrics';

interface StatusCardProps {
  illustration?: ReactNode;
  title: string;
  message: string;
  children?: ReactNode;
}

export function StatusCard({ illustration, title, message, children }: StatusCardProps) {
  return (
    <Card style={styles.card}>
      <Column gap="md" style={styles.summary}>
        {illustration}
        <Text role="heading" variant="titleLarge" align="center">
          {title}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.sheet },
  summary: { alignItems: 'center', paddingVertical: spacing.sm },
});
