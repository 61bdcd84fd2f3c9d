import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { colors, radii, spacing } from '../../../constants/theme';
import type { WeekProgress } from '../../../domain/streak';
import type { LocalDate } from '../../../domain/types';
import { useFormatters } from '../../../i18n/useFormatters';

export function WeekCard({ week, today }: { week: WeekProgress; today: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const { trainedDayCount, targetDayCount } = week;

  return (
    <Card
      onPress={() => navigation.navigate('Tabs', { screen: 'Log', params: { segment: 'history' } })}
      testID="week-card"
    >
      <SectionHeader
        title={t('home.thisWeek')}
        detail={
          trainedDayCount > targetDayCount
            ? t('home.weekExceeded', { count: trainedDayCount })
            : t('home.weekProgress', { done: trainedDayCount, count: targetDayCount })
        }
      />
      <View aria-hidden style={styles.days}>
        {week.days.map(({ date, isTrained }) => (
          <View
            key={date}
            style={[styles.day, date === today && styles.today, isTrained && styles.trained]}
          >
            {isTrained ? (
              <Icon name="check" size={20} color={colors.onPrimary} />
            ) : (
              <AppText
                variant="captionStrong"
                color={date === today ? colors.text : colors.textSecondary}
                allowFontScaling={false}
              >
                {formatDate(date, 'weekdayNarrow')}
              </AppText>
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xs },
  day: {
    flex: 1,
    maxWidth: 38,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  today: { borderWidth: 1.5, borderColor: colors.text, backgroundColor: colors.transparent },
  trained: { backgroundColor: colors.primary },
});
