import Calculator from 'lucide-react-native/icons/calculator';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { limits } from '@/api/generated/limits';
import type { RecordDraft } from '@/api/records';
import { Button } from '@/components/button';
import type { FormFieldProps } from '@/components/forms/form-field-props';
import { NumberField } from '@/components/forms/number-field';
import { BottomSheet } from '@/components/overlays/bottom-sheet';
import { CROPS, type CropIdentity } from '@/domain/crop';
import type { DecimalLimits } from '@/domain/decimal-input';
import { findHarvestQuote } from '@/domain/quote';
import type { SiloReference } from '@/features/silos/silo-reference';
import { getCropName } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { spacing } from '@/theme/tokens';
import { HarvestMonthNotice } from './harvest-month-notice';
import { PocketPriceCalculator } from './pocket-price-calculator';
import { usePocketPrice } from './use-pocket-price';
import { useQuotes } from './use-quotes';

interface CalculatedPrice {
  price: number;
  /** The quote's contract month, or null for a typed SAFEX price. */
  contractMonth: string | null;
  silo: SiloReference;
}

interface CalculatorProps {
  crop: CropIdentity;
  silo: SiloReference;
  /** The season whose harvest month is preselected. It can be one that the form has not saved yet. */
  season: RecordDraft<'season'> | undefined;
  /** The plan whose budget may already count transport. */
  planId?: string;
  onApply: (calculatedPrice: CalculatedPrice) => void;
}

type FarmPriceFieldProps<Values extends FieldValues, Output> = Omit<FormFieldProps<Values, Output>, 'hint'> &
  Omit<CalculatorProps, 'crop'> & {
    limits: DecimalLimits;
    /** The form's unvalidated values. */
    cropValues: { crop: string; cropLabel: string };
  };

/** Custom deductions are stored per crop, so the calculator needs a valid one. */
function parseCrop(values: { crop: string; cropLabel: string }): CropIdentity | undefined {
  const crop = CROPS.find((candidate) => candidate === values.crop);
  if (crop !== 'other') return crop && { crop };
  const cropLabel = values.cropLabel.trim();
  const isValidLabel = cropLabel !== '' && cropLabel.length <= limits.CustomSiloBasis.cropLabel.maxLength;
  return isValidLabel ? { crop, cropLabel } : undefined;
}

/** A price after silo deductions, with a button that fills it in from the pocket price calculator. */
export function FarmPriceField<Values extends FieldValues, Output>({
  cropValues,
  silo,
  season,
  planId,
  onApply,
  ...fieldProps
}: FarmPriceFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { formatInputValue } = useFormatter();
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  const [isOpen, setIsOpen] = useState(false);
  const crop = parseCrop(cropValues);

  function openCalculator() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function applyPrice(calculatedPrice: CalculatedPrice) {
    field.onChange(formatInputValue(calculatedPrice.price));
    onApply(calculatedPrice);
  }

  return (
    <>
      <NumberField
        {...fieldProps}
        hint={t('terms.farmPriceHint')}
        unit={t('terms.units.randPerTonne')}
        returnKeyType="done"
      />
      {crop && (
        <View style={styles.action}>
          <Button variant="text" icon={Calculator} label={t('market.calculator.open')} onPress={openCalculator} />
          {isOpen && (
            <CalculatorSheet
              crop={crop}
              silo={silo}
              season={season}
              planId={planId}
              onApply={applyPrice}
              onClose={() => setIsOpen(false)}
            />
          )}
        </View>
      )}
    </>
  );
}

function CalculatorSheet({ crop, silo, season, planId, onApply, onClose }: CalculatorProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const feed = useQuotes(true);
  const harvestQuote = season && findHarvestQuote(feed.quotes, crop.crop, season);
  const calculation = usePocketPrice({
    feed,
    crop,
    defaultContractMonth: harvestQuote?.contractMonth,
    defaultSilo: silo,
  });
  const { storablePrice: price, quote } = calculation;

  function applyPrice() {
    if (price === null) return;
    onApply({ price, contractMonth: quote?.contractMonth ?? null, silo: calculation.silo });
    onClose();
  }

  return (
    <BottomSheet
      title={t('market.calculator.title')}
      subtitle={getCropName(crop, t)}
      onClose={onClose}
      footer={<Button label={t('market.calculator.apply')} disabled={price === null} onPress={applyPrice} />}
    >
      <PocketPriceCalculator calculation={calculation} planId={planId} isInSheet>
        <HarvestMonthNotice calculation={calculation} season={season} />
      </PocketPriceCalculator>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // Cancels the button's padding, so its icon aligns with the field above.
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginLeft: -spacing.md, marginVertical: -spacing.sm },
});
