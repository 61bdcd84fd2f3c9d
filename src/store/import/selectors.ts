import { createSelector } from '@reduxjs/toolkit';

import { listPastImports } from '../../domain/import/pastImports';
import { selectWorkouts } from '../rows/selectors';

export const selectPastImports = createSelector([selectWorkouts], listPastImports);
