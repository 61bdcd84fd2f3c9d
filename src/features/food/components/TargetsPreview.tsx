import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { StatStrip } from '../../../components/common/StatStrip';
import { colors } from '../../../constants/theme';
import { type FoodTargets, TRAINING_DAY_INCREASE } from '../../../domain/food/targets';
import { useFormatters } from '../../../i18n/useFormatters';

export function TargetsPreview({ targets }: { targets: FoodTargets }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  return (
    <>
      <StatStrip
        stats={[
          {
            label: t('food.restDay'),
            value: formatNumber(targets.restDayKcal),
            color: colors.yellow,
          },
          {
            label: t('food.trainingDay'),
            value: formatNumber(targets.trainingDayKcal),
            color: colors.yellow,
          },
          {
            label: t('food.protein'),
            value: t('food.gramValue', { grams: formatNumber(targets.proteinG) }),
            color: colors.blue,
          },
        ]}
      />
      <AppText variant="caption" color={colors.textSecondary}>
        {t('food.targets.explanation', { percent: formatPercent(TRAINING_DAY_INCREASE * 100) })}
      </AppText>
    </>
  );
}
