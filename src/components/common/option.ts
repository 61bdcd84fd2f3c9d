import type { IconName } from './Icon';

/** One choice of a chip row, option card list or picker. */
export interface Option<Value> {
  value: Value;
  label: string;
  /** Shown by OptionCards only. */
  description?: string;
  icon?: IconName;
  /** The accent color of the icon in OptionCards. */
  color?: string;
}
