import { colors } from '../../constants/theme';
import type { TrainingPlan } from '../../domain/types';

export const COLORS_BY_PLAN: Record<TrainingPlan, string> = {
  deload: colors.orange,
  normal: colors.blue,
  hard: colors.green,
};
