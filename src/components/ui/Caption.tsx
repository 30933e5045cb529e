import type { ComponentProps } from 'react';

import { Text } from './Text';

export function Caption(props: Omit<ComponentProps<typeof Text>, 'variant' | 'color'>) {
  return <Text variant="bodySmall" color="textMuted" {...props} />;
}
