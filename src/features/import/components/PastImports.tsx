import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/common/IconButton';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { useFormatters } from '../../../i18n/useFormatters';
import { useAppSelector } from '../../../store/hooks';
import { selectPastImports } from '../../../store/import/selectors';
import { useUndoImport } from '../hooks/useUndoImport';

export function PastImports(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const pastImports = useAppSelector(selectPastImports);
  const undoImport = useUndoImport();
  if (pastImports.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('import.start.pastImports')} />
      <ListCard>
        {pastImports.map(({ importId, workoutCount, firstDate, lastDate }) => (
          <ListRow
            key={importId}
            icon="history"
            title={t('common.workoutCount', { count: workoutCount })}
            subtitle={t('import.preview.dateRange', {
              first: formatDate(firstDate),
              last: formatDate(lastDate),
            })}
            action={
              <IconButton
                icon="undo"
                label={t('import.undo.action')}
                onPress={() => undoImport(importId, workoutCount)}
              />
            }
          />
        ))}
      </ListCard>
    </>
  );
}
