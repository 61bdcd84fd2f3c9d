import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useChangePasswordMutation } from '../../../api/api.generated';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { useToast } from '../../../components/common/overlays/ToastProvider';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import type { ScreenProps } from '../../../navigation/routes';
import { NewPasswordField, PasswordField, useCredentialRules, useRequestForm } from '../../auth';
import { ReauthenticationError } from '../components/ReauthenticationError';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const rules = useCredentialRules();
  const [changePassword] = useChangePasswordMutation();
  const form = useRequestForm({
    initialValues: { currentPassword: '', newPassword: '' },
    validationSchema: object({ currentPassword: rules.password, newPassword: rules.newPassword }),
    sendRequest: async (passwordChange) => {
      await changePassword({ passwordChange }).unwrap();
      showToast({ message: t('auth.passwordSaved') });
      navigation.goBack();
    },
  });

  return (
    <FormikProvider value={form}>
      <Screen
        header={<StackHeader title={t('account.changePassword')} />}
        footer={
          <Button
            label={t('auth.savePassword')}
            isLoading={form.isSubmitting}
            onPress={form.handleSubmit}
          />
        }
      >
        <Notice message={t('account.changePasswordNote')} />
        <PasswordField name="currentPassword" label={t('account.currentPassword')} />
        <NewPasswordField name="newPassword" label={t('auth.newPassword')} />
        <ReauthenticationError error={form.status} refusalMessage={t('account.wrongPassword')} />
        <Button
          label={t('auth.forgotPassword')}
          variant="ghost"
          size="small"
          onPress={() => navigation.navigate('SetPassword')}
        />
      </Screen>
    </FormikProvider>
  );
}
