import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/common/Button';
import { IconButton } from '../../../../components/common/IconButton';
import { spacing } from '../../../../constants/theme';
import type { LiftPower } from '../../../../domain/stats/power';
import { useStatFormatters } from '../../hooks/useStatFormatters';
import { Headline } from '../Headline';

interface LiftHeadlineProps {
  power: LiftPower;
  onClose: () => void;
}

export function LiftHeadline({ power, onClose }: LiftHeadlineProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unitLabel, formatFigure } = useStatFormatters();
  const lastPoint = power.points.at(-1);
  return (
    <Headline
      label={t(`terms.trackedLift.${power.lift}`)}
      value={lastPoint ? formatFigure(lastPoint.smoothedValue) : null}
      unit={unitLabel}
    >
      <View style={styles.actions}>
        {lastPoint && (
          <Button
            label={t('analytics.power.details')}
            variant="secondary"
            size="small"
            onPress={() =>
              navigation.navigate('ExerciseDetail', { exerciseId: lastPoint.exerciseId })
            }
          />
        )}
        <IconButton icon="close" label={t('analytics.power.showAll')} onPress={onClose} />
      </View>
    </Headline>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
});
