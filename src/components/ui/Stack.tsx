import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme/metrics';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...props }: StackProps) {
  return <View style={[gap && { gap: spacing[gap] }, fill && styles.fill, style]} {...props} />;
}

/** Lays out children horizontally and centres them vertically. */
export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return <Column style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
