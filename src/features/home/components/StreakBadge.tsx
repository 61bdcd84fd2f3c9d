import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Badge } from '../../../components/common/Badge';
import { Touchable } from '../../../components/common/Touchable';
import { colors, controlSizes } from '../../../constants/theme';

/** Below this width, in text-scaled points, the badge drops its unit so that the greeting fits. */
const MIN_FULL_LABEL_WIDTH = 360;

export function StreakBadge({ weekCount }: { weekCount: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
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
        label={width / fontScale < MIN_FULL_LABEL_WIDTH ? String(weekCount) : weeks}
        size="large"
        color={weekCount > 0 ? colors.orange : undefined}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '45%', minHeight: controlSizes.small, justifyContent: 'center' },
});
