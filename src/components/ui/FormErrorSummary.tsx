import type { FormikProps } from 'formik';
import { useTranslation } from 'react-i18next';

import { FieldError } from './Field';

interface FormErrorSummaryProps {
  form: Pick<FormikProps<unknown>, 'isValid' | 'submitCount'>;
}

/** Explains a refused submit beside a pinned button, since the invalid field can be out of view. */
export function FormErrorSummary({ form }: FormErrorSummaryProps) {
  const { t } = useTranslation();
  if (form.submitCount === 0 || form.isValid) {
    return null;
  }
  return <FieldError message={t('common.errors.invalidFields')} />;
}
