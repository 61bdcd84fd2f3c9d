import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckMark } from '../../../../components/common/CheckMark';
import { colors, controlSizes, radii } from '../../../../constants/theme';

interface ExerciseProgressBoxProps {
  fraction: number;
  isFinished: boolean;
}

/** A checkbox that fills from the bottom as sets are ticked. */
export function ExerciseProgressBox({
  fraction,
  isFinished,
}: ExerciseProgressBoxProps): ReactElement {
  return (
    <View style={styles.box}>
      <CheckMark isChecked={isFinished} size={controlSizes.medium} />
      {!isFinished && <View style={[styles.fill, { height: `${fraction * 100}%` }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: radii.field, overflow: 'hidden' },
  fill: {
    position: 'absolute',
    bottom: 0,
    start: 0,
    end: 0,
    backgroundColor: colors.textPlaceholder,
  },
});
