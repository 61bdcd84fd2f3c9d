import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '../../../../components/common/ListCard';
import { ListRow } from '../../../../components/common/ListRow';
import { SectionHeader } from '../../../../components/common/SectionHeader';
import { Stepper } from '../../../../components/common/Stepper';
import { radii } from '../../../../constants/theme';
import { LIMITS } from '../../../../domain/limits.generated';
import {
  BAR_WEIGHT_STEPS,
  changePlateInventory,
  MAX_PLATE_PAIR_COUNT,
  setPlatePairCount,
} from '../../../../domain/trainingSettings';
import type { TrainingSettings } from '../../../../domain/types';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useAppSelector } from '../../../../store/hooks';
import { selectUnits } from '../../../../store/rows/selectors';
import { getPlateStyle } from '../plates/plateStyles';

const SWATCH_SCALE = 0.3;

interface PlateSettingsProps {
  settings: TrainingSettings;
  onChange: (settings: TrainingSettings) => void;
}

/** Edits the inventory of the user's unit. The other unit keeps its own. */
export function PlateSettings({ settings, onChange }: PlateSettingsProps): ReactElement {
  const { t } = useTranslation();
  const { formatInput, formatWithUnit } = useFormatters();
  const unit = useAppSelector(selectUnits);
  const inventory = settings.plateInventories[unit];
  const formatWeight = (weight: number): string => formatWithUnit(formatInput(weight), unit);

  return (
    <>
      <SectionHeader title={t('workout.settings.barAndPlates')} />
      <ListCard>
        <ListRow
          title={t('workout.settings.barWeight')}
          action={
            <Stepper
              {...LIMITS.barWeight}
              label={t('workout.settings.barWeight')}
              value={inventory.barWeight}
              step={BAR_WEIGHT_STEPS[unit]}
              formatValue={formatWeight}
              onChange={(barWeight) =>
                onChange(changePlateInventory(settings, unit, { barWeight }))
              }
            />
          }
        />
      </ListCard>
      <SectionHeader title={t('workout.settings.pairs')} />
      <ListCard>
        {inventory.plates.map(({ weight, pairCount }) => {
          const { color, height } = getPlateStyle(weight, unit);
          return (
            <ListRow
              key={weight}
              leading={
                <View
                  style={[styles.swatch, { height: height * SWATCH_SCALE, backgroundColor: color }]}
                />
              }
              title={formatWeight(weight)}
              action={
                <Stepper
                  label={t('workout.settings.pairsOf', { weight: formatWeight(weight) })}
                  value={pairCount}
                  min={0}
                  max={MAX_PLATE_PAIR_COUNT}
                  onChange={(count) => onChange(setPlatePairCount(settings, unit, weight, count))}
                />
              }
            />
          );
        })}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, borderRadius: radii.field / 4 },
});
