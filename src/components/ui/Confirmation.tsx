import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/metrics';

import { Button } from './Button';
import { IconTile } from './Icon';
import { Sheet, SheetContent } from './Sheet';
import { Column } from './Stack';
import { Text } from './Text';

interface ConfirmationProps {
  icon: string;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** A question as one step of an open `Sheet`. */
export function Confirmation({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy,
  onConfirm,
  onCancel,
  children,
}: ConfirmationProps) {
  const { t } = useTranslation();
  return (
    <SheetContent
      footer={
        <>
          <Button
            variant={isDestructive ? 'destructive' : 'filled'}
            label={confirmLabel}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button
            variant="text"
            label={cancelLabel ?? t('common.actions.cancel')}
            onPress={onCancel}
          />
        </>
      }
    >
      <Column gap="md" style={styles.question}>
        <IconTile path={icon} size={72} tone={isDestructive ? 'error' : 'primary'} isRound />
        <Text role="heading" variant="headlineSmall" align="center">
          {title}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </SheetContent>
  );
}

export function ConfirmationSheet(props: ConfirmationProps) {
  return (
    <Sheet label={props.title} onClose={props.onCancel}>
      <Confirmation {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  question: { alignItems: 'center', paddingVertical: spacing.sm },
});
