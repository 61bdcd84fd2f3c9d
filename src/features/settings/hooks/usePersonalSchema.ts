import { useTranslation } from 'react-i18next';
import { type AnyObjectSchema, object, string } from 'yup';

import { getBirthYearRange } from '../../../domain/age';
import { LIMITS } from '../../../domain/limits.generated';
import { parseInteger } from '../../../domain/numberInput';
import type { Profile, Sex } from '../../../domain/types';
import { useFieldRules } from '../../../i18n/useFieldRules';
import { selectToday } from '../../../store/clock/clockSlice';
import { useAppSelector } from '../../../store/hooks';

export interface PersonalValues {
  displayName: string;
  sex: Sex | null;
  birthYear: string;
}

export function usePersonalSchema(): AnyObjectSchema {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const today = useAppSelector(selectToday);
  return object({
    displayName: rules.text(LIMITS.displayName.max),
    sex: string().required(t('settings.sexRequired')),
    birthYear: rules.integer(getBirthYearRange(today)),
  });
}

/** Converts `values` that passed the schema. */
export function parsePersonalValues(
  values: PersonalValues,
): Pick<Profile, 'displayName' | 'sex' | 'birthYear'> {
  const birthYear = parseInteger(values.birthYear);
  if (values.sex === null || birthYear === null) {
    throw new Error('values.sex and values.birthYear must be validated before parsing');
  }
  return { displayName: values.displayName.trim(), sex: values.sex, birthYear };
}
