import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { limits } from '@/api/generated/limits';
import { NumberField } from '@/components/forms/number-field';
import type { CostLineField } from '@/domain/cost-line';
import type { CostLineValues } from './cost-line-schema';

interface CostAmountFieldProps {
  name: CostLineField;
  unit?: string;
  hint?: string;
  isLast?: boolean;
}

/** Keeps an amount beside its unit at 320 dp. */
export const MIN_AMOUNT_COLUMN_WIDTH = 135;

const LAST_INPUT_PROPS = { returnKeyType: 'done' } as const;

export function CostAmountField({ name, isLast, ...props }: CostAmountFieldProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<CostLineValues>();
  return (
    <NumberField
      {...props}
      control={control}
      name={name}
      label={t(`budget.line.fields.${name}`)}
      limits={limits.CostLine[name]}
      {...(isLast && LAST_INPUT_PROPS)}
    />
  );
}
