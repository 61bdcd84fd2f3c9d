import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../overlays/ConfirmProvider';

/** Returns a function that asks whether to discard unsaved input. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.unsaved.title'),
      message: t('common.unsaved.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.unsaved.keepEditing'),
      isDestructive: true,
    });
}

/**
 * Asks before the screen is left while `hasUnsavedChanges`. Returns a function that leaves without
 * asking, for after a save: it goes back, or calls `navigate` if that is given.
 */
export function useUnsavedGuard(hasUnsavedChanges: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return useCallback(
    (navigate = navigation.goBack) => {
      isLeavingAllowedRef.current = true;
      navigate();
    },
    [navigation],
  );
}
