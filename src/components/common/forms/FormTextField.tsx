import { useField } from 'formik';
import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from './TextField';

export interface FormTextFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error'
> {
  /** The key in the enclosing Formik form's values. */
  name: string;
}

export function FormTextField({ name, ...fieldProps }: FormTextFieldProps): ReactElement {
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField<string>(name);
  return (
    <TextField
      {...fieldProps}
      value={value}
      error={touched ? error : undefined}
      onChangeText={(text) => void setValue(text)}
      // An empty field is reported on submit only, so that leaving it does not shift the layout.
      onBlur={() => value !== '' && void setTouched(true)}
    />
  );
}
