import { useLayout } from '@/hooks/useLayout';

import { Caption } from './Caption';
import { IconTile } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface DetailRowProps {
  icon: string;
  title: string;
  caption: string;
}

/** Unlike `ListRow`, it has no padding and no action. */
export function DetailRow({ icon, title, caption }: DetailRowProps) {
  const { hasLargeText } = useLayout();
  return (
    <Row gap="md">
      {!hasLargeText && <IconTile path={icon} />}
      <Column fill>
        <Text variant="titleSmall">{title}</Text>
        <Caption>{caption}</Caption>
      </Column>
    </Row>
  );
}
