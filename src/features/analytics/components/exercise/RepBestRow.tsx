import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../../components/common/AppText';
import { ListRow } from '../../../../components/common/ListRow';
import type { RepBest } from '../../../../domain/stats/exerciseHistory';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useStatFormatters } from '../../hooks/useStatFormatters';

export function RepBestRow({ best: { set, date } }: { best: RepBest }): ReactElement {
  const { t } = useTranslation();
  const { formatSetWeight } = useFormatters();
  const { unit, formatDay } = useStatFormatters();

  function describeWeight(): string {
    const weight = formatSetWeight(set, unit);
    if (set.assistanceKg > 0) return t('analytics.exercise.assistance', { weight });
    return set.weightKg > 0 ? weight : t('analytics.exercise.bodyweightOnly');
  }

  return (
    <ListRow
      title={describeWeight()}
      subtitle={formatDay(date)}
      trailing={<AppText variant="bodyStrong">{t('common.repCount', { count: set.reps })}</AppText>}
    />
  );
}
