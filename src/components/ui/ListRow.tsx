import { mdiChevronRight } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { useLayout } from '@/hooks/useLayout';
import { spacing } from '@/theme/metrics';
import type { Tone } from '@/theme/tones';

import { Caption } from './Caption';
import { Icon, IconTile } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  caption?: string;
  icon?: string;
  tone?: Tone;
  /** Rendered below the caption. */
  children?: ReactNode;
}

function RowContent({ title, caption, icon, tone, children }: RowContentProps) {
  const { hasLargeText } = useLayout();
  return (
    <>
      {icon !== undefined && !hasLargeText && <IconTile path={icon} tone={tone} />}
      <Column fill>
        <Text variant="titleSmall" color={tone === 'error' ? 'error' : 'onSurface'}>
          {title}
        </Text>
        {caption !== undefined && <Caption>{caption}</Caption>}
        {children}
      </Column>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  /** Takes the position of the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron. It must not be interactive if the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ leading, trailing, onPress, ...content }: ListRowProps) {
  if (onPress === undefined) {
    return (
      <View style={styles.row}>
        {leading}
        <RowContent {...content} />
        {trailing}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {leading}
      <RowContent {...content} />
      {trailing ?? <Icon path={mdiChevronRight} color="textMuted" />}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the touch target; assistive technology sees the text and the switch. */
export function SwitchRow({ value, onChange, isDisabled, ...content }: SwitchRowProps) {
  return (
    <Touchable
      role="none"
      accessible={false}
      focusable={false}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowContent {...content} />
      <Switch
        aria-label={content.title}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 64,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
