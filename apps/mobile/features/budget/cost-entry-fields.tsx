import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CostLine, FarmInputPrice } from '@/api/records';
import { Chip } from '@/components/chip';
import { ChoiceField } from '@/components/forms/choice-field';
import { FieldMessage, FieldRow } from '@/components/forms/field-layout';
import { CostAmountField, MIN_AMOUNT_COLUMN_WIDTH } from './cost-amount-field';
import type { CostLineValues } from './cost-line-schema';
import { QuantityFields } from './quantity-fields';

const BASIC_ENTRIES: CostLine['entry'][] = ['perHa', 'qtyPrice'];
const ALL_ENTRIES: CostLine['entry'][] = [...BASIC_ENTRIES, 'perTonne', 'percentOfRevenue', 'interest'];

/** The choice of how a line is calculated, and the inputs of that choice. */
export function CostEntryFields({ inputPrices }: { inputPrices: readonly FarmInputPrice[] }) {
  const { t } = useTranslation();
  const { control, getValues, setValue, clearErrors } = useFormContext<CostLineValues>();
  const entry = useWatch({ control, name: 'entry' });
  const [showsAllEntries, setShowsAllEntries] = useState(false);
  const isExpanded = showsAllEntries || !BASIC_ENTRIES.includes(entry);
  const entries = isExpanded ? ALL_ENTRIES : BASIC_ENTRIES;
  const hint = t(`budget.line.hints.${entry}`);

  function handleEntryChange(newEntry: CostLine['entry']) {
    clearErrors();
    const interestLabel = t('budget.line.entries.interest');
    if (getValues('label') === interestLabel && entry === 'interest') setValue('label', '');
    if (newEntry !== 'interest') return;
    // Interest belongs to no input category, so it must not keep the proposed one.
    setValue('category', 'other');
    if (getValues('label') === '') setValue('label', interestLabel);
  }

  return (
    <>
      <ChoiceField
        control={control}
        name="entry"
        label={t('budget.line.entry')}
        options={entries.map((value) => ({ value, label: t(`budget.line.entries.${value}`) }))}
        onChange={handleEntryChange}
        trailing={!isExpanded && <Chip label={t('budget.line.moreEntries')} onPress={() => setShowsAllEntries(true)} />}
      />
      {entry === 'perHa' && <CostAmountField name="perHa" unit={t('terms.units.randPerHectare')} hint={hint} isLast />}
      {entry === 'qtyPrice' && <QuantityFields inputPrices={inputPrices} />}
      {entry === 'perTonne' && (
        <CostAmountField name="perTonne" unit={t('terms.units.randPerTonne')} hint={hint} isLast />
      )}
      {entry === 'percentOfRevenue' && (
        <CostAmountField name="revenuePercent" unit={t('terms.units.percent')} hint={hint} isLast />
      )}
      {entry === 'interest' && (
        <>
          <FieldRow minColumnWidth={MIN_AMOUNT_COLUMN_WIDTH}>
            <CostAmountField name="annualInterestPercent" unit={t('terms.units.percent')} />
            <CostAmountField name="interestMonthCount" isLast />
          </FieldRow>
          <FieldMessage hint={hint} />
        </>
      )}
    </>
  );
}
