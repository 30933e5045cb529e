import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Country } from '@/api/auth';
import { ApiError } from '@/api/errors';
import { translateErrors } from '@/components/formErrors';
import { PASSWORD_MAX_LENGTH, PASSWORD_MIN_LENGTH } from '@/domain/credentials';
import type { auth } from '@/i18n/en/auth';
import { UnrecognisedCodeError } from '@/services/registration';

/** The fields of all account forms. Each form shows and validates a subset. */
interface AuthFormValues {
  country: Country | null;
  code: string;
  email: string;
  password: string;
  acceptsTerms: boolean;
  acceptsMedicalNotice: boolean;
}

const EMPTY_VALUES: AuthFormValues = {
  country: null,
  code: '',
  email: '',
  password: '',
  acceptsTerms: false,
  acceptsMedicalNotice: false,
};

type FieldName = keyof AuthFormValues;
type AuthErrorKey = keyof typeof auth.errors;

function findRefusedField(error: unknown): { name: FieldName; errorKey: AuthErrorKey } | null {
  if (error instanceof UnrecognisedCodeError) {
    return { name: 'code', errorKey: 'codeNotRecognised' };
  }
  if (!(error instanceof ApiError)) {
    return null;
  }
  if (error.code === 'invalid_credentials') {
    return { name: 'password', errorKey: 'credentialsInvalid' };
  }
  if (error.code === 'email_taken') {
    return { name: 'email', errorKey: 'emailTaken' };
  }
  if (error.fields.email) {
    return { name: 'email', errorKey: 'emailInvalid' };
  }
  if (error.fields.password?.includes('password_too_common')) {
    return { name: 'password', errorKey: 'passwordTooCommon' };
  }
  return null;
}

interface AuthFormOptions {
  initialValues?: Partial<AuthFormValues>;
  validateValues: (values: AuthFormValues) => Partial<Record<FieldName, AuthErrorKey>>;
  sendRequest: (values: AuthFormValues) => Promise<void>;
}

/** A form that sends one request. A failure that belongs to no field becomes `requestError`. */
export function useAuthForm({ initialValues, validateValues, sendRequest }: AuthFormOptions) {
  const { t } = useTranslation();
  const [requestError, setRequestError] = useState<unknown>(null);
  const translateKey = (key: AuthErrorKey) =>
    t(`auth.errors.${key}`, { minLength: PASSWORD_MIN_LENGTH, maxLength: PASSWORD_MAX_LENGTH });

  const form = useFormik<AuthFormValues>({
    initialValues: { ...EMPTY_VALUES, ...initialValues },
    // Validation on blur would clear the server's field errors.
    validateOnBlur: false,
    validate: (values) => translateErrors(validateValues(values), translateKey),
    onSubmit: async (values, { setFieldError }) => {
      Keyboard.dismiss();
      setRequestError(null);
      try {
        await sendRequest(values);
      } catch (error) {
        const refusedField = findRefusedField(error);
        if (refusedField) {
          setFieldError(refusedField.name, translateKey(refusedField.errorKey));
        } else {
          setRequestError(error);
        }
      }
    },
  });

  function submitForm(): void {
    // The keyboard's return key stays enabled during a request.
    if (!form.isSubmitting) {
      form.handleSubmit();
    }
  }

  return { form, requestError, submitForm };
}
