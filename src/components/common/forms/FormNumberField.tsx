import type { ReactElement } from 'react';

import { FormTextField, type FormTextFieldProps } from './FormTextField';

const MAX_TEXT_LENGTH = 10;

/** Its Formik value is the typed text: validate with useFieldRules, and parse on submit. */
export function FormNumberField({
  isInteger = false,
  ...fieldProps
}: FormTextFieldProps & { isInteger?: boolean }): ReactElement {
  return (
    <FormTextField
      inputMode={isInteger ? 'numeric' : 'decimal'}
      maxLength={MAX_TEXT_LENGTH}
      selectTextOnFocus
      {...fieldProps}
    />
  );
}
