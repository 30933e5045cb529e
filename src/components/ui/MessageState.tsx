import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/metrics';
import type { Tone } from '@/theme/tones';

import { type Action, Button } from './Button';
import { IconTile } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

interface MessageStateProps {
  icon: string;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action & { isBusy?: boolean };
}

/** An empty, offline or error state. */
export function MessageState({ icon, tone, title, message, action }: MessageStateProps) {
  return (
    <Column gap="sm" style={styles.container}>
      <IconTile path={icon} tone={tone} size={56} isRound />
      <Text role="heading" variant="titleMedium" align="center" style={styles.spaced}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="onSurfaceVariant" align="center">
          {message}
        </Text>
      )}
      {action && <Button style={[styles.spaced, styles.action]} {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    alignItems: 'center',
    width: '100%',
    maxWidth: 280,
    paddingVertical: spacing.xl,
  },
  action: { minWidth: 160 },
  spaced: { marginTop: spacing.sm },
});
