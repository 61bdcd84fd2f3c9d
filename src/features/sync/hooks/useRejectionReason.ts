import { useTranslation } from 'react-i18next';

import { useErrorText } from '../../../i18n/useErrorText';
import type { Rejection } from '../../../store/queue/types';

/** Returns the sentence that tells why the server refused a row. */
export function useRejectionReason({ code, params }: Rejection): string {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  if (code === 'invalid_value' && 'min' in params && 'max' in params) {
    return t('sync.outOfRange', { min: params.min, max: params.max });
  }
  return getErrorText(code, params);
}
