import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../../components/common/Badge';
import { Touchable } from '../../../components/common/Touchable';
import { useIsNarrow } from '../../../components/common/useIsNarrow';
import { colors, controlSizes } from '../../../constants/theme';

export function StreakBadge({ weekCount }: { weekCount: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const weeks = t('common.weekCount', { count: weekCount });
  return (
    <Touchable
      aria-label={t('home.streak', { weeks })}
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Analytics', params: { segment: 'heatmap' } })
      }
      testID="streak"
      style={styles.target}
    >
      <Badge
        icon="fire"
        label={isNarrow ? String(weekCount) : weeks}
        size="large"
        color={weekCount > 0 ? colors.orange : undefined}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '45%', minHeight: controlSizes.small, justifyContent: 'center' },
});
