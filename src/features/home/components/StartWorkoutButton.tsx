import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { ActionSheet } from '../../../components/common/overlays/ActionSheet';
import { spacing } from '../../../constants/theme';
import type { Routine } from '../../../domain/types';
import { selectHasActiveWorkout } from '../../../store/activeWorkout/selectors';
import { useAppSelector } from '../../../store/hooks';
import { useStartWorkout } from '../../workout';

interface StartWorkoutButtonProps {
  /** Null starts an empty workout. */
  routine: Routine | null;
  variant?: 'primary' | 'secondary';
}

export function StartWorkoutButton({ routine, variant }: StartWorkoutButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startEmpty, startRoutine } = useStartWorkout();
  const hasActiveWorkout = useAppSelector(selectHasActiveWorkout);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  if (hasActiveWorkout) {
    return (
      <Button
        label={t('home.resumeWorkout')}
        variant={variant}
        onPress={() => navigation.navigate('ActiveWorkout')}
      />
    );
  }

  return (
    <View style={styles.row}>
      <Button
        label={routine ? t('home.startRoutine', { name: routine.name }) : t('home.startWorkout')}
        variant={variant}
        onPress={() => (routine ? startRoutine(routine) : startEmpty())}
        style={styles.button}
        testID="start-workout"
      />
      <IconButton
        icon="dots-horizontal"
        label={t('home.otherWorkouts')}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={t('home.startWorkout')}
        actions={[
          { label: t('home.startEmpty'), icon: 'plus', onPress: startEmpty },
          {
            label: t('home.chooseRoutine'),
            icon: 'clipboard-text-outline',
            onPress: () =>
              navigation.navigate('Tabs', { screen: 'Log', params: { segment: 'routines' } }),
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: { flex: 1 },
});
