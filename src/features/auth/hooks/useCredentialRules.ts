import { useTranslation } from 'react-i18next';
import { string, type StringSchema } from 'yup';

import { LIMITS } from '../../../domain/limits.generated';

type CredentialRules = Record<'email' | 'password' | 'newPassword', StringSchema<string>>;

/** Yup's own rule accepts a domain without a dot, which the server refuses. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export function useCredentialRules(): CredentialRules {
  const { t } = useTranslation();
  const { min, max } = LIMITS.password;
  const password = string()
    .required(t('common.validation.required'))
    .max(max, t('common.validation.tooLong', { max }));
  return {
    email: string()
      .trim()
      .required(t('common.validation.required'))
      .matches(EMAIL_PATTERN, t('auth.emailInvalid')),
    password,
    newPassword: password.min(min, t('auth.passwordRule', { min })),
  };
}
