import { type FormikProps, useFormik } from 'formik';
import { object, string } from 'yup';

import { useUnsavedGuard } from '../../../components/common/forms/useUnsavedGuard';
import { isFutureDate } from '../../../domain/dates';
import { LIMITS } from '../../../domain/limits.generated';
import { parseInteger } from '../../../domain/numberInput';
import type { LocalDate, Meal } from '../../../domain/types';
import { useErrorText } from '../../../i18n/useErrorText';
import { useFieldRules } from '../../../i18n/useFieldRules';
import { useFormatters } from '../../../i18n/useFormatters';
import { selectToday } from '../../../store/clock/clockSlice';
import { createMeal } from '../../../store/food/thunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { saveRow } from '../../../store/rows/thunks';

interface MealFormValues {
  name: string;
  kcal: string;
  proteinG: string;
  date: LocalDate;
}

interface MealForm {
  form: FormikProps<MealFormValues>;
  /** Goes back without asking about unsaved changes. */
  leaveScreen: () => void;
}

/** Edits `meal`, or creates one on `initialDate` (today by default). Empty protein is 0 g. */
export function useMealForm(meal: Meal | undefined, initialDate: LocalDate | undefined): MealForm {
  const dispatch = useAppDispatch();
  const { formatInput } = useFormatters();
  const rules = useFieldRules();
  const getErrorText = useErrorText();
  const today = useAppSelector(selectToday);

  const form = useFormik<MealFormValues>({
    initialValues: {
      name: meal?.name ?? '',
      kcal: formatInput(meal?.kcal ?? null),
      proteinG: formatInput(meal?.proteinG ?? null),
      date: meal?.date ?? initialDate ?? today,
    },
    validationSchema: object({
      name: rules.text(LIMITS.name.max),
      kcal: rules.integer(LIMITS.kcal),
      proteinG: rules.integer(LIMITS.proteinG, { isOptional: true }),
      date: string().test(
        'isPast',
        getErrorText('future_date'),
        (date = today) => !isFutureDate(date, today),
      ),
    }),
    onSubmit: async ({ name, kcal, proteinG, date }) => {
      const fields = {
        date,
        name: name.trim(),
        kcal: parseInteger(kcal) ?? 0,
        proteinG: parseInteger(proteinG) ?? 0,
      };
      const isSaved = meal
        ? await dispatch(saveRow('meal', { ...meal, ...fields }))
        : (await dispatch(createMeal(fields))) !== null;
      if (isSaved) leaveScreen();
    },
  });
  const leaveScreen = useUnsavedGuard(form.dirty);
  return { form, leaveScreen };
}
