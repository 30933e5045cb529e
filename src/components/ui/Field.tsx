import { mdiAlertCircleOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { CONTROL_HEIGHT, radii } from '@/theme/metrics';

import { Caption } from './Caption';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <Row role="alert" gap="xs" style={styles.topAligned}>
      <Icon path={mdiAlertCircleOutline} size={18} color="error" />
      <Text variant="bodySmall" color="error">
        {message}
      </Text>
    </Row>
  );
}

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

/** Puts a label above a control, and its hint, error and counter below. */
export function Field({
  label,
  hint,
  error,
  counter,
  children,
}: FieldProps & { counter?: ReactNode; children: ReactNode }) {
  const hasFooter = Boolean(error ?? hint ?? counter);
  return (
    <Column gap="xs">
      <Text variant="labelMedium" color="onSurfaceVariant">
        {label}
      </Text>
      {children}
      {hasFooter && (
        <Row gap="sm" style={styles.topAligned}>
          <Column fill>
            {error !== undefined && <FieldError message={error} />}
            {error === undefined && hint !== undefined && <Caption>{hint}</Caption>}
          </Column>
          {counter}
        </Row>
      )}
    </Column>
  );
}

export const fieldStyles = StyleSheet.create({
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    borderRadius: radii.control,
    borderWidth: 1,
  },
});

const styles = StyleSheet.create({
  topAligned: { alignItems: 'flex-start' },
});
