import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionCards } from '../../../components/common/OptionCards';
import { findHeaviestSet } from '../../../domain/import/summarize';
import type { ParsedWorkout } from '../../../domain/import/types';
import { WEIGHT_UNITS, type WeightUnit } from '../../../domain/types';
import { useFormatters } from '../../../i18n/useFormatters';
import { QuestionStep } from './QuestionStep';

const UNIT_ICONS = { kg: 'weight-kilogram', lb: 'weight-pound' } as const;

interface UnitStepProps {
  workouts: ParsedWorkout[];
  onAnswer: (unit: WeightUnit) => void;
  onBack: () => void;
}

export function UnitStep({ workouts, onAnswer, onBack }: UnitStepProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatWithUnit } = useFormatters();
  const [unit, setUnit] = useState<WeightUnit | null>(null);
  const heaviest = useMemo(() => findHeaviestSet(workouts), [workouts]);

  const options = WEIGHT_UNITS.map((value) => ({
    value,
    label: t(`import.unit.${value}`),
    icon: UNIT_ICONS[value],
    description: t('import.unit.heaviest', {
      exercise: heaviest.exerciseName,
      weight: formatWithUnit(formatNumber(heaviest.writtenWeight), value),
    }),
  }));

  return (
    <QuestionStep
      heading={t('import.unit.heading')}
      message={t('import.unit.message')}
      onContinue={unit && (() => onAnswer(unit))}
      onBack={onBack}
    >
      <OptionCards
        label={t('import.unit.heading')}
        options={options}
        value={unit}
        onChange={setUnit}
      />
    </QuestionStep>
  );
}
