import { colors } from '../../../../constants/theme';
import type { WeightUnit } from '../../../../domain/types';
import { convertToKg } from '../../../../domain/units';

export interface PlateStyle {
  color: string;
  /** The diameter and the thickness, in the units of LoadedBar's view box. */
  height: number;
  width: number;
}

/** Competition colors, heaviest first. Each `minKg` also admits the matching plate in pounds. */
const PLATE_STYLES: (PlateStyle & { minKg: number })[] = [
  { minKg: 24, color: colors.red, height: 124, width: 28 },
  { minKg: 19, color: colors.blue, height: 124, width: 26 },
  { minKg: 14, color: colors.yellow, height: 112, width: 24 },
  { minKg: 9, color: colors.green, height: 96, width: 22 },
  { minKg: 4, color: colors.text, height: 72, width: 20 },
  { minKg: 2, color: colors.orange, height: 58, width: 18 },
];
const CHANGE_PLATE_STYLE: PlateStyle = { color: colors.violet, height: 46, width: 17 };

export function getPlateStyle(weight: number, unit: WeightUnit): PlateStyle {
  const weightKg = convertToKg(weight, unit);
  return PLATE_STYLES.find(({ minKg }) => weightKg >= minKg) ?? CHANGE_PLATE_STYLE;
}
