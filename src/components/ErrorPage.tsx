import { mdiAlertCircleOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme/metrics';

import { MessageState } from './ui/MessageState';
import { Page } from './ui/Screen';

interface ErrorPageProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorPage({ title, message, onRetry }: ErrorPageProps) {
  const { t } = useTranslation();
  return (
    <Page>
      <ScrollView contentContainerStyle={styles.content}>
        <MessageState
          icon={mdiAlertCircleOutline}
          tone="error"
          title={title}
          message={message}
          action={{ label: t('common.actions.retry'), onPress: onRetry }}
        />
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});
