import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { Notice } from '../../../../components/common/Notice';
import type { BarLoad } from '../../../../domain/plates';
import type { WeightUnit } from '../../../../domain/types';
import { useFormatters } from '../../../../i18n/useFormatters';
import { LoadedBar } from './LoadedBar';

interface PlateBreakdownProps {
  load: BarLoad;
  /** Null while the typed weight is invalid. */
  targetWeight: number | null;
  barWeight: number;
  unit: WeightUnit;
}

export function PlateBreakdown({
  load,
  targetWeight,
  barWeight,
  unit,
}: PlateBreakdownProps): ReactElement {
  const { t } = useTranslation();
  const { formatInput, formatWithUnit } = useFormatters();
  const plates = load.sidePlates.map(formatInput).join(' + ');
  const weight = formatWithUnit(formatInput(load.totalWeight), unit);
  return (
    <>
      <Card>
        <LoadedBar barWeight={barWeight} sidePlates={load.sidePlates} unit={unit} />
        <AppText variant="bodyStrong" aria-live="polite" isCentered>
          {plates ? t('workout.plates.eachSide', { plates }) : t('workout.plates.emptyBar')}
        </AppText>
      </Card>
      {targetWeight !== null && targetWeight !== load.totalWeight && (
        <Notice tone="warning" message={t('workout.plates.nearest', { weight })} />
      )}
    </>
  );
}
