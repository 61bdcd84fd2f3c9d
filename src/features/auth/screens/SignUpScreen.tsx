import { FormikProvider } from 'formik';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { object } from 'yup';

import { useSignUpMutation } from '../../../api/api.generated';
import { Button } from '../../../components/common/Button';
import { PageIntro } from '../../../components/common/PageIntro';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import { colors } from '../../../constants/theme';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppDispatch } from '../../../store/hooks';
import { openSession } from '../../../store/session/thunks';
import { EmailField } from '../components/EmailField';
import { NewPasswordField } from '../components/PasswordField';
import { RequestError } from '../components/RequestError';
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
    <FormikProvider value={form}>
      <Screen accentColor={colors.violet} header={<StackHeader />}>
        <PageIntro title={t('auth.signUpTitle')} message={t('auth.signUpMessage')} />
        <EmailField enterKeyHint="next" onSubmitEditing={() => passwordRef.current?.focus()} />
        <NewPasswordField ref={passwordRef} name="password" label={t('auth.password')} />
        <RequestError error={form.status} />
        <Button
          label={t('auth.signUp')}
          isLoading={form.isSubmitting}
          onPress={form.handleSubmit}
        />
        <SocialSignIn />
        <TextLink label={t('auth.privacyLink')} onPress={() => navigation.navigate('Privacy')} />
      </Screen>
    </FormikProvider>
  );
}
