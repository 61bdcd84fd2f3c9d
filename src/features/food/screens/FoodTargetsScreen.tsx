import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Button } from '../../../components/common/Button';
import { FormNumberField } from '../../../components/common/forms/FormNumberField';
import { useUnsavedGuard } from '../../../components/common/forms/useUnsavedGuard';
import { Screen } from '../../../components/common/Screen';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { StackHeader } from '../../../components/common/StackHeader';
import { calculateFoodTargets, convertBaseKcalToGoal } from '../../../domain/food/targets';
import { LIMITS } from '../../../domain/limits.generated';
import { parseInteger } from '../../../domain/numberInput';
import type { FoodGoal } from '../../../domain/types';
import { useFieldRules } from '../../../i18n/useFieldRules';
import { useFormatters } from '../../../i18n/useFormatters';
import { selectFoodSettings } from '../../../store/food/selectors';
import { updateFoodSettings } from '../../../store/food/thunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectLatestBodyEntry } from '../../../store/stats/bodySelectors';
import { selectSex } from '../../../store/stats/dotsSelectors';
import { GoalCards } from '../components/GoalCards';
import { NeedsWeightCard } from '../components/NeedsWeightCard';
import { TargetsPreview } from '../components/TargetsPreview';

export function FoodTargetsScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatInput } = useFormatters();
  const rules = useFieldRules();
  const settings = useAppSelector(selectFoodSettings);
  const sex = useAppSelector(selectSex);
  const bodyEntry = useAppSelector(selectLatestBodyEntry);

  const form = useFormik({
    initialValues: { goal: settings.goal, baseKcal: formatInput(settings.baseKcal) },
    validationSchema: object({ baseKcal: rules.integer(LIMITS.baseKcal, { isOptional: true }) }),
    onSubmit: async (values) => {
      const changes = { goal: values.goal, baseKcal: parseInteger(values.baseKcal) };
      if (await dispatch(updateFoodSettings(changes))) leaveScreen();
    },
  });
  const leaveScreen = useUnsavedGuard(form.dirty);
  const { goal } = form.values;
  const baseKcal = form.errors.baseKcal ? null : parseInteger(form.values.baseKcal);
  const targets = bodyEntry && calculateFoodTargets(bodyEntry.weightKg, sex, { goal, baseKcal });

  function changeGoal(nextGoal: FoodGoal): void {
    if (nextGoal === goal) return;
    const nextBaseKcal = baseKcal && convertBaseKcalToGoal(baseKcal, sex, goal, nextGoal);
    void form.setValues({ goal: nextGoal, baseKcal: formatInput(nextBaseKcal) });
  }

  return (
    <FormikProvider value={form}>
      <Screen
        header={<StackHeader title={t('food.targets.title')} />}
        footer={
          <Button
            label={t('common.save')}
            onPress={form.submitForm}
            isLoading={form.isSubmitting}
          />
        }
      >
        {targets ? <TargetsPreview targets={targets} /> : <NeedsWeightCard />}
        <SectionHeader title={t('food.targets.goal')} />
        <GoalCards value={goal} onChange={changeGoal} />
        <FormNumberField
          name="baseKcal"
          label={t('food.targets.base')}
          hint={t('food.targets.baseHint')}
          placeholder={formatInput(targets?.restDayKcal ?? null)}
          unit={t('food.kcalUnit')}
          isInteger
        />
      </Screen>
    </FormikProvider>
  );
}
