import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PartnerProfile } from '../../../api/api.generated';
import { RadarChart } from '../../../components/charts/RadarChart';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { Notice } from '../../../components/common/Notice';
import { MISSING_VALUE } from '../../../constants/text';
import { colors, spacing } from '../../../constants/theme';
import { useFormatters } from '../../../i18n/useFormatters';
import { getCompatibilityColor, SERIES_COLORS } from '../partnerColors';

export function StrengthMatchCard({ partner }: { partner: PartnerProfile }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { compatibility, muscles } = partner;
  const series = [
    {
      key: 'own',
      label: t('social.you'),
      color: SERIES_COLORS.own,
      values: muscles.map((muscle) => muscle.ownKg ?? 0),
    },
    {
      key: 'partner',
      label: partner.displayName,
      color: SERIES_COLORS.partner,
      values: muscles.map((muscle) => muscle.partnerKg ?? 0),
    },
  ];

  return (
    <Card>
      <View style={styles.header}>
        <View accessible>
          <AppText variant="caption" color={colors.textSecondary}>
            {t('partners.profile.strengthMatch')}
          </AppText>
          <AppText
            variant="title"
            color={getCompatibilityColor(compatibility)}
            testID="compatibility"
          >
            {compatibility === null ? MISSING_VALUE : formatPercent(compatibility)}
          </AppText>
        </View>
        <View style={styles.legend}>
          {series.map(({ key, label, color }) => (
            <View key={key} style={styles.legendItem}>
              <Icon name="circle" size={10} color={color} />
              <AppText
                variant="caption"
                color={colors.textSecondary}
                numberOfLines={1}
                style={styles.legendLabel}
              >
                {label}
              </AppText>
            </View>
          ))}
        </View>
      </View>
      {compatibility === null && <Notice message={t('partners.profile.tooFewGroups')} />}
      <RadarChart
        labels={muscles.map((muscle) => t(`terms.muscleGroup.${muscle.muscleGroup}`))}
        series={series}
        accessibilityLabel={t('partners.profile.workingWeight')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  legend: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  legendItem: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  legendLabel: { flexShrink: 1 },
});
