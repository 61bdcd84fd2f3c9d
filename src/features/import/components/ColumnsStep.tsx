import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../components/common/forms/SelectField';
import { Notice } from '../../../components/common/Notice';
import type { UnknownColumnsProblem } from '../../../domain/import/ImportError';
import { REQUIRED_FIELDS, type Columns } from '../../../domain/import/types';
import { QuestionStep } from './QuestionStep';

const NO_COLUMN = '';

interface ColumnsStepProps {
  problem: UnknownColumnsProblem;
  onAnswer: (columns: Columns) => void;
  onBack: () => void;
}

export function ColumnsStep({ problem, onAnswer, onBack }: ColumnsStepProps): ReactElement {
  const { t } = useTranslation();
  const [columns, setColumns] = useState(problem.columns);
  const options = [
    { value: NO_COLUMN, label: t('import.columns.choose') },
    ...problem.headers.map((label, index) => ({ value: String(index), label })),
  ];
  const chosenIndexes = REQUIRED_FIELDS.flatMap((field) => columns[field] ?? []);
  const hasDuplicate = new Set(chosenIndexes).size < chosenIndexes.length;
  const isComplete = chosenIndexes.length === REQUIRED_FIELDS.length && !hasDuplicate;

  return (
    <QuestionStep
      heading={t('import.columns.heading')}
      message={t('import.columns.message')}
      onContinue={isComplete ? () => onAnswer(columns) : null}
      onBack={onBack}
    >
      {REQUIRED_FIELDS.map((field) => {
        const index = columns[field];
        const example = index === undefined ? undefined : problem.examples[index];
        return (
          <SelectField
            key={field}
            label={field === 'date' ? t('common.date') : t(`import.columns.${field}`)}
            hint={example ? t('import.columns.example', { value: example }) : undefined}
            options={options}
            value={String(index ?? NO_COLUMN)}
            onChange={(value) =>
              setColumns({ ...columns, [field]: value === NO_COLUMN ? undefined : Number(value) })
            }
          />
        );
      })}
      {hasDuplicate && <Notice tone="error" message={t('import.columns.duplicate')} />}
    </QuestionStep>
  );
}
