import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatStrip } from '../../../components/common/StatStrip';
import { toDayNumber } from '../../../domain/dates';
import { findPhotoWeightKg } from '../../../domain/media/photoWeight';
import type { LocalDate } from '../../../domain/types';
import { convertFromKg } from '../../../domain/units';
import { useFormatters } from '../../../i18n/useFormatters';
import { useAppSelector } from '../../../store/hooks';
import { selectBodyEntries, selectUnits } from '../../../store/rows/selectors';

interface ComparisonStatsProps {
  beforeDate: LocalDate;
  afterDate: LocalDate;
}

export function ComparisonStats({ beforeDate, afterDate }: ComparisonStatsProps): ReactElement {
  const { t } = useTranslation();
  const { formatSigned, formatWithUnit } = useFormatters();
  const unit = useAppSelector(selectUnits);
  const entries = useAppSelector(selectBodyEntries);
  const beforeKg = findPhotoWeightKg(entries, beforeDate);
  const afterKg = findPhotoWeightKg(entries, afterDate);
  const dayCount = Math.abs(toDayNumber(afterDate) - toDayNumber(beforeDate));

  const stats: { label: string; value: string }[] = [
    { label: t('photos.compare.apart'), value: t('common.dayCount', { count: dayCount }) },
  ];
  if (beforeKg !== null && afterKg !== null) {
    const change = formatSigned(convertFromKg(afterKg - beforeKg, unit));
    stats.push({ label: t('photos.compare.weightChange'), value: formatWithUnit(change, unit) });
  }
  return <StatStrip stats={stats} />;
}
