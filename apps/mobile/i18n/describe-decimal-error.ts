import type { TFunction } from 'i18next';
import type { DecimalInputResult, DecimalLimits } from '@/domain/decimal-input';
import type { Formatter } from '@/domain/formatter';

export function describeDecimalError(
  result: Exclude<DecimalInputResult, { status: 'valid' }>,
  limits: DecimalLimits,
  t: TFunction,
  { formatDecimal }: Formatter,
): string {
  switch (result.status) {
    case 'empty':
      return t('validation.required');
    case 'invalid':
      return t('validation.invalidNumber');
    case 'tooManyDecimals':
      return t('validation.tooManyDecimals', { count: limits.maxDecimals });
    case 'ambiguous': {
      const [first, second] = result.candidates;
      return t('validation.ambiguousNumber', { first: formatDecimal(first), second: formatDecimal(second) });
    }
    case 'outOfRange': {
      const range = { min: formatDecimal(limits.min), max: formatDecimal(limits.max) };
      // A minimum between 0 and 1 is the smallest storable value: the rule is "more than 0".
      const isPositiveOnly = limits.min > 0 && limits.min < 1;
      return isPositiveOnly ? t('validation.positiveRange', range) : t('validation.range', range);
    }
  }
}
