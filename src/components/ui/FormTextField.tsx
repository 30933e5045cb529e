import { useField } from 'formik';

import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps = { name: string } & Omit<
  TextFieldProps,
  'value' | 'error' | 'onChangeText' | 'onBlur'
>;

/** A `TextField` bound to the Formik field `name`. Its error appears after blur or submit. */
export function FormTextField({ name, ...props }: FormTextFieldProps) {
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField<string>(name);
  return (
    <TextField
      value={value}
      error={touched ? error : undefined}
      onChangeText={(text) => void setValue(text)}
      onBlur={() => void setTouched(true)}
      {...props}
    />
  );
}
