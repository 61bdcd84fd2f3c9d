import { useTranslation } from 'react-i18next';

import { getEnteredWeightKg } from '../domain/sets';
import type { SetEntry, WeightUnit } from '../domain/types';
import { useFormatters } from './useFormatters';

/** Returns a formatter for `100 kg × 5`, `20 kg assisted × 8` or, without a weight, `10 reps`. */
export function useSetText(unit: WeightUnit): (set: SetEntry) => string {
  const { t } = useTranslation();
  const { formatSetWeight } = useFormatters();
  return (set) => {
    if (getEnteredWeightKg(set) === 0) return t('common.repCount', { count: set.reps });
    const values = { weight: formatSetWeight(set, unit), reps: set.reps };
    return t(set.assistanceKg > 0 ? 'analytics.set.assisted' : 'analytics.set.loaded', values);
  };
}
