import type Big from 'big.js';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Truck from 'lucide-react-native/icons/truck';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '@/api/generated/limits';
import { Button } from '@/components/button';
import { ChipGroup } from '@/components/chip';
import { FieldLayout } from '@/components/forms/field-layout';
import { NumberField } from '@/components/forms/number-field';
import { Notice } from '@/components/notice';
import { findTransportLines } from '@/domain/pocket-price';
import { SiloSelect } from '@/features/silos/silo-field';
import { hasSilo } from '@/features/silos/silo-reference';
import { useFormatter } from '@/i18n/use-formatter';
import { useAppSelector } from '@/store/hooks';
import { selectBudgetByPlan, selectCostLinesByPlan } from '@/store/selectors/budgets';
import { CustomBasisSheet } from './custom-basis-sheet';
import { PocketPriceBreakdown } from './pocket-price-breakdown';
import { QuoteStatusNotice } from './quote-notices';
import { TYPED_SOURCE, type PocketPriceCalculation } from './use-pocket-price';

interface PocketPriceCalculatorProps {
  calculation: PocketPriceCalculation;
  /** The plan whose budget may already count transport. */
  planId?: string | null;
  breakEvenPrice?: Big | null;
  isInSheet?: boolean;
  /** Rendered directly below the result. */
  children?: ReactNode;
}

/** Turns a quote or a typed SAFEX price into a pocket price. Its parent holds the state, from `usePocketPrice`. */
export function PocketPriceCalculator({
  calculation,
  planId,
  breakEvenPrice,
  isInSheet,
  children,
}: PocketPriceCalculatorProps) {
  const { t } = useTranslation();
  const { formatMonth, formatRandPerTonne } = useFormatter();
  const budget = useAppSelector((state) => selectBudgetByPlan(state, planId));
  const costLines = useAppSelector((state) => selectCostLinesByPlan(state, planId));
  const [isEditingDeductions, setIsEditingDeductions] = useState(false);
  const { feed, quotes, quote, silo, delivery, deductions, pocketPrice, storablePrice, selectSource } = calculation;

  const transportLineNames = findTransportLines({ budget, costLines })
    .map(({ label }) => label)
    .join(', ');
  const sourceOptions = [
    { value: TYPED_SOURCE, label: t('market.pocket.typed') },
    ...quotes.map(({ contractMonth }) => ({ value: contractMonth, label: formatMonth(contractMonth) })),
  ];
  const { min, max } = limits.CropPlan.planPrice;
  const editButtonProps = { icon: SlidersHorizontal, onPress: () => setIsEditingDeductions(true) };

  return (
    <>
      {delivery.crop !== 'other' && <QuoteStatusNotice feed={feed} />}
      {quotes.length > 0 && (
        <FieldLayout label={t('market.pocket.contractMonth')}>
          <ChipGroup
            isScrollable
            label={t('market.pocket.contractMonth')}
            options={sourceOptions}
            value={quote?.contractMonth ?? TYPED_SOURCE}
            onChange={selectSource}
          />
        </FieldLayout>
      )}
      {!quote && (
        <NumberField
          control={calculation.control}
          name="typedPrice"
          label={t('market.pocket.safexPrice')}
          unit={t('terms.units.randPerTonne')}
          limits={limits.Quote.price}
          returnKeyType="done"
          // Otherwise the default month would replace the typed price when quotes arrive.
          onChangeText={() => selectSource(TYPED_SOURCE)}
        />
      )}
      <SiloSelect
        label={t('market.pocket.silo')}
        hint={hasSilo(silo) ? undefined : t('market.pocket.chooseSilo')}
        value={silo}
        onChange={calculation.selectSilo}
        isInSheet={isInSheet}
      />
      {hasSilo(silo) && deductions.basis === null && (
        <>
          <Notice tone="warning" message={t('market.pocket.unavailable')} />
          <Button {...editButtonProps} variant="tonal" label={t('market.deductions.enterBasis')} />
        </>
      )}
      <PocketPriceBreakdown calculation={calculation} breakEvenPrice={breakEvenPrice} />
      {pocketPrice && storablePrice === null && (
        <Notice
          tone="error"
          message={t('market.pocket.outOfRange', { min: formatRandPerTonne(min), max: formatRandPerTonne(max) })}
        />
      )}
      {!!deductions.transport && transportLineNames !== '' && (
        <Notice
          tone="warning"
          icon={Truck}
          message={t('market.pocket.transportCountedTwice', { names: transportLineNames })}
        />
      )}
      {children}
      {deductions.basis !== null && (
        <Button
          {...editButtonProps}
          variant="text"
          label={deductions.customBasis ? t('market.deductions.edit') : t('market.deductions.add')}
        />
      )}
      {isEditingDeductions && (
        <CustomBasisSheet
          delivery={delivery}
          deductions={deductions}
          transportLineNames={transportLineNames}
          onClose={() => setIsEditingDeductions(false)}
        />
      )}
    </>
  );
}
