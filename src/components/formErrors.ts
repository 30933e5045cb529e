/** Translation keys by field name. The key of a valid field is absent or `undefined`. */
type ErrorKeys<Key extends string> = Partial<Record<string, Key>>;

/** Omits the valid fields, because Formik counts an `undefined` property as an error. */
export function translateErrors<Key extends string>(
  errorKeys: ErrorKeys<Key>,
  translateKey: (key: Key) => string,
): Record<string, string> {
  const entries = Object.entries(errorKeys).flatMap(([name, key]) =>
    key === undefined ? [] : [[name, translateKey(key)] as const],
  );
  return Object.fromEntries(entries);
}
