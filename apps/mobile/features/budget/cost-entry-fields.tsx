import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CostLine, FarmInputPrice } from '@/api/records';
import { Button } from '@/components/button';
import { ChoiceField } from '@/components/forms/choice-field';
import { FieldMessage, FieldRow } from '@/components/forms/field-layout';
import { CostAmountField } from './cost-amount-field';
import type { CostLineValues } from './cost-line-schema';
import { QuantityFields } from './quantity-fields';

const BASIC_ENTRIES: CostLine['entry'][] = ['perHa', 'qtyPrice'];
const ALL_ENTRIES: CostLine['entry'][] = [...BASIC_ENTRIES, 'perTonne', 'percentOfRevenue', 'interest'];

/** The choice of how a line is calculated, and the inputs of that choice. */
export function CostEntryFields({ inputPrices }: { inputPrices: readonly FarmInputPrice[] }) {
  const { t } = useTranslation();
  const { control, getValues, setValue, clearErrors } = useFormContext<CostLineValues>();
  const entry = useWatch({ control, name: 'entry' });
  const [showsAllEntries, setShowsAllEntries] = useState(!BASIC_ENTRIES.includes(entry));
  const entries = showsAllEntries ? ALL_ENTRIES : BASIC_ENTRIES;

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
      />
      {entry === 'perHa' && <CostAmountField name="perHa" unit={t('terms.units.randPerHectare')} isLast />}
      {entry === 'perTonne' && <CostAmountField name="perTonne" unit={t('terms.units.randPerTonne')} isLast />}
      {entry === 'percentOfRevenue' && <CostAmountField name="revenuePercent" unit={t('terms.units.percent')} isLast />}
      {entry === 'interest' && (
        <FieldRow minColumnWidth={120}>
          <CostAmountField name="annualInterestPercent" unit={t('terms.units.percent')} />
          <CostAmountField name="interestMonthCount" isLast />
        </FieldRow>
      )}
      {entry === 'qtyPrice' ? (
        <QuantityFields inputPrices={inputPrices} />
      ) : (
        <FieldMessage hint={t(`budget.line.hints.${entry}`)} />
      )}
      {!showsAllEntries && (
        <Button variant="text" label={t('budget.line.moreEntries')} onPress={() => setShowsAllEntries(true)} />
      )}
    </>
  );
}
