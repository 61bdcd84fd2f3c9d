import { useField } from 'formik';
import type { ReactElement } from 'react';

import { ChoiceField, type ChoiceFieldProps } from './ChoiceField';

interface FormChoiceFieldProps<Value> extends Omit<
  ChoiceFieldProps<Value>,
  'value' | 'onChange' | 'error'
> {
  /** The key in the enclosing Formik form's values. */
  name: string;
}

export function FormChoiceField<Value extends string | number>({
  name,
  ...fieldProps
}: FormChoiceFieldProps<Value>): ReactElement {
  const [{ value }, { touched, error }, { setValue }] = useField<Value | null>(name);
  return (
    <ChoiceField
      {...fieldProps}
      value={value}
      error={touched ? error : undefined}
      onChange={(nextValue) => void setValue(nextValue)}
    />
  );
}
