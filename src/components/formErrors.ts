import type { FormikErrors } from 'formik';

/** Translation keys by field name. The key of a valid field is absent or `undefined`. */
export type ErrorKeys<Values, Key extends string> = Partial<Record<keyof Values, Key>>;

/** Omits the valid fields, because Formik counts an `undefined` property as an error. */
export function translateErrors<Values, Key extends string>(
  errorKeys: ErrorKeys<Values, Key>,
  translateKey: (key: Key) => string,
): FormikErrors<Values> {
  const entries = Object.entries<Key | undefined>(errorKeys).flatMap(([name, key]) =>
    key === undefined ? [] : [[name, translateKey(key)]],
  );
  return Object.fromEntries(entries) as FormikErrors<Values>;
}
