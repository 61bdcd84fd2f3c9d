import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '../../constants/theme';
import { useLanguage } from '../../i18n/useLanguage';

export type IconName = MaterialDesignIconsIconName;

const DIRECTIONAL_NAME_PATTERN = /^((arrow|chevron)-(left|right)|login|logout|undo|send)/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative glyph: the control around it carries the accessibility label. */
export function Icon({ name, size = 22, color = colors.text }: IconProps): ReactElement {
  const isMirrored = useLanguage().isRightToLeft && DIRECTIONAL_NAME_PATTERN.test(name);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
