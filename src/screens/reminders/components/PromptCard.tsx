import { ErrorBanner } from '@/components/ErrorBanner';
import { type Action, Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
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
      <ButtonRow>
        <Button variant="text" {...dismissAction} />
        <Button variant="tonal" {...acceptAction} />
      </ButtonRow>
    </Card>
  );
}
