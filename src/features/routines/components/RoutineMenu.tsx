import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components/common/overlays/ActionSheet';
import { useConfirm } from '../../../components/common/overlays/ConfirmProvider';
import { useMoveActions } from '../../../components/common/overlays/useMoveActions';
import { LIMITS } from '../../../domain/limits.generated';
import type { Routine } from '../../../domain/types';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { addRoutines, moveRoutine } from '../../../store/routines/thunks';
import { selectRoutines } from '../../../store/rows/selectors';
import { deleteRow } from '../../../store/rows/thunks';

interface RoutineMenuProps {
  routine: Routine;
  onClose: () => void;
}

export function RoutineMenu({ routine, onClose }: RoutineMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const routines = useAppSelector(selectRoutines);
  const index = routines.indexOf(routine);
  const moveActions = useMoveActions(
    index,
    routines.length,
    (toIndex) => void dispatch(moveRoutine(index, toIndex)),
  );

  function duplicateRoutine(): void {
    const copyName = t('routines.copyName', { name: routine.name });
    const name = copyName.length <= LIMITS.name.max ? copyName : routine.name;
    void dispatch(addRoutines([{ name, exercises: routine.exercises }]));
  }

  async function deleteRoutine(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('routines.deleteTitle', { name: routine.name }),
      message: t('routines.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(deleteRow('routine', routine.id));
  }

  return (
    <ActionSheet
      isVisible
      onClose={onClose}
      title={routine.name}
      actions={[
        {
          label: t('common.edit'),
          icon: 'pencil-outline',
          onPress: () => navigation.navigate('RoutineEditor', { routineId: routine.id }),
        },
        { label: t('routines.duplicate'), icon: 'content-copy', onPress: duplicateRoutine },
        ...moveActions,
        {
          label: t('common.delete'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: deleteRoutine,
        },
      ]}
    />
  );
}
