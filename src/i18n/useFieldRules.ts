import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { string, type StringSchema } from 'yup';

import { parseDecimal, parseInteger } from '../domain/numberInput';
import type { WeightUnit } from '../domain/types';
import { convertFromKg } from '../domain/units';
import { type Formatters, useFormatters } from './useFormatters';

interface Range {
  min: number;
  max: number;
}

interface RuleOptions {
  isOptional?: boolean;
}

type TextSchema = StringSchema<string | undefined>;

/** Yup schemas with translated messages. Number fields hold text, which is parsed on submit. */
export interface FieldRules {
  text(maxLength: number, options?: RuleOptions): TextSchema;
  integer(range: Range, options?: RuleOptions): TextSchema;
  decimal(range: Range, options?: RuleOptions): TextSchema;
  /** A decimal typed in `unit`, for a range in kilograms. */
  weight(rangeKg: Range, unit: WeightUnit, options?: RuleOptions): TextSchema;
}

export function createFieldRules(t: TFunction, formatters: Formatters): FieldRules {
  function createText(options?: RuleOptions): TextSchema {
    const schema = string().trim();
    return options?.isOptional ? schema : schema.required(t('common.validation.required'));
  }

  function createNumber(
    type: 'integer' | 'decimal',
    range: Range,
    options?: RuleOptions,
  ): TextSchema {
    const parse = type === 'integer' ? parseInteger : parseDecimal;
    const rangeMessage = t('common.validation.range', {
      min: formatters.formatInput(range.min),
      max: formatters.formatInput(range.max),
    });
    return createText(options).test((text, { createError }) => {
      if (!text) return true;
      const value = parse(text);
      if (value === null) return createError({ message: t(`common.validation.${type}`) });
      return (value >= range.min && value <= range.max) || createError({ message: rangeMessage });
    });
  }

  return {
    text: (maxLength, options) =>
      createText(options).max(maxLength, t('common.validation.tooLong', { max: maxLength })),
    integer: (range, options) => createNumber('integer', range, options),
    decimal: (range, options) => createNumber('decimal', range, options),
    weight: (rangeKg, unit, options) => {
      // Rounded inward, so that both limits in the message are accepted after conversion.
      const min = Math.ceil(convertFromKg(rangeKg.min, unit) * 10) / 10;
      const max = Math.floor(convertFromKg(rangeKg.max, unit) * 10) / 10;
      return createNumber('decimal', { min, max }, options);
    },
  };
}

export function useFieldRules(): FieldRules {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return useMemo(() => createFieldRules(t, formatters), [t, formatters]);
}
