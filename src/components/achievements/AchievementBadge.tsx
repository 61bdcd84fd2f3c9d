import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { colors } from '../../constants/theme';
import type { AchievementKind } from '../../domain/achievements';
import { BADGE_ARTWORK, BADGE_VIEW_BOX } from './badgeArtwork';

const DIE_CUT_WIDTH = 15;
const INK_WIDTH = 4;

interface AchievementBadgeProps {
  kind: AchievementKind;
  size: number;
}

/** A decorative sticker: the text beside it names the achievement. */
export function AchievementBadge({ kind, size }: AchievementBadgeProps): ReactElement {
  const { shapes, details } = BADGE_ARTWORK[kind];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={BADGE_VIEW_BOX}>
        <G
          fill={colors.text}
          stroke={colors.text}
          strokeWidth={DIE_CUT_WIDTH}
          strokeLinejoin="round"
        >
          {shapes.map(({ path }) => (
            <Path key={path} d={path} />
          ))}
        </G>
        <G stroke={colors.page} strokeWidth={INK_WIDTH} strokeLinejoin="round">
          {shapes.map(({ path, fill }) => (
            <Path key={path} d={path} fill={fill} />
          ))}
        </G>
        {details.map(({ path, fill }) => (
          <Path key={path} d={path} fill={fill} />
        ))}
      </Svg>
    </View>
  );
}
