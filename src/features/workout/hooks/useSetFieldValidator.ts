import { ValidationError } from 'yup';

import type { SetField } from '../../../domain/draft/types';
import { LIMITS } from '../../../domain/limits.generated';
import { useFieldRules } from '../../../i18n/useFieldRules';
import { useAppSelector } from '../../../store/hooks';
import { selectUnits } from '../../../store/rows/selectors';

/** Returns a function that gives the error message for `text`, or undefined when it is valid. */
export function useSetFieldValidator(): (field: SetField, text: string) => string | undefined {
  const rules = useFieldRules();
  const unit = useAppSelector(selectUnits);

  return (field, text) => {
    const rule =
      field === 'weight' ? rules.weight(LIMITS.weightKg, unit) : rules.integer(LIMITS.reps);
    try {
      rule.validateSync(text);
      return undefined;
    } catch (error) {
      if (ValidationError.isError(error)) return error.message;
      throw error;
    }
  };
}
