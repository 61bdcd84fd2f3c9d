import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../../components/common/Badge';
import { colors } from '../../../constants/theme';
import type { TrendDirection } from '../../../domain/stats/power';

const APPEARANCES = {
  up: { icon: 'trending-up', color: colors.green },
  plateau: { icon: 'trending-neutral', color: undefined },
  down: { icon: 'trending-down', color: colors.redLight },
} as const;

interface TrendBadgeProps {
  direction: TrendDirection;
  /** Dims the badge to gray. */
  isStale: boolean;
}

export function TrendBadge({ direction, isStale }: TrendBadgeProps): ReactElement {
  const { t } = useTranslation();
  const { icon, color } = APPEARANCES[direction];
  return (
    <Badge
      label={t(`analytics.trend.${direction}`)}
      icon={icon}
      color={isStale ? undefined : color}
      style={isStale && styles.stale}
    />
  );
}

const styles = StyleSheet.create({
  stale: { borderStyle: 'dashed', backgroundColor: colors.transparent },
});
