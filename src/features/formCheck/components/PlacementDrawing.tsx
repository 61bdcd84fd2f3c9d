import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors, opacities, withOpacity } from '../../../constants/theme';
import { type Placement, PLACEMENT_FIGURES } from './placementFigures';

const VIEWFINDER_PATH = 'M40 34V20H54M186 20H200V34M200 120V134H186M54 134H40V120';
const EQUIPMENT_COLOR = withOpacity(colors.violet, 0.7);
const PLATE_FILL_COLOR = withOpacity(colors.violet, opacities.tint);

/** The lifter as the phone's screen should show them. The text below it says the same. */
export function PlacementDrawing({ placement }: { placement: Placement }): ReactElement {
  const { head, limbs, plate, equipmentPath } = PLACEMENT_FIGURES[placement];
  return (
    <View aria-hidden>
      <Svg width="100%" height={150} viewBox="0 0 270 150">
        <Rect
          x={4}
          y={4}
          width={262}
          height={142}
          rx={20}
          fill={colors.page}
          stroke={colors.borderStrong}
          strokeWidth={2}
        />
        <Circle cx={240} cy={75} r={12} fill="none" stroke={colors.text} strokeWidth={2} />
        <Circle cx={240} cy={75} r={8.5} fill={colors.red} />
        <G fill="none" strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
          <Path d={VIEWFINDER_PATH} stroke={colors.borderStrong} strokeWidth={2} />
          {equipmentPath && <Path d={equipmentPath} stroke={EQUIPMENT_COLOR} />}
          {plate && (
            <Circle
              cx={plate[0]}
              cy={plate[1]}
              r={15}
              stroke={EQUIPMENT_COLOR}
              fill={PLATE_FILL_COLOR}
            />
          )}
          <Circle cx={head[0]} cy={head[1]} r={7} stroke={colors.text} fill={colors.page} />
          <Path d={limbs.map((joints) => `M${joints.join('L')}`).join('')} stroke={colors.text} />
        </G>
        {limbs.flat().map(([x, y], index) => (
          <Circle key={index} cx={x} cy={y} r={3} fill={colors.text} />
        ))}
      </Svg>
    </View>
  );
}
