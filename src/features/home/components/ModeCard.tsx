import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { HeroCard } from '../../../components/common/HeroCard';
import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { colors, controlSizes, spacing } from '../../../constants/theme';
import type { Mode } from '../../../domain/types';
import type { HomeData } from '../../../store/home/selectors';
import { ModeSheet } from '../../settings';
import { TrainTogetherSummary } from '../../social';
import { ConsistencySummary } from './ConsistencySummary';
import { SharpSummary } from './SharpSummary';
import { StartWorkoutButton } from './StartWorkoutButton';

const MODE_COLORS: Record<Mode, { gradient: string; label: string }> = {
  train_together: { gradient: colors.blue, label: colors.blue },
  sharp: { gradient: colors.violet, label: colors.violetLight },
  consistency: { gradient: colors.orange, label: colors.orange },
};

export function ModeCard({ mode, data }: { mode: Mode; data: HomeData }): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const modeName = t(`terms.mode.${mode}`);
  const modeColors = MODE_COLORS[mode];
  const isCheckinNext = mode === 'sharp' && data.checkin === null;

  return (
    <HeroCard
      color={data.isFirstUse ? colors.card : modeColors.gradient}
      style={styles.card}
      testID="mode-card"
    >
      <Touchable
        aria-label={t('home.changeMode', { mode: modeName })}
        onPress={() => setIsSheetVisible(true)}
        testID="change-mode"
        style={styles.modeButton}
      >
        <AppText variant="captionStrong" color={modeColors.label} style={styles.modeName}>
          {mode === 'sharp' && data.checkin ? t('home.modeWithPlan', { mode: modeName }) : modeName}
        </AppText>
        <Icon name="chevron-down" size={18} color={modeColors.label} />
      </Touchable>
      {mode === 'train_together' && <TrainTogetherSummary />}
      {mode === 'sharp' && <SharpSummary checkin={data.checkin} isPrimary={!data.isFirstUse} />}
      {mode === 'consistency' && (
        <ConsistencySummary week={data.week} hasStreak={data.streakWeekCount > 0} />
      )}
      {!data.isFirstUse && (
        <StartWorkoutButton
          routine={data.suggestedRoutine}
          variant={isCheckinNext ? 'secondary' : 'primary'}
        />
      )}
      <ModeSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  modeButton: {
    minHeight: controlSizes.small,
    marginBottom: -spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xxs,
  },
  modeName: { flexShrink: 1 },
});
