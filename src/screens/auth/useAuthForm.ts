import { type FormikValues, useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/errors';
import { type ErrorKeys, translateErrors } from '@/components/formErrors';
import { PASSWORD_MAX_LENGTH, PASSWORD_MIN_LENGTH } from '@/domain/credentials';
import type { auth } from '@/i18n/en/auth';

type AuthErrorKey = keyof typeof auth.errors;
type AuthErrorKeys<Values> = ErrorKeys<Values, AuthErrorKey>;

interface AuthFormOptions<Values> {
  initialValues: Values;
  validateValues: (values: Values) => AuthErrorKeys<NoInfer<Values>>;
  /** Can resolve with field errors, for a refusal that has a success status. */
  sendRequest: (values: Values) => Promise<AuthErrorKeys<NoInfer<Values>> | undefined>;
}

/** Returns the credential field that the server refused, or `null` if `error` names none. */
function findRefusedField({ code, fields }: ApiError): { name: string; key: AuthErrorKey } | null {
  if (code === 'invalid_credentials') {
    return { name: 'password', key: 'credentialsInvalid' };
  }
  if (code === 'email_taken') {
    return { name: 'email', key: 'emailTaken' };
  }
  if (fields.email) {
    return { name: 'email', key: 'emailInvalid' };
  }
  if (fields.password?.includes('password_too_common')) {
    return { name: 'password', key: 'passwordTooCommon' };
  }
  return null;
}

/** A form that sends one request. A failure that belongs to no field becomes `requestError`. */
export function useAuthForm<Values extends FormikValues>({
  initialValues,
  validateValues,
  sendRequest,
}: AuthFormOptions<Values>) {
  const { t } = useTranslation();
  const [requestError, setRequestError] = useState<unknown>(null);

  const translateKey = (key: AuthErrorKey) =>
    t(`auth.errors.${key}`, { minLength: PASSWORD_MIN_LENGTH, maxLength: PASSWORD_MAX_LENGTH });

  const form = useFormik<Values>({
    initialValues,
    // Validation on blur would clear the server's field errors.
    validateOnBlur: false,
    validate: (values) => translateErrors(validateValues(values), translateKey),
    onSubmit: async (values, { setErrors, setFieldError }) => {
      setRequestError(null);
      try {
        const errorKeys = await sendRequest(values);
        if (errorKeys) {
          setErrors(translateErrors(errorKeys, translateKey));
        }
      } catch (error) {
        const refusedField = error instanceof ApiError ? findRefusedField(error) : null;
        if (refusedField) {
          setFieldError(refusedField.name, translateKey(refusedField.key));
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
