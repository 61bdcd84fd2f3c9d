import { useTranslation } from 'react-i18next';

import type { Option } from '../../../components/common/option';
import { WEIGHT_UNITS, type WeightUnit } from '../../../domain/types';

export function useUnitOptions(): Option<WeightUnit>[] {
  const { t } = useTranslation();
  return WEIGHT_UNITS.map((unit) => ({ value: unit, label: t(`settings.unitName.${unit}`) }));
}
