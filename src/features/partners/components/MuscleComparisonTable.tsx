import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MuscleComparison } from '../../../api/api.generated';
import { AppText } from '../../../components/common/AppText';
import { ListSection } from '../../../components/common/ListSection';
import { MISSING_VALUE } from '../../../constants/text';
import { colors, spacing } from '../../../constants/theme';
import { useFormatters } from '../../../i18n/useFormatters';
import { useAppSelector } from '../../../store/hooks';
import { selectUnits } from '../../../store/rows/selectors';
import { SERIES_COLORS } from '../partnerColors';

interface MuscleComparisonTableProps {
  muscles: readonly MuscleComparison[];
  partnerName: string;
}

export function MuscleComparisonTable({
  muscles,
  partnerName,
}: MuscleComparisonTableProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeight } = useFormatters();
  const units = useAppSelector(selectUnits);

  function renderName(name: string): ReactElement {
    return (
      <AppText
        variant="caption"
        color={colors.textSecondary}
        numberOfLines={1}
        isCentered
        style={styles.side}
      >
        {name}
      </AppText>
    );
  }

  function renderWeight(weightKg: number | null, color: string): ReactElement {
    return (
      <AppText
        variant="detailStrong"
        color={weightKg === null ? colors.textSecondary : color}
        isCentered
        isTabular
        style={styles.side}
      >
        {weightKg === null ? MISSING_VALUE : formatWeight(weightKg, units)}
      </AppText>
    );
  }

  return (
    <ListSection title={t('partners.profile.workingWeight')}>
      <View accessible style={styles.row}>
        {renderName(t('social.you'))}
        <View style={styles.group} />
        {renderName(partnerName)}
      </View>
      {muscles.map(({ muscleGroup, ownKg, partnerKg, confidence }) => (
        <View key={muscleGroup} accessible style={styles.row}>
          {renderWeight(ownKg, SERIES_COLORS.own)}
          <View style={styles.group}>
            <AppText variant="detailStrong" isCentered>
              {t(`terms.muscleGroup.${muscleGroup}`)}
            </AppText>
            <AppText variant="micro" color={colors.textSecondary} isCentered>
              {t(`partners.profile.confidence.${confidence ?? 'none'}`)}
            </AppText>
          </View>
          {renderWeight(partnerKg, SERIES_COLORS.partner)}
        </View>
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  side: { flex: 2 },
  group: { flex: 3 },
});
