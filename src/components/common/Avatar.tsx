import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, opacities, radii, withOpacity } from '../../constants/theme';
import { getInitials } from '../../domain/names';
import { AppText } from './AppText';

const AVATAR_COLORS = [colors.violet, colors.orange, colors.blue, colors.green, colors.yellow];

function getColorForName(name: string): string {
  const hash = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[hash % AVATAR_COLORS.length] ?? colors.violet;
}

interface AvatarProps {
  name: string;
  size?: number;
  color?: string;
}

export function Avatar({
  name,
  size = 44,
  color = getColorForName(name),
}: AvatarProps): ReactElement {
  const backgroundColor = withOpacity(color, opacities.tint);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <AppText
        variant="bodyStrong"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
