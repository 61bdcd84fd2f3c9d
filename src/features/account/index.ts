import { AccountScreen } from './screens/AccountScreen';
import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { PrivacyScreen } from './screens/PrivacyScreen';
import { SetPasswordScreen } from './screens/SetPasswordScreen';

export { SignOutButton } from './components/SignOutButton';

export const accountScreens = {
  Account: { component: AccountScreen },
  ChangePassword: { component: ChangePasswordScreen },
  SetPassword: { component: SetPasswordScreen },
  DeleteAccount: { component: DeleteAccountScreen },
  Privacy: { component: PrivacyScreen },
};
