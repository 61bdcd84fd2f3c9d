import type { ReactElement } from 'react';

import { getErrorCode } from '../../../api/errors';
import { Notice } from '../../../components/common/Notice';
import { RequestError } from '../../auth';

interface ReauthenticationErrorProps {
  error: unknown;
  /** Replaces the text of `invalid_credentials`, which is written for the sign-in form. */
  refusalMessage: string;
}

export function ReauthenticationError({
  error,
  refusalMessage,
}: ReauthenticationErrorProps): ReactElement {
  const isRefused = getErrorCode(error) === 'invalid_credentials';
  return isRefused ? (
    <Notice tone="error" message={refusalMessage} />
  ) : (
    <RequestError error={error} />
  );
}
