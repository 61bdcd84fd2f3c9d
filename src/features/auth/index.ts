import { PasswordResetScreen } from './screens/PasswordResetScreen';
import { SignInScreen } from './screens/SignInScreen';
import { SignUpScreen } from './screens/SignUpScreen';

export { NewPasswordField, PasswordField } from './components/PasswordField';
export { PasswordResetFlow } from './components/PasswordResetFlow';
export { getProviderIcon, ProviderButton } from './components/ProviderButton';
export { RequestError } from './components/RequestError';
export { useCredentialRules } from './hooks/useCredentialRules';
export { useOauthFlow } from './hooks/useOauthFlow';
export { useRequestForm } from './hooks/useRequestForm';
export { useSessionEndToast } from './hooks/useSessionEndToast';

export const authScreens = {
  SignIn: { component: SignInScreen },
  SignUp: { component: SignUpScreen },
  PasswordReset: { component: PasswordResetScreen },
};
