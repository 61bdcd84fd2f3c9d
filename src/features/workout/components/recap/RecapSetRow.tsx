import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RecordHighlight } from '../../../../components/achievements/RecordHighlight';
import { AppText } from '../../../../components/common/AppText';
import { colors, radii, spacing } from '../../../../constants/theme';
import type { RecordKind } from '../../../../domain/records/setRecords';
import type { SetEntry } from '../../../../domain/types';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useAppSelector } from '../../../../store/hooks';
import { selectUnits } from '../../../../store/rows/selectors';
import { useSetTitle } from '../../hooks/useSetTitle';

interface RecapSetRowProps {
  set: SetEntry;
  number: number;
  recordKinds: readonly RecordKind[];
  /** True when any set of the exercise has an RPE, so that the columns line up. */
  hasRpeColumn: boolean;
}

export function RecapSetRow({
  set,
  number,
  recordKinds,
  hasRpeColumn,
}: RecapSetRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatSetWeight } = useFormatters();
  const getSetTitle = useSetTitle();
  const unit = useAppSelector(selectUnits);
  const pills = [
    { kind: 'personal', text: formatSetWeight(set, unit) },
    { kind: 'rep', text: t('common.repCount', { count: set.reps }) },
  ] as const;

  return (
    <View accessible style={styles.row}>
      <AppText
        accessibilityLabel={getSetTitle(set.isWarmup, number)}
        variant="detailStrong"
        color={set.isWarmup ? colors.orange : colors.textSecondary}
        style={styles.number}
      >
        {set.isWarmup ? t('workout.set.warmupInitial') : formatNumber(number)}
      </AppText>
      {pills.map(({ kind, text }) => (
        <View key={kind} style={styles.pill}>
          {recordKinds.includes(kind) && <RecordHighlight kind={kind} />}
          <AppText variant="detailStrong" isCentered isTabular>
            {text}
          </AppText>
        </View>
      ))}
      {hasRpeColumn && (
        <AppText variant="caption" color={colors.textSecondary} isCentered style={styles.rpe}>
          {set.rpe === null ? '' : t('workout.set.rpeValue', { value: formatNumber(set.rpe) })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  number: { minWidth: 20 },
  pill: {
    flex: 3,
    paddingHorizontal: spacing.sm,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.control,
    borderRadius: radii.pill,
  },
  rpe: { flex: 2 },
});
