import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import {
  type Reauthentication,
  useDeleteAccountMutation,
  useListOauthProvidersQuery,
} from '../../../api/api.generated';
import { Button } from '../../../components/common/Button';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { useConfirm } from '../../../components/common/overlays/ConfirmProvider';
import { useToast } from '../../../components/common/overlays/ToastProvider';
import { Screen } from '../../../components/common/Screen';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { StackHeader } from '../../../components/common/StackHeader';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppDispatch } from '../../../store/hooks';
import { eraseAccountData } from '../../../store/session/thunks';
import {
  PasswordField,
  ProviderButton,
  useCredentialRules,
  useOauthFlow,
  useRequestForm,
} from '../../auth';
import { ReauthenticationError } from '../components/ReauthenticationError';

export function DeleteAccountScreen({
  navigation,
  route,
}: ScreenProps<'DeleteAccount'>): ReactElement {
  const { hasPassword, linkedProviderNames } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const rules = useCredentialRules();
  const { data: providers = [] } = useListOauthProvidersQuery();
  const [deleteAccount] = useDeleteAccountMutation();

  async function confirmDeletion(reauthentication: Reauthentication): Promise<void> {
    const isConfirmed = await confirm({
      title: t('account.delete.confirmTitle'),
      message: t('account.delete.confirmMessage'),
      confirmLabel: t('account.delete.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteAccount({ reauthentication }).unwrap();
    await dispatch(eraseAccountData());
    showToast({ message: t('account.delete.done') });
  }

  const oauthFlow = useOauthFlow((oauth) => confirmDeletion({ oauth }));
  const form = useRequestForm({
    initialValues: { password: '' },
    validationSchema: object({ password: rules.password }),
    sendRequest: confirmDeletion,
  });

  return (
    <FormikProvider value={form}>
      <Screen
        header={<StackHeader title={t('account.delete.title')} />}
        footer={
          hasPassword && (
            <Button
              label={t('account.delete.title')}
              variant="danger"
              isLoading={form.isSubmitting}
              onPress={form.handleSubmit}
            />
          )
        }
      >
        <Notice tone="warning" message={t('account.delete.consequences')} />
        <ListCard>
          <ListRow
            icon="tray-arrow-up"
            title={t('settings.export')}
            subtitle={t('account.delete.exportHint')}
            onPress={() => navigation.navigate('Export')}
          />
        </ListCard>
        <SectionHeader title={t('account.delete.reauthenticate')} />
        {hasPassword && <PasswordField name="password" label={t('auth.password')} />}
        <ReauthenticationError error={form.status} refusalMessage={t('account.wrongPassword')} />
        {providers
          .filter(({ name }) => linkedProviderNames.includes(name))
          .map((provider) => (
            <ProviderButton
              key={provider.name}
              provider={provider}
              isLoading={provider.name === oauthFlow.pendingProviderName}
              onPress={() => oauthFlow.startFlow(provider.name)}
            />
          ))}
        <ReauthenticationError
          error={oauthFlow.error}
          refusalMessage={t('account.wrongIdentity')}
        />
      </Screen>
    </FormikProvider>
  );
}
