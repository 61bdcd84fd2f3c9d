import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { colors } from '../../../constants/theme';
import type { ImportPlan } from '../../../domain/import/planImport';
import type { ParsedFile } from '../../../domain/import/types';
import { joinDetails } from '../../../i18n/bidi';
import { useFormatters } from '../../../i18n/useFormatters';
import { FORMAT_NAMES } from '../formatNames';
import { useImportDraft } from '../hooks/useImportDraft';
import type { ImportFile } from '../hooks/useImportFlow';
import { ImportSummary } from './ImportSummary';
import { ReviewStep } from './ReviewStep';
import { SkippedRowsOverlay } from './SkippedRowsOverlay';
import { StepScreen } from './StepScreen';

interface PreviewStepProps {
  file: ImportFile;
  parsed: ParsedFile;
  onChangeUnit: () => void;
  onPickFile: () => void;
  onImport: (plan: ImportPlan) => void;
  onBack: () => void;
}

export function PreviewStep({
  file,
  parsed,
  onChangeUnit,
  onPickFile,
  onImport,
  onBack,
}: PreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { workouts, items, setChoice, createPlan } = useImportDraft(parsed);
  const [isReviewing, setIsReviewing] = useState(false);
  const [isShowingSkippedRows, setIsShowingSkippedRows] = useState(false);

  const importButton = (
    <Button
      label={t('import.preview.import', { count: workouts.length })}
      onPress={() => onImport(createPlan())}
    />
  );
  if (isReviewing) {
    return (
      <ReviewStep
        items={items}
        footer={importButton}
        onChoose={setChoice}
        onBack={() => setIsReviewing(false)}
      />
    );
  }

  const skippedRowsEntry = parsed.skippedRows.length > 0 && (
    <ListRow
      icon="alert-outline"
      iconColor={colors.orange}
      title={t('import.skipped.title')}
      value={formatNumber(parsed.skippedRows.length)}
      onPress={() => setIsShowingSkippedRows(true)}
    />
  );
  const skippedRowsOverlay = (
    <SkippedRowsOverlay
      rows={parsed.skippedRows}
      isVisible={isShowingSkippedRows}
      onClose={() => setIsShowingSkippedRows(false)}
    />
  );
  const duplicateCount = parsed.workouts.length - workouts.length;

  if (workouts.length === 0) {
    const cause = duplicateCount > 0 ? 'nothingNew' : 'noSets';
    return (
      <StepScreen
        onBack={onBack}
        footer={<Button label={t('import.preview.chooseAnother')} onPress={onPickFile} />}
      >
        <EmptyState
          icon={duplicateCount > 0 ? 'check-all' : 'file-search-outline'}
          title={t(`import.preview.${cause}`)}
          message={t(`import.preview.${cause}Message`)}
        />
        {skippedRowsEntry && <ListCard>{skippedRowsEntry}</ListCard>}
        {skippedRowsOverlay}
      </StepScreen>
    );
  }

  const matchedCount = items.filter(({ choice }) => choice.exerciseId !== null).length;
  const reviewButton = (
    <Button label={t('import.preview.review')} onPress={() => setIsReviewing(true)} />
  );
  const formatName =
    parsed.format === 'other' ? t('import.preview.otherFormat') : FORMAT_NAMES[parsed.format];
  const answeredUnit = file.answers.fallbackUnit;

  return (
    <StepScreen onBack={onBack} footer={matchedCount < items.length ? reviewButton : importButton}>
      <ImportSummary
        overline={joinDetails([formatName, file.name])}
        workouts={workouts}
        setCount={items.reduce((total, { setCount }) => total + setCount, 0)}
      />
      <ListCard>
        <ListRow
          icon="dumbbell"
          title={t('import.preview.exercises')}
          subtitle={t('import.preview.matchedCount', {
            matched: matchedCount,
            total: items.length,
          })}
          onPress={() => setIsReviewing(true)}
        />
        {answeredUnit && (
          <ListRow
            icon="weight"
            title={t('import.preview.unit')}
            value={t(`import.unit.${answeredUnit}`)}
            onPress={onChangeUnit}
          />
        )}
        {duplicateCount > 0 && (
          <ListRow
            icon="check-all"
            title={t('import.preview.duplicates')}
            subtitle={t('common.workoutCount', { count: duplicateCount })}
          />
        )}
        {skippedRowsEntry}
      </ListCard>
      {skippedRowsOverlay}
    </StepScreen>
  );
}
