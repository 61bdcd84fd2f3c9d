import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components/common/overlays/ConfirmProvider';
import { useToast } from '../../../components/common/overlays/ToastProvider';
import { useAppDispatch } from '../../../store/hooks';
import { undoImport } from '../../../store/import/thunks';

/** Returns a function that asks first, and resolves to whether the import was undone. */
export function useUndoImport(): (importId: string, workoutCount: number) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const dispatch = useAppDispatch();

  return async (importId, workoutCount) => {
    const isConfirmed = await confirm({
      title: t('import.undo.title'),
      message: t('import.undo.message', { count: workoutCount }),
      confirmLabel: t('import.undo.action'),
      icon: 'undo',
      isDestructive: true,
    });
    const isUndone = isConfirmed && (await dispatch(undoImport(importId)));
    if (isUndone) showToast({ message: t('import.undo.done') });
    return isUndone;
  };
}
