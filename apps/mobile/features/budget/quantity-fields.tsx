import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FarmInputPrice } from '@/api/records';
import { RowCard } from '@/components/card';
import { CheckboxRow } from '@/components/checkbox-row';
import { FieldMessage, FieldRow } from '@/components/forms/field-layout';
import { Select } from '@/components/forms/select';
import { describeUnitPrice, getUnitName, joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { CostAmountField, MIN_AMOUNT_COLUMN_WIDTH } from './cost-amount-field';
import { OWN_PRICE, type CostLineValues } from './cost-line-schema';
import { PackSizeField, PricedPerField, UnitField } from './pricing-fields';
import { toPricingValues } from './pricing-schema';

/** The inputs of a quantity × unit price line, priced by hand or by an entry of `inputPrices`. */
export function QuantityFields({ inputPrices }: { inputPrices: readonly FarmInputPrice[] }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { control, getValues, setValue, clearErrors } = useFormContext<CostLineValues>();
  const [inputPriceId, addsToPriceList] = useWatch({
    control,
    name: ['inputPriceId', 'addsToPriceList'],
  });
  const linkedPrice = inputPrices.find(({ id }) => id === inputPriceId);
  const quantityUnit = linkedPrice && `${getUnitName(linkedPrice.unit, t)}/${t('terms.units.hectare')}`;

  function selectPriceSource(id: string) {
    setValue('inputPriceId', id, { shouldDirty: true });
    const inputPrice = inputPrices.find((candidate) => candidate.id === id);
    if (!inputPrice) return;
    if (['', linkedPrice?.name].includes(getValues('label'))) setValue('label', inputPrice.name);
    setValue('category', inputPrice.category);
    setValue('pricing', toPricingValues(inputPrice, formatter));
    setValue('unitPrice', formatter.formatInputValue(inputPrice.price));
    setValue('addsToPriceList', false);
    clearErrors(['label', 'pricing', 'unitPrice']);
  }

  const priceOptions = inputPrices.map((inputPrice) => ({
    value: inputPrice.id,
    label: joinDetails(
      inputPrice.name,
      describeUnitPrice({ ...inputPrice, unitPrice: inputPrice.price }, t, formatter),
    ),
  }));

  return (
    <>
      {inputPrices.length > 0 && (
        <Select
          label={t('budget.line.priceSource')}
          hint={linkedPrice && t('budget.line.listedPriceHint')}
          options={[{ value: OWN_PRICE, label: t('budget.line.ownPrice') }, ...priceOptions]}
          value={linkedPrice?.id ?? OWN_PRICE}
          onChange={selectPriceSource}
        />
      )}
      <FieldRow minColumnWidth={MIN_AMOUNT_COLUMN_WIDTH}>
        <CostAmountField name="qtyPerHa" unit={quantityUnit} isLast={linkedPrice !== undefined} />
        {!linkedPrice && <UnitField />}
      </FieldRow>
      {!linkedPrice && (
        <>
          <FieldRow minColumnWidth={MIN_AMOUNT_COLUMN_WIDTH}>
            <CostAmountField name="unitPrice" unit={t('terms.units.rand')} isLast />
            <PricedPerField />
          </FieldRow>
          <PackSizeField />
          <FieldMessage hint={t('budget.line.hints.qtyPrice')} />
          <RowCard>
            <CheckboxRow
              aria-label={t('budget.line.addToPriceList')}
              title={t('budget.line.addToPriceList')}
              subtitle={t('budget.line.addToPriceListDescription')}
              isChecked={addsToPriceList}
              onToggle={() => {
                setValue('addsToPriceList', !addsToPriceList, { shouldDirty: true });
                clearErrors(['label', 'unitPrice']);
              }}
            />
          </RowCard>
        </>
      )}
    </>
  );
}
