import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionCards } from '../../../components/common/OptionCards';
import type { AmbiguousDatesProblem } from '../../../domain/import/ImportError';
import type { DateOrder } from '../../../domain/import/types';
import { useFormatters } from '../../../i18n/useFormatters';
import { QuestionStep } from './QuestionStep';

interface DateOrderStepProps {
  problem: AmbiguousDatesProblem;
  onAnswer: (order: DateOrder) => void;
  onBack: () => void;
}

export function DateOrderStep({ problem, onAnswer, onBack }: DateOrderStepProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [order, setOrder] = useState<DateOrder | null>(null);
  const heading = t('import.dates.heading', { value: problem.value });
  const options = problem.readings.map((reading) => ({
    value: reading.order,
    label: formatDate(reading.date, 'full'),
    icon: 'calendar-blank-outline' as const,
  }));

  return (
    <QuestionStep
      heading={heading}
      message={t('import.dates.message')}
      onContinue={order && (() => onAnswer(order))}
      onBack={onBack}
    >
      <OptionCards label={heading} options={options} value={order} onChange={setOrder} />
    </QuestionStep>
  );
}
