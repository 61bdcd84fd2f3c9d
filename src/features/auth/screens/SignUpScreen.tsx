import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { object } from 'yup';

import { useSignUpMutation } from '../../../api/api.generated';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppDispatch } from '../../../store/hooks';
import { openSession } from '../../../store/session/thunks';
import { AuthFormScreen } from '../components/AuthFormScreen';
import { EmailField } from '../components/EmailField';
import { NewPasswordField } from '../components/PasswordField';
import { SocialSignIn } from '../components/SocialSignIn';
import { TextLink } from '../components/TextLink';
import { useCredentialRules } from '../hooks/useCredentialRules';
import { useRequestForm } from '../hooks/useRequestForm';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const rules = useCredentialRules();
  const passwordRef = useRef<TextInput>(null);
  const [signUp] = useSignUpMutation();
  const form = useRequestForm({
    initialValues: { email: '', password: '' },
    validationSchema: object({ email: rules.email, password: rules.newPassword }),
    sendRequest: async ({ email, password }) => {
      const session = await signUp({ signupRequest: { email: email.trim(), password } }).unwrap();
      await dispatch(openSession(session));
    },
  });

  return (
    <AuthFormScreen
      form={form}
      icon="account-plus-outline"
      title={t('auth.signUpTitle')}
      message={t('auth.signUpMessage')}
      submitLabel={t('auth.signUp')}
      alternatives={
        <>
          <SocialSignIn />
          <TextLink label={t('auth.privacyLink')} onPress={() => navigation.navigate('Privacy')} />
        </>
      }
    >
      <EmailField enterKeyHint="next" onSubmitEditing={() => passwordRef.current?.focus()} />
      <NewPasswordField ref={passwordRef} name="password" label={t('auth.password')} />
    </AuthFormScreen>
  );
}
