import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Chip } from '../../../components/common/Chip';
import { HeroCard } from '../../../components/common/HeroCard';
import { colors, spacing } from '../../../constants/theme';
import { LIMITS } from '../../../domain/limits.generated';
import type { TrackedLift } from '../../../domain/types';
import { IconLine } from '../../media';
import { PlacementDrawing } from './PlacementDrawing';

const VIEWS = ['side', 'front'] as const;

/** Where to put the phone for `lift`. Only the squat has a check that needs the front view. */
export function FilmingGuide({ lift }: { lift: TrackedLift }): ReactElement {
  const { t } = useTranslation();
  const [squatView, setSquatView] = useState<(typeof VIEWS)[number]>('side');
  const placement = lift === 'squat' && squatView === 'front' ? 'squat_front' : lift;

  return (
    <>
      <HeroCard style={styles.hero}>
        <PlacementDrawing placement={placement} />
        {lift === 'squat' ? (
          <View role="radiogroup" style={styles.views}>
            {VIEWS.map((view) => (
              <Chip
                key={view}
                role="radio"
                label={t(`formCheck.setup.${view}`)}
                isSelected={view === squatView}
                onPress={() => setSquatView(view)}
              />
            ))}
          </View>
        ) : (
          <AppText variant="bodyStrong" isCentered>
            {t('formCheck.setup.side')}
          </AppText>
        )}
        <AppText variant="detail" color={colors.textSecondary} isCentered>
          {t(`formCheck.setup.placement.${placement}`)}
        </AppText>
      </HeroCard>
      <Card>
        <IconLine icon="human" text={t('formCheck.setup.tipDistance')} />
        <IconLine icon="lightbulb-on-outline" text={t('formCheck.setup.tipSteady')} />
        <IconLine
          icon="timer-outline"
          text={t('formCheck.setup.tipLength', { seconds: LIMITS.videoSeconds.max })}
        />
        <IconLine icon="lock-outline" text={t('formCheck.setup.privacy')} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.sm, padding: spacing.lg },
  views: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
