import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

interface SummaryCardProps {
  title: string;
  description: string;
  children: ReactNode;
}

export function SummaryCard({ title, description, children }: SummaryCardProps) {
  return (
    <Card>
      <Column gap="lg">
        <Column gap="xs">
          <Text role="heading" variant="titleMedium">
            {title}
          </Text>
          <Text color="onSurfaceVariant">{description}</Text>
        </Column>
        <Column gap="md">{children}</Column>
      </Column>
    </Card>
  );
}
