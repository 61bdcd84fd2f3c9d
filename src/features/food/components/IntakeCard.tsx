import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Card } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { colors, radii, spacing } from '../../../constants/theme';
import { addDaysToDate } from '../../../domain/dates';
import type { FoodDay } from '../../../domain/food/foodDay';
import { TRAINING_DAY_INCREASE } from '../../../domain/food/targets';
import type { LocalDate } from '../../../domain/types';
import { useFormatters } from '../../../i18n/useFormatters';
import { IntakeRing } from './IntakeRing';

interface IntakeCardProps {
  day: FoodDay;
  isToday: boolean;
  onChangeDate: (date: LocalDate) => void;
}

export function IntakeCard({ day, isToday, onChangeDate }: IntakeCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatPercent } = useFormatters();
  const { date, targets } = day;

  return (
    <Card style={styles.card}>
      <View style={styles.dateRow}>
        <IconButton
          icon="chevron-left"
          variant="ghost"
          label={t('food.previousDay')}
          onPress={() => onChangeDate(addDaysToDate(date, -1))}
        />
        <AppText variant="detailStrong" color={colors.textSecondary} isCentered style={styles.date}>
          {formatDate(date, 'weekdayDayMonth')}
        </AppText>
        <IconButton
          icon="chevron-right"
          variant="ghost"
          label={t('food.nextDay')}
          isDisabled={isToday}
          onPress={() => onChangeDate(addDaysToDate(date, 1))}
        />
      </View>
      <View style={styles.rings}>
        <IntakeRing
          intake={day.kcal}
          target={targets?.kcal}
          valueText={formatNumber(day.kcal)}
          caption={
            targets ? t('food.ofKcal', { kcal: formatNumber(targets.kcal) }) : t('food.calories')
          }
          color={colors.yellow}
          testID="kcal-ring"
        />
        <IntakeRing
          intake={day.proteinG}
          target={targets?.proteinG}
          valueText={t('food.gramValue', { grams: formatNumber(day.proteinG) })}
          caption={
            targets
              ? t('food.ofProtein', { grams: formatNumber(targets.proteinG) })
              : t('food.protein')
          }
          color={colors.blue}
          testID="protein-ring"
        />
      </View>
      {targets && (
        <Badge
          {...(day.isTrainingDay
            ? {
                icon: 'lightning-bolt',
                color: colors.yellow,
                label: t('food.trainingDayBadge', {
                  percent: formatPercent(TRAINING_DAY_INCREASE * 100),
                }),
              }
            : { label: t('food.restDay') })}
          style={styles.badge}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingHorizontal: spacing.sm, borderRadius: radii.hero },
  dateRow: { flexDirection: 'row', alignItems: 'center', marginBottom: -spacing.sm },
  date: { flex: 1 },
  rings: { flexDirection: 'row', gap: spacing.sm },
  badge: { alignSelf: 'center' },
});
