import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FormTextField,
  type FormTextFieldProps,
} from '../../../components/common/forms/FormTextField';

export function EmailField(props: Omit<FormTextFieldProps, 'name' | 'label'>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="email"
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
