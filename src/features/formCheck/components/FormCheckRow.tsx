import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FormCheckView } from '../../../api/api.generated';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { colors, spacing } from '../../../constants/theme';
import { toLocalDate } from '../../../domain/dates';
import { joinDetails } from '../../../i18n/bidi';
import { useFormatters } from '../../../i18n/useFormatters';
import { selectToday } from '../../../store/clock/clockSlice';
import { useAppSelector } from '../../../store/hooks';
import { useExerciseName } from '../../exercises';
import { ServerImage } from '../../media';
import { JobBadge, ResultBadge } from './StatusBadges';

export function FormCheckRow({ formCheck }: { formCheck: FormCheckView }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDay } = useFormatters();
  const getExerciseName = useExerciseName();
  const today = useAppSelector(selectToday);
  const { id, result } = formCheck;
  const day = formatRelativeDay(toLocalDate(formCheck.createdAtMs), today);
  const details = result?.repCount
    ? [day, t('common.repCount', { count: result.repCount })]
    : [day];

  return (
    <Card
      onPress={() => navigation.navigate('FormCheck', { formCheckId: id })}
      style={styles.card}
      testID="form-check-row"
    >
      <ServerImage
        url={result?.frame?.imageUrl ?? formCheck.thumbnailUrl}
        style={styles.thumbnail}
      />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{getExerciseName(formCheck.exerciseId)}</AppText>
        <AppText variant="caption" color={colors.textSecondary} style={styles.details}>
          {joinDetails(details)}
        </AppText>
        {result ? <ResultBadge result={result} /> : <JobBadge jobState={formCheck.job} />}
      </View>
      <Icon name="chevron-right" size={20} color={colors.textSecondary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    padding: spacing.md,
  },
  thumbnail: { width: 76, height: 84 },
  texts: { flex: 1, alignItems: 'flex-start' },
  details: { marginBottom: spacing.sm },
});
