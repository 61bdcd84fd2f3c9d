import { useTranslation } from 'react-i18next';

import type { SheetAction } from './ActionSheet';

/** Returns the menu actions that move the item at `index`, for those who cannot drag it. */
export function useMoveActions(
  index: number,
  itemCount: number,
  moveTo: (index: number) => void,
): SheetAction[] {
  const { t } = useTranslation();
  const actions: SheetAction[] = [];
  if (index > 0) {
    actions.push({
      label: t('workout.moveUp'),
      icon: 'arrow-up',
      onPress: () => moveTo(index - 1),
    });
  }
  if (index < itemCount - 1) {
    actions.push({
      label: t('workout.moveDown'),
      icon: 'arrow-down',
      onPress: () => moveTo(index + 1),
    });
  }
  return actions;
}
