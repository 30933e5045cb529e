import { mdiAlertCircleOutline, mdiCheck, mdiClockOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { SignInRequiredBanner } from '@/components/ErrorBanner';
import { Button } from '@/components/ui/Button';
import { MessageState } from '@/components/ui/MessageState';
import { Screen } from '@/components/ui/Screen';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsSignInRequired } from '@/hooks/useServices';
import { useFeedbackSubmission } from '@/hooks/useUploads';
import type { ScreenProps } from '@/navigation/routes';

import { FeedbackForm } from './components/FeedbackForm';

const OUTCOME_ICONS = { sent: mdiCheck, waiting: mdiClockOutline, failed: mdiAlertCircleOutline };

export function FeedbackScreen({ navigation }: ScreenProps<'Feedback'>) {
  const { t } = useTranslation();
  const isSignInRequired = useIsSignInRequired();
  const { submission, queuedUpload } = useFeedbackSubmission();
  const queuedOutcome = queuedUpload?.hasFailed ? 'failed' : 'waiting';
  const outcome = queuedUpload ? queuedOutcome : 'sent';
  const message = t(`privacy.feedback.outcomes.${outcome}.message`);
  useAnnouncement(submission.isSuccess ? message : undefined);

  if (!submission.isSuccess) {
    return (
      <FeedbackForm
        isBusy={submission.isPending}
        error={submission.error}
        onSubmit={submission.mutate}
      />
    );
  }
  const doneAction = { label: t('common.actions.done'), onPress: () => navigation.goBack() };
  const reviewAction = {
    label: t('privacy.feedback.review'),
    onPress: () => navigation.replace('SharedData'),
  };
  return (
    <Screen
      title={t('privacy.feedback.title')}
      footer={<Button {...(outcome === 'failed' ? reviewAction : doneAction)} />}
    >
      {isSignInRequired && outcome === 'waiting' && <SignInRequiredBanner />}
      <MessageState
        icon={OUTCOME_ICONS[outcome]}
        tone={outcome === 'failed' ? 'error' : 'primary'}
        title={t(`privacy.feedback.outcomes.${outcome}.title`)}
        message={message}
      />
    </Screen>
  );
}
