import Calculator from 'lucide-react-native/icons/calculator';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { BottomSheet } from '@/components/overlays/bottom-sheet';
import { getToday } from '@/domain/calendar-date';
import type { CropIdentity } from '@/domain/crop';
import { findHarvestQuote } from '@/domain/quote';
import { proposeSeason } from '@/domain/season';
import type { SiloReference } from '@/features/silos/silo-reference';
import { getCropName } from '@/i18n/labels';
import { useAppSelector } from '@/store/hooks';
import { selectActiveSeason, selectSeasonById } from '@/store/selectors/seasons';
import { spacing } from '@/theme/tokens';
import { PocketPriceCalculator } from './pocket-price-calculator';
import { usePocketPrice } from './use-pocket-price';
import { useQuotes } from './use-quotes';

export interface CalculatedPrice {
  price: number;
  /** The quote's contract month, or null for a typed SAFEX price. */
  contractMonth: string | null;
  silo: SiloReference;
}

interface PriceCalculatorActionProps {
  crop: CropIdentity;
  silo: SiloReference;
  /** The season whose harvest month is preselected. Defaults to the active season. */
  seasonId?: string;
  /** The plan whose budget may already count transport. */
  planId?: string | null;
  onApply: (calculatedPrice: CalculatedPrice) => void;
}

/** A text button for below a price field, which opens the pocket price calculator in a sheet. */
export function PriceCalculatorAction(props: PriceCalculatorActionProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function openCalculator() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <View style={styles.action}>
      <Button variant="text" icon={Calculator} label={t('market.calculator.open')} onPress={openCalculator} />
      {isOpen && <CalculatorSheet {...props} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

function CalculatorSheet({
  crop,
  silo,
  seasonId,
  planId,
  onApply,
  onClose,
}: PriceCalculatorActionProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const feed = useQuotes(true);
  const season = useAppSelector((state) => selectSeasonById(state, seasonId) ?? selectActiveSeason(state));
  const harvestQuote = findHarvestQuote(feed.quotes, crop.crop, season ?? proposeSeason(getToday()));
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
      <PocketPriceCalculator calculation={calculation} planId={planId} isInSheet />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // Cancels the button's padding, so its icon aligns with the field above.
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginLeft: -spacing.md, marginVertical: -spacing.sm },
});
