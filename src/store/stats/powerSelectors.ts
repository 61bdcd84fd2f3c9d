import { createSelector } from '@reduxjs/toolkit';

import { collectLiftSeries } from '../../domain/stats/lifts';
import { listGroupPower, listLiftPower } from '../../domain/stats/power';
import { selectExercisesById } from '../exercises/selectors';
import { selectWorkouts } from '../rows/selectors';

const selectLiftSeries = createSelector([selectWorkouts, selectExercisesById], collectLiftSeries);

export const selectLiftPower = createSelector([selectLiftSeries], listLiftPower);

export const selectGroupPower = createSelector([selectLiftSeries], listGroupPower);
