import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import { AppText } from '../common/AppText';
import type { Position } from './types';

const BOX_HEIGHT = 40;
/** Labels have fixed positions, so they grow less than other text. */
const MAX_LABEL_SCALE = 1.2;

interface ChartLabelProps extends Position {
  text: string;
  /** The width of the parent, which must center its children horizontally. */
  chartWidth: number;
  maxWidth?: number;
}

/**
 * A label centered on a position. It is native text because SVG text cannot shape every script, and
 * it is placed by a transform because a right-to-left layout must not mirror it.
 */
export function ChartLabel({
  text,
  x,
  y,
  chartWidth,
  maxWidth = 80,
}: ChartLabelProps): ReactElement {
  const transform = [{ translateX: x - chartWidth / 2 }, { translateY: y - BOX_HEIGHT / 2 }];
  return (
    <View style={[styles.box, { width: maxWidth, transform }]}>
      <AppText
        variant="micro"
        color={colors.textSecondary}
        isCentered
        isTabular
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    top: 0,
    height: BOX_HEIGHT,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
