import type { ReactElement } from 'react';

import { Figure } from '../../../components/common/Figure';
import { ListRow } from '../../../components/common/ListRow';
import { useIsNarrow } from '../../../components/common/useIsNarrow';
import { colors } from '../../../constants/theme';
import type { WorkoutRecord } from '../../../domain/records/workoutRecords';
import { joinDetails } from '../../../i18n/bidi';
import { useStatFormatters } from '../hooks/useStatFormatters';

export const RECORD_APPEARANCES = {
  personal: { icon: 'trophy-outline', iconColor: colors.violet },
  rep: { icon: 'repeat', iconColor: colors.green },
} as const;

interface RecordRowProps {
  record: WorkoutRecord;
  title: string;
  onPress: () => void;
}

export function RecordRow({ record, title, onPress }: RecordRowProps): ReactElement {
  const { unitLabel, formatFigure, formatSet, formatDay } = useStatFormatters();
  const isNarrow = useIsNarrow();
  return (
    <ListRow
      title={title}
      subtitle={joinDetails([formatSet(record.set), formatDay(record.date)])}
      {...(isNarrow ? {} : RECORD_APPEARANCES[record.kind])}
      trailing={
        record.kind === 'personal' &&
        record.e1rmKg !== null && <Figure value={formatFigure(record.e1rmKg)} unit={unitLabel} />
      }
      hasChevron={false}
      onPress={onPress}
    />
  );
}
