import { type FormikErrors, FormikProvider, useFormik } from 'formik';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { DiscardGuard } from '@/components/DiscardGuard';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { CheckboxRow } from '@/components/ui/ChoiceRows';
import { FormErrorSummary } from '@/components/ui/FormErrorSummary';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { type Feedback, FEEDBACK_MAX_LENGTH, type Rating } from '@/domain/feedback';
import { countCodePoints, normalizeText } from '@/domain/text';

import { RatingCard } from './RatingCard';

interface FeedbackValues {
  rating: Rating | null;
  text: string;
  hasAgreed: boolean;
}

const INITIAL_VALUES: FeedbackValues = { rating: null, text: '', hasAgreed: false };

function validateValues({ rating, text, hasAgreed }: FeedbackValues, t: TFunction) {
  const errors: FormikErrors<FeedbackValues> = {};
  if (rating === null) {
    errors.rating = t('privacy.feedback.ratingRequired');
  }
  if (countCodePoints(normalizeText(text)) > FEEDBACK_MAX_LENGTH) {
    errors.text = t('common.errors.tooLong', { maxLength: FEEDBACK_MAX_LENGTH });
  }
  if (!hasAgreed) {
    errors.hasAgreed = t('privacy.feedback.consentRequired');
  }
  return errors;
}

interface FeedbackFormProps {
  isBusy: boolean;
  error: unknown;
  onSubmit: (feedback: Feedback) => void;
}

export function FeedbackForm({ isBusy, error, onSubmit }: FeedbackFormProps) {
  const { t } = useTranslation();
  const form = useFormik({
    initialValues: INITIAL_VALUES,
    validate: (values) => validateValues(values, t),
    onSubmit: ({ rating, text }) => {
      if (rating !== null) {
        onSubmit({ rating, text: normalizeText(text) });
      }
    },
  });
  const errors = form.submitCount > 0 ? form.errors : {};

  function submitForm(): void {
    // The keyboard would cover the error of the consent box.
    Keyboard.dismiss();
    form.handleSubmit();
  }

  return (
    <FormikProvider value={form}>
      <Screen
        title={t('privacy.feedback.title')}
        footer={
          <>
            <ErrorBanner error={error} />
            <FormErrorSummary form={form} />
            <Button label={t('privacy.feedback.send')} isBusy={isBusy} onPress={submitForm} />
          </>
        }
      >
        <RatingCard
          value={form.values.rating}
          error={errors.rating}
          onChange={(rating) => void form.setFieldValue('rating', rating)}
        />
        <FormTextField
          name="text"
          label={t('privacy.feedback.textLabel')}
          lengthLimit={FEEDBACK_MAX_LENGTH}
          multiline
        />
        <CheckboxRow
          label={t('privacy.feedback.consent')}
          value={form.values.hasAgreed}
          error={errors.hasAgreed}
          onChange={(hasAgreed) => void form.setFieldValue('hasAgreed', hasAgreed)}
        />
        <Caption>{t('privacy.feedback.notMedical')}</Caption>
      </Screen>
      <DiscardGuard hasChanges={normalizeText(form.values.text) !== ''} />
    </FormikProvider>
  );
}
