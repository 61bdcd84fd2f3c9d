import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Button } from '../../../components/common/Button';
import { HeroCard } from '../../../components/common/HeroCard';
import { IconCircle } from '../../../components/common/IconCircle';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { StackHeader } from '../../../components/common/StackHeader';
import { colors } from '../../../constants/theme';
import { MAX_FILE_MEGABYTES } from '../../../domain/import/parseWorkoutCsv';
import { useAppSelector } from '../../../store/hooks';
import { selectHasCompletedPull } from '../../../store/sync/selectors';
import { FORMAT_NAMES } from '../formatNames';
import type { ImportFailure } from '../hooks/useImportFlow';
import { PastImports } from './PastImports';

const SOURCE_APPS = ['strong', 'hevy', 'fitnotes', 'ironline'] as const;

interface StartStepProps {
  failure?: ImportFailure;
  onPickFile: () => void;
}

export function StartStep({ failure, onPickFile }: StartStepProps): ReactElement {
  const { t } = useTranslation();
  // Before the first pull, workouts that the account already holds cannot be recognized.
  const hasCompletedPull = useAppSelector(selectHasCompletedPull);

  return (
    <Screen
      header={<StackHeader title={t('import.title')} />}
      footer={
        <>
          {failure && (
            <Notice
              tone="error"
              message={t(`import.failures.${failure}`, { max: MAX_FILE_MEGABYTES })}
            />
          )}
          <Button
            label={t('import.start.chooseFile')}
            icon="file-document-outline"
            isLoading={!hasCompletedPull}
            onPress={onPickFile}
          />
        </>
      }
    >
      <HeroCard>
        <IconCircle icon="tray-arrow-down" color={colors.violet} size={48} />
        <AppText variant="heading" role="heading">
          {t('import.start.heading')}
        </AppText>
        <AppText variant="detail" color={colors.textSecondary}>
          {t('import.start.message')}
        </AppText>
      </HeroCard>
      <PastImports />
      <SectionHeader title={t('import.start.whereToFind')} />
      <ListCard>
        {SOURCE_APPS.map((format) => (
          <ListRow
            key={format}
            leading={<Avatar name={FORMAT_NAMES[format]} size={40} />}
            title={FORMAT_NAMES[format]}
            subtitle={t(`import.start.${format}Steps`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
