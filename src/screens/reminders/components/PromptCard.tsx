import { StyleSheet } from 'react-native';

import { ErrorBanner } from '@/components/ErrorBanner';
import { type Action, Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

interface PromptCardProps {
  icon: string;
  title: string;
  message: string;
  acceptAction: Action;
  dismissAction: Action;
  /** The failure of `acceptAction`. */
  error: unknown;
}

export function PromptCard({
  icon,
  title,
  message,
  acceptAction,
  dismissAction,
  error,
}: PromptCardProps) {
  return (
    <Card>
      <Row gap="md">
        <IconTile path={icon} />
        <Text role="heading" variant="titleMedium" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
      </Row>
      <Text color="onSurfaceVariant">{message}</Text>
      <ErrorBanner error={error} />
      <Row wrap gap="sm">
        <Button variant="tonal" style={styles.button} {...acceptAction} />
        <Button variant="text" style={styles.button} {...dismissAction} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
