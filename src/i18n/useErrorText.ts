import type { ParseKeys } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

type GetErrorText = (code: string | null | undefined, params?: object) => string;

/**
 * Returns a function that translates a server error code. It looks for `errors.<code>`, then for
 * `<section>.errors.<code>` in every section, and falls back to a general sentence.
 */
export function useErrorText(): GetErrorText {
  const { t, i18n } = useTranslation();

  return useCallback(
    (code, params) => {
      const sections = Object.keys(i18n.getResourceBundle(i18n.language, 'translation'));
      const keys = [`errors.${code}`, ...sections.map((section) => `${section}.errors.${code}`)];
      const key = keys.find((candidate) => i18n.exists(candidate));
      return key ? t(key as ParseKeys, { replace: params }) : t('errors.unknown');
    },
    [t, i18n],
  );
}
