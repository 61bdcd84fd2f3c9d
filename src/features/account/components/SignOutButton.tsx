import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { useConfirm } from '../../../components/common/overlays/ConfirmProvider';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { signOut } from '../../../store/session/thunks';
import { selectPendingCount } from '../../../store/sync/selectors';

export function SignOutButton({ variant }: { variant: 'secondary' | 'ghost' }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const hasPendingChanges = useAppSelector((state) => selectPendingCount(state) > 0);
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      icon: 'logout',
      title: t('account.signOutTitle'),
      message: t(hasPendingChanges ? 'account.signOutPending' : 'account.signOutMessage'),
      confirmLabel: t('account.signOut'),
    });
    if (!isConfirmed) return;
    setIsSigningOut(true);
    await dispatch(signOut());
  }

  return (
    <Button
      label={t('account.signOut')}
      variant={variant}
      size="medium"
      isLoading={isSigningOut}
      onPress={confirmSignOut}
    />
  );
}
