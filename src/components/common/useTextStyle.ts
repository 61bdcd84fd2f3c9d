import type { TextStyle } from 'react-native';

import { fontsByTypeface, type TextVariant, textVariants } from '../../constants/theme';
import { useLanguage } from '../../i18n/useLanguage';

/** Returns the style of `variant` in a font that covers the active language's script. */
export function useTextStyle(variant: TextVariant): TextStyle {
  const { typeface, isRightToLeft } = useLanguage();
  const { role, fontSize, lineHeight } = textVariants[variant];
  return {
    ...fontsByTypeface[typeface][role],
    fontSize,
    lineHeight,
    writingDirection: isRightToLeft ? 'rtl' : 'ltr',
  };
}
