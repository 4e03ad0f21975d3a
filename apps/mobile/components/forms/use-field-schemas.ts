import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { parseDecimalInput, type DecimalLimits } from '@/domain/decimal-input';
import type { Formatter } from '@/domain/formatter';
import { describeDecimalError } from '@/i18n/describe-decimal-error';
import { useFormatter } from '@/i18n/use-formatter';

interface TextLimits {
  maxLength: number;
}

function createFieldSchemas(t: TFunction, formatter: Formatter) {
  function parseDecimal(text: string, limits: DecimalLimits, context: z.RefinementCtx): number {
    const result = parseDecimalInput(text, limits);
    if (result.status === 'valid') return result.value;
    context.addIssue({ code: 'custom', message: describeDecimalError(result, limits, t, formatter) });
    return z.NEVER;
  }

  function createTrimmedTextSchema({ maxLength }: TextLimits) {
    return z.string().trim().max(maxLength, t('validation.tooLong', { maxLength }));
  }

  return {
    createDecimalSchema: (limits: DecimalLimits) =>
      z.string().transform((text, context) => parseDecimal(text, limits, context)),
    createOptionalDecimalSchema: (limits: DecimalLimits) =>
      z.string().transform((text, context) => (text.trim() === '' ? null : parseDecimal(text, limits, context))),
    createTextSchema: (limits: TextLimits) => createTrimmedTextSchema(limits).min(1, t('validation.required')),
    createOptionalTextSchema: (limits: TextLimits) => createTrimmedTextSchema(limits).transform((text) => text || null),
    /** For select, choice and date fields, which hold '' until a value is chosen. */
    createChoiceSchema: () => z.string().min(1, t('validation.choiceRequired')),
  };
}

export type FieldSchemas = ReturnType<typeof createFieldSchemas>;

/** Schema builders that turn a form's text into record values, with translated errors. */
export function useFieldSchemas(): FieldSchemas {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return useMemo(() => createFieldSchemas(t, formatter), [t, formatter]);
}
