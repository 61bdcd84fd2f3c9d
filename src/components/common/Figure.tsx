import type { ReactElement } from 'react';

import { colors, type TextVariant } from '../../constants/theme';
import { AppText } from './AppText';

interface FigureProps {
  value: string;
  unit?: string;
  variant?: TextVariant;
  color?: string;
  testID?: string;
}

/** A prominent number followed by its small unit. */
export function Figure({
  value,
  unit,
  variant = 'subheading',
  color,
  testID,
}: FigureProps): ReactElement {
  return (
    <AppText variant={variant} color={color} testID={testID}>
      {value}
      {unit ? (
        <AppText
          variant="caption"
          color={colors.textSecondary}
          style={{ lineHeight: undefined }}
        >{` ${unit}`}</AppText>
      ) : null}
    </AppText>
  );
}
