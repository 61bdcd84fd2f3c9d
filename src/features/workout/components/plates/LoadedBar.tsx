import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect, Text } from 'react-native-svg';

import { useTextStyle } from '../../../../components/common/useTextStyle';
import { colors } from '../../../../constants/theme';
import type { WeightUnit } from '../../../../domain/types';
import { useFormatters } from '../../../../i18n/useFormatters';
import { getPlateStyle } from './plateStyles';

const HEIGHT = 132;
const CENTER_Y = HEIGHT / 2;
const MIN_WIDTH = 300;
const SHAFT_LENGTH = 72;
const COLLAR_WIDTH = 12;
const PLATE_GAP = 3;
const SLEEVE_END_LENGTH = 24;
const LABEL_SIZE = 12;
/** Longer labels do not fit across a plate, and are drawn along it. */
const MAX_UPRIGHT_LABEL_LENGTH = 2;

interface LoadedBarProps {
  barWeight: number;
  sidePlates: readonly number[];
  unit: WeightUnit;
}

/** Draws one end of the bar. It is decorative: the text below it lists the plates. */
export function LoadedBar({ barWeight, sidePlates, unit }: LoadedBarProps): ReactElement {
  const { formatInput } = useFormatters();
  const { fontFamily } = useTextStyle('captionStrong');
  const labelProps = {
    fontFamily,
    fontSize: LABEL_SIZE,
    textAnchor: 'middle',
    y: CENTER_Y + LABEL_SIZE / 3,
  } as const;

  const plates: ReactElement[] = [];
  let x = SHAFT_LENGTH + COLLAR_WIDTH + PLATE_GAP;
  for (const weight of sidePlates) {
    const { color, width, height } = getPlateStyle(weight, unit);
    const label = formatInput(weight);
    const centerX = x + width / 2;
    const angle = label.length > MAX_UPRIGHT_LABEL_LENGTH ? -90 : 0;
    plates.push(
      <G key={x}>
        <Rect x={x} y={CENTER_Y - height / 2} width={width} height={height} rx={5} fill={color} />
        <G transform={`rotate(${angle} ${centerX} ${CENTER_Y})`}>
          <Text {...labelProps} x={centerX} fill={colors.onPrimary}>
            {label}
          </Text>
        </G>
      </G>,
    );
    x += width + PLATE_GAP;
  }
  const width = Math.max(MIN_WIDTH, x + SLEEVE_END_LENGTH);

  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${width} ${HEIGHT}`}>
        <Rect y={CENTER_Y - 9} width={SHAFT_LENGTH} height={18} fill={colors.borderStrong} />
        <Rect
          x={SHAFT_LENGTH}
          y={CENTER_Y - 12}
          width={width - SHAFT_LENGTH}
          height={24}
          rx={4}
          fill={colors.borderStrong}
        />
        <Rect
          x={SHAFT_LENGTH}
          y={CENTER_Y - 22}
          width={COLLAR_WIDTH}
          height={44}
          rx={3}
          fill={colors.textSecondary}
        />
        <Text {...labelProps} x={SHAFT_LENGTH / 2} fill={colors.text}>
          {formatInput(barWeight)}
        </Text>
        {plates}
      </Svg>
    </View>
  );
}
