import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { limits } from '@/api/generated/limits';
import { useFieldSchemas } from '@/components/forms/use-field-schemas';
import { getToday } from '@/domain/calendar-date';
import { sortByKey } from '@/domain/collections';
import type { CropIdentity } from '@/domain/crop';
import { calculatePocketPrice, resolveDeductions } from '@/domain/pocket-price';
import { toSiloReference, type SiloReference } from '@/features/silos/silo-reference';
import { useAppSelector } from '@/store/hooks';
import { selectCustomBasisRecords } from '@/store/selectors/custom-basis';
import type { QuoteFeed } from './use-quotes';

/** The price source that is not a contract month. */
export const TYPED_SOURCE = 'typed';

interface PocketPriceOptions {
  feed: QuoteFeed;
  crop: CropIdentity;
  /** Both defaults apply until the farmer chooses, so they can arrive after the first render. */
  defaultContractMonth: string | undefined;
  defaultSilo: Partial<SiloReference> | undefined;
}

export type PocketPriceCalculation = ReturnType<typeof usePocketPrice>;

/** The inputs and result of PocketPriceCalculator. */
export function usePocketPrice({ feed, crop, defaultContractMonth, defaultSilo }: PocketPriceOptions) {
  const publishedRows = useAppSelector((state) => state.market.basis.items);
  const customRecords = useAppSelector(selectCustomBasisRecords);
  const [selectedSource, selectSource] = useState<string>();
  const [selectedSilo, selectSilo] = useState<SiloReference>();

  const typedPriceSchema = useFieldSchemas().createOptionalDecimalSchema(limits.Quote.price);
  const { control } = useForm({
    resolver: zodResolver(z.object({ typedPrice: typedPriceSchema })),
    defaultValues: { typedPrice: '' },
    mode: 'onTouched',
  });
  const typedPrice = typedPriceSchema.safeParse(useWatch({ control, name: 'typedPrice' })).data ?? null;

  const quotes = sortByKey(
    feed.quotes.filter(({ commodity }) => commodity === crop.crop),
    ({ contractMonth }) => contractMonth,
  );
  const quote = quotes.find(({ contractMonth }) => contractMonth === (selectedSource ?? defaultContractMonth));
  const safexPrice = quote?.price ?? typedPrice;

  const silo = selectedSilo ?? toSiloReference(defaultSilo);
  const delivery = { crop: crop.crop, cropLabel: crop.crop === 'other' ? (crop.cropLabel ?? null) : null, ...silo };
  const deductions = resolveDeductions(delivery, publishedRows, customRecords, getToday());
  const pocketPrice = safexPrice === null ? null : calculatePocketPrice(safexPrice, deductions);
  const { min, max } = limits.CropPlan.planPrice;

  return {
    feed,
    quotes,
    quote,
    safexPrice,
    silo,
    delivery,
    deductions,
    pocketPrice,
    /** `pocketPrice` when a plan or contract can store it. */
    storablePrice: pocketPrice?.gte(min) && pocketPrice.lte(max) ? pocketPrice.toNumber() : null,
    control,
    selectSource,
    selectSilo,
  };
}
