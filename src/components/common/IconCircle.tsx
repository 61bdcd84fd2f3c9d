import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, opacities, radii, withOpacity } from '../../constants/theme';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  /** An accent color, which also tints the circle. */
  color?: string;
  size?: number;
}

export function IconCircle({ icon, color, size = 40 }: IconCircleProps): ReactElement {
  const backgroundColor = color ? withOpacity(color, opacities.tint) : colors.control;
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
