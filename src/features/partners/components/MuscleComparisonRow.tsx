import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MuscleComparison } from '../../../api/api.generated';
import { AppText } from '../../../components/common/AppText';
import { MISSING_VALUE } from '../../../constants/text';
import { colors, spacing } from '../../../constants/theme';
import { useFormatters } from '../../../i18n/useFormatters';
import { useAppSelector } from '../../../store/hooks';
import { selectUnits } from '../../../store/rows/selectors';
import { SERIES_COLORS } from '../partnerColors';

interface MuscleComparisonRowProps {
  muscle: MuscleComparison;
  partnerName: string;
}

export function MuscleComparisonRow({
  muscle,
  partnerName,
}: MuscleComparisonRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeight } = useFormatters();
  const units = useAppSelector(selectUnits);
  const { muscleGroup, ownKg, partnerKg, confidence } = muscle;

  function renderWeight(name: string, weightKg: number | null, color: string): ReactElement {
    const weightText = weightKg === null ? MISSING_VALUE : formatWeight(weightKg, units);
    return (
      <AppText
        variant="detailStrong"
        color={weightKg === null ? colors.textSecondary : color}
        aria-label={`${name} ${weightText}`}
        isCentered
        isTabular
        style={styles.weight}
      >
        {weightText}
      </AppText>
    );
  }

  return (
    <View accessible style={styles.row}>
      {renderWeight(t('social.you'), ownKg, SERIES_COLORS.own)}
      <View style={styles.group}>
        <AppText variant="detailStrong" isCentered>
          {t(`terms.muscleGroup.${muscleGroup}`)}
        </AppText>
        <AppText variant="micro" color={colors.textSecondary} isCentered>
          {t(`partners.profile.confidence.${confidence ?? 'none'}`)}
        </AppText>
      </View>
      {renderWeight(partnerName, partnerKg, SERIES_COLORS.partner)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  weight: { flex: 2 },
  group: { flex: 3 },
});
