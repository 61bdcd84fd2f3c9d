import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Figure } from '../../../components/common/Figure';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { colors } from '../../../constants/theme';
import type { BodyEntry, WeightUnit } from '../../../domain/types';
import { convertFromKg } from '../../../domain/units';
import { joinDetails } from '../../../i18n/bidi';
import { useFormatters } from '../../../i18n/useFormatters';

interface BodyEntryRowProps {
  entry: BodyEntry;
  previousEntry: BodyEntry | undefined;
  unit: WeightUnit;
  onPress: () => void;
}

export function BodyEntryRow({
  entry,
  previousEntry,
  unit,
  onPress,
}: BodyEntryRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatFixed, formatPercent, formatSigned } = useFormatters();
  const details = [formatDate(entry.date, 'weekday')];
  if (entry.bodyFatPct !== null) {
    details.push(t('body.bodyFatValue', { percent: formatPercent(entry.bodyFatPct, 1) }));
  }
  return (
    <ListCard>
      <ListRow
        title={formatDate(entry.date)}
        subtitle={joinDetails(details)}
        trailing={
          <View style={styles.figures}>
            <Figure
              value={formatFixed(convertFromKg(entry.weightKg, unit))}
              unit={t(`terms.unit.${unit}`)}
            />
            {previousEntry && (
              <AppText variant="caption" color={colors.blue} isTabular>
                {formatSigned(convertFromKg(entry.weightKg - previousEntry.weightKg, unit))}
              </AppText>
            )}
          </View>
        }
        hasChevron
        onPress={onPress}
        testID="body-entry"
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end' },
});
