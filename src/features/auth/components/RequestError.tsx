import type { ReactElement } from 'react';

import { getErrorCode, getErrorParams } from '../../../api/errors';
import { Notice } from '../../../components/common/Notice';
import { useErrorText } from '../../../i18n/useErrorText';

/** Shows why a request failed, or nothing while `error` is undefined. */
export function RequestError({ error }: { error: unknown }): ReactElement | null {
  const getErrorText = useErrorText();
  if (error === undefined) return null;
  return <Notice tone="error" message={getErrorText(getErrorCode(error), getErrorParams(error))} />;
}
