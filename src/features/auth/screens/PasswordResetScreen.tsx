import type { ReactElement } from 'react';

import type { ScreenProps } from '../../../navigation/routes';
import { PasswordResetFlow } from '../components/PasswordResetFlow';

export function PasswordResetScreen({ route }: ScreenProps<'PasswordReset'>): ReactElement {
  return <PasswordResetFlow initialEmail={route.params.email} isEmailEditable />;
}
