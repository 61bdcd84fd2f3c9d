import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { AchievementBadge } from '../../../../components/achievements/AchievementBadge';
import { BADGE_ARTWORK } from '../../../../components/achievements/badgeArtwork';
import { AppText } from '../../../../components/common/AppText';
import { Screen } from '../../../../components/common/Screen';
import { colors, durationsMs, spacing } from '../../../../constants/theme';
import type { Achievement } from '../../../../domain/achievements';
import { useServices } from '../../../../services/ServicesContext';
import { useAchievementDetails } from '../../hooks/useAchievementDetails';

const BADGE_SIZE = 200;
const MAX_DETAIL_COUNT = 4;

interface AchievementRevealProps {
  achievement: Achievement;
  onSkip: () => void;
}

/** Presents one badge on the whole screen. A tap anywhere skips to the statistics. */
export function AchievementReveal({ achievement, onSkip }: AchievementRevealProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const getDetails = useAchievementDetails();
  const { kind } = achievement;

  useEffect(() => haptics.playSuccess(), [haptics, kind]);

  return (
    <Screen accentColor={BADGE_ARTWORK[kind].color} contentStyle={styles.screenContent}>
      <Pressable
        role="button"
        onPress={() => onSkip()}
        testID="achievement-reveal"
        style={styles.content}
      >
        <View style={styles.center}>
          <Animated.View key={kind} entering={ZoomIn.duration(durationsMs.long)}>
            <View style={styles.tilt}>
              <AchievementBadge kind={kind} size={BADGE_SIZE} />
            </View>
          </Animated.View>
          <View aria-live="polite" style={styles.texts}>
            <AppText variant="title" isCentered>
              {t(`achievements.title.${kind}`)}
            </AppText>
            {getDetails(achievement)
              .slice(0, MAX_DETAIL_COUNT)
              .map((detail) => (
                <AppText key={detail} color={colors.textSecondary} isCentered>
                  {detail}
                </AppText>
              ))}
          </View>
        </View>
        <AppText variant="detail" color={colors.textSecondary} isCentered>
          {t('workout.summary.tapToSkip')}
        </AppText>
      </Pressable>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screenContent: { paddingHorizontal: 0, paddingBottom: 0 },
  content: { flexGrow: 1, padding: spacing.xl },
  center: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxl },
  tilt: { transform: [{ rotate: '-6deg' }] },
  texts: { alignSelf: 'stretch', gap: spacing.xs },
});
