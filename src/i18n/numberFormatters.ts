import type { TFunction } from 'i18next';

import { toAsciiDigits } from '../domain/numberInput';
import { getEnteredWeightKg } from '../domain/sets';
import type { SetEntry, WeightUnit } from '../domain/types';
import { convertFromKg, roundToDecimals, toDisplayWeight } from '../domain/units';
import { matchLanguage } from './languages';

type SetWeight = Pick<SetEntry, 'weightKg' | 'assistanceKg' | 'enteredUnit'>;

export interface NumberFormatters {
  /** `1,250` or `102.5`: no trailing zeros, at most 1 decimal by default. */
  formatNumber(value: number, maxDecimalCount?: number): string;
  /** `181.0`: exactly 1 decimal by default. */
  formatFixed(value: number, decimalCount?: number): string;
  /** `+0.3` or `−0.3`. */
  formatSigned(value: number, decimalCount?: number): string;
  /** `16.4%` for 16.4. */
  formatPercent(percent: number, maxDecimalCount?: number): string;
  /** The text of a number field: no grouping, up to 2 decimals, empty for null. */
  formatInput(value: number | null): string;
  /** Appends the translated `unit` to an already formatted number. */
  formatWithUnit(formattedValue: string, unit: WeightUnit): string;
  /** `82.5 kg`: converted, at most 1 decimal. */
  formatWeight(weightKg: number, unit: WeightUnit): string;
  /** `101.25 kg`: a set's load or assistance, as typed. */
  formatSetWeight(set: SetWeight, unit: WeightUnit): string;
  /** `9,840 kg`: converted and rounded to an integer. */
  formatVolume(volumeKg: number, unit: WeightUnit): string;
}

/** Hermes on iOS rounds a tie to even. This moves `value` just past the tie, away from zero. */
function breakRoundingTie(value: number): number {
  return value * (1 + Number.EPSILON);
}

/** Hermes on iOS ignores the locale's `nu-latn` extension when it formats a number. */
function toLatinNumerals(text: string): string {
  return toAsciiDigits(text).replace('٫', '.').replaceAll('٬', ',');
}

export function createNumberFormatters(locale: string, t: TFunction): NumberFormatters {
  // Constructing an Intl.NumberFormat crosses into native code on Hermes, so each is reused.
  const formatsByOptions = new Map<string, Intl.NumberFormat>();

  // A left-to-right mark keeps the sign in front of its digits inside right-to-left text.
  const signPrefix = matchLanguage([locale]).isRightToLeft ? '\u200e' : '';

  function formatValue(value: number, options: Intl.NumberFormatOptions): string {
    const key = JSON.stringify(options);
    const format = formatsByOptions.get(key) ?? new Intl.NumberFormat(locale, options);
    formatsByOptions.set(key, format);
    return toLatinNumerals(format.format(breakRoundingTie(value)));
  }

  function formatNumber(value: number, maxDecimalCount = 1): string {
    return formatValue(value, { maximumFractionDigits: maxDecimalCount });
  }

  function formatFixed(value: number, decimalCount = 1): string {
    return formatValue(value, {
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    });
  }

  // Hermes on iOS lacks the signDisplay option.
  function formatSigned(value: number, decimalCount = 1): string {
    const magnitude = roundToDecimals(Math.abs(value), decimalCount);
    const sign = signPrefix + (value < 0 ? '−' : '+');
    return (magnitude === 0 ? '' : sign) + formatFixed(magnitude, decimalCount);
  }

  function formatWithUnit(formattedValue: string, unit: WeightUnit): string {
    // The no-break space keeps the unit on its number's line.
    return `${formattedValue}\u00a0${t(`terms.unit.${unit}`)}`;
  }

  return {
    formatNumber,
    formatFixed,
    formatSigned,
    formatWithUnit,
    formatPercent: (percent, maxDecimalCount = 0) =>
      formatValue(percent / 100, { style: 'percent', maximumFractionDigits: maxDecimalCount }),
    formatInput: (value) =>
      value === null ? '' : formatValue(value, { maximumFractionDigits: 2, useGrouping: false }),
    formatWeight: (weightKg, unit) =>
      formatWithUnit(formatNumber(convertFromKg(weightKg, unit)), unit),
    formatSetWeight: (set, unit) => {
      const weight = toDisplayWeight(getEnteredWeightKg(set), set.enteredUnit, unit);
      return formatWithUnit(formatNumber(weight, 2), unit);
    },
    formatVolume: (volumeKg, unit) =>
      formatWithUnit(formatNumber(convertFromKg(volumeKg, unit), 0), unit),
  };
}
