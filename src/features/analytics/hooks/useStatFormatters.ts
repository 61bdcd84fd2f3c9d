import { useTranslation } from 'react-i18next';

import type { LocalDate, SetEntry, WeightUnit } from '../../../domain/types';
import { convertFromKg } from '../../../domain/units';
import { useFormatters } from '../../../i18n/useFormatters';
import { useSetText } from '../../../i18n/useSetText';
import { selectToday } from '../../../store/clock/clockSlice';
import { useAppSelector } from '../../../store/hooks';
import { selectUnits } from '../../../store/rows/selectors';

interface StatFormatters {
  unit: WeightUnit;
  unitLabel: string;
  /** `181.0`: `weightKg` in the user's unit, for a Figure. */
  formatFigure(weightKg: number): string;
  /** `181.0 kg`, for a chart value that is already in the user's unit. */
  formatChartWeight(weight: number): string;
  formatSet(set: SetEntry): string;
  formatDay(date: LocalDate): string;
}

/** Returns formatters that are bound to the user's unit and to today. */
export function useStatFormatters(): StatFormatters {
  const { t } = useTranslation();
  const { formatFixed, formatWithUnit, formatRelativeDay } = useFormatters();
  const unit = useAppSelector(selectUnits);
  const today = useAppSelector(selectToday);
  return {
    unit,
    unitLabel: t(`terms.unit.${unit}`),
    formatFigure: (weightKg) => formatFixed(convertFromKg(weightKg, unit)),
    formatChartWeight: (weight) => formatWithUnit(formatFixed(weight), unit),
    formatSet: useSetText(unit),
    formatDay: (date) => formatRelativeDay(date, today),
  };
}
