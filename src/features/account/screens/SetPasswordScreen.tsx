import type { ReactElement } from 'react';

import { useAppSelector } from '../../../store/hooks';
import { selectEmail } from '../../../store/session/selectors';
import { PasswordResetFlow } from '../../auth';

/** For a signed-in user who has no password or has forgotten it. */
export function SetPasswordScreen(): ReactElement {
  const email = useAppSelector(selectEmail);
  return <PasswordResetFlow initialEmail={email ?? ''} isEmailEditable={false} />;
}
