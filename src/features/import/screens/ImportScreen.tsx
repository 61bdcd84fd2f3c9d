import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ColumnsStep } from '../components/ColumnsStep';
import { DateOrderStep } from '../components/DateOrderStep';
import { DoneStep } from '../components/DoneStep';
import { PreviewStep } from '../components/PreviewStep';
import { ProgressStep } from '../components/ProgressStep';
import { StartStep } from '../components/StartStep';
import { UnitStep } from '../components/UnitStep';
import { useImportFlow } from '../hooks/useImportFlow';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { step, pickFile, readFile, savePlan, restart } = useImportFlow();

  switch (step.name) {
    case 'start':
      return <StartStep failure={step.failure} onPickFile={pickFile} />;
    case 'reading':
    case 'saving':
      return <ProgressStep title={t(`import.${step.name}`)} fraction={step.fraction} />;
    case 'columns':
      return (
        <ColumnsStep
          problem={step.problem}
          onAnswer={(columns) => readFile(step.file, { columns })}
          onBack={restart}
        />
      );
    case 'dates':
      return (
        <DateOrderStep
          problem={step.problem}
          onAnswer={(dateOrder) => readFile(step.file, { dateOrder })}
          onBack={restart}
        />
      );
    case 'unit':
      return (
        <UnitStep
          workouts={step.parsed.workouts}
          onAnswer={(fallbackUnit) => readFile(step.file, { fallbackUnit })}
          onBack={restart}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          file={step.file}
          parsed={step.parsed}
          onChangeUnit={() => readFile(step.file, { fallbackUnit: undefined })}
          onPickFile={pickFile}
          onImport={savePlan}
          onBack={restart}
        />
      );
    case 'done':
      return <DoneStep plan={step.plan} onUndone={restart} />;
  }
}
