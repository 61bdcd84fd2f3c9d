import { createSelector } from '@reduxjs/toolkit';

import { createDefaultTrainingSettings } from '../../domain/trainingSettings';
import type { PlateInventory } from '../../domain/types';
import { selectSavedTrainingSettings, selectUnits } from '../rows/selectors';
import { selectUserId } from '../session/selectors';
import type { RootState } from '../types';

export const selectTrainingSettings = createSelector(
  [selectSavedTrainingSettings, selectUserId],
  (savedSettings, userId) => savedSettings ?? createDefaultTrainingSettings(userId ?? ''),
);

/** The bar and plates in the user's unit. */
export function selectPlateInventory(state: RootState): PlateInventory {
  return selectTrainingSettings(state).plateInventories[selectUnits(state)];
}
