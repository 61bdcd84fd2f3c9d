import { FormikProvider } from 'formik';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import { object } from 'yup';

import { useLogInMutation } from '../../../api/api.generated';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Screen } from '../../../components/common/Screen';
import { colors, spacing } from '../../../constants/theme';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppDispatch } from '../../../store/hooks';
import { openSession } from '../../../store/session/thunks';
import { BrandHeader } from '../components/BrandHeader';
import { EmailField } from '../components/EmailField';
import { PasswordField } from '../components/PasswordField';
import { RequestError } from '../components/RequestError';
import { SocialSignIn } from '../components/SocialSignIn';
import { TextLink } from '../components/TextLink';
import { TrendArtwork } from '../components/TrendArtwork';
import { useCredentialRules } from '../hooks/useCredentialRules';
import { useRequestForm } from '../hooks/useRequestForm';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const rules = useCredentialRules();
  const passwordRef = useRef<TextInput>(null);
  const [logIn] = useLogInMutation();
  const form = useRequestForm({
    initialValues: { email: '', password: '' },
    validationSchema: object({ email: rules.email, password: rules.password }),
    sendRequest: async ({ email, password }) => {
      const session = await logIn({ loginRequest: { email: email.trim(), password } }).unwrap();
      await dispatch(openSession(session));
    },
  });

  return (
    <FormikProvider value={form}>
      <Screen accentColor={colors.violet} header={<BrandHeader />} contentStyle={styles.content}>
        <TrendArtwork />
        <AppText variant="title" role="heading">
          {t('auth.headline')}
        </AppText>
        <EmailField enterKeyHint="next" onSubmitEditing={() => passwordRef.current?.focus()} />
        <PasswordField ref={passwordRef} name="password" label={t('auth.password')} />
        <RequestError error={form.status} />
        <Button
          label={t('auth.signIn')}
          isLoading={form.isSubmitting}
          onPress={form.handleSubmit}
          style={styles.submit}
        />
        <View style={styles.links}>
          <TextLink label={t('auth.createAccount')} onPress={() => navigation.navigate('SignUp')} />
          <TextLink
            label={t('auth.forgotPassword')}
            onPress={() => navigation.navigate('PasswordReset', { email: form.values.email })}
          />
        </View>
        <SocialSignIn />
      </Screen>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.md },
  submit: { marginTop: spacing.xs },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    marginVertical: -spacing.sm,
    columnGap: spacing.lg,
  },
});
