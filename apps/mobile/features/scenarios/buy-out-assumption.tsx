import { zodResolver } from '@hookform/resolvers/zod';
import type Big from 'big.js';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { limits } from '@/api/generated/limits';
import { Button } from '@/components/button';
import { NumberField } from '@/components/forms/number-field';
import { useFieldSchemas } from '@/components/forms/use-field-schemas';
import { Notice } from '@/components/notice';
import { BottomSheet } from '@/components/overlays/bottom-sheet';
import { BUY_OUT_PREMIUM_PERCENT } from '@/domain/outcome';
import { useFormatter } from '@/i18n/use-formatter';

interface BuyOutAssumptionProps {
  price: Big;
  isDefaultPrice: boolean;
  /** `null` restores the default price. */
  onChange: (price: number | null) => void;
}

export function BuyOutAssumption(props: BuyOutAssumptionProps) {
  const { t } = useTranslation();
  const { formatRandPerTonne } = useFormatter();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Notice
        tone="warning"
        icon={Pencil}
        title={t('scenarios.buyOut.assumption')}
        message={t('scenarios.buyOut.changeHint', { price: formatRandPerTonne(props.price) })}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <BuyOutPriceSheet {...props} onClose={() => setIsEditing(false)} />}
    </>
  );
}

function BuyOutPriceSheet({
  price,
  isDefaultPrice,
  onChange,
  onClose,
}: BuyOutAssumptionProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const { formatInputValue } = useFormatter();
  const { createDecimalSchema } = useFieldSchemas();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ price: createDecimalSchema(limits.CropPlan.planPrice) })),
    defaultValues: { price: formatInputValue(price) },
  });

  function applyPrice(newPrice: number | null): void {
    onChange(newPrice);
    onClose();
  }

  return (
    <BottomSheet
      title={t('scenarios.buyOut.title')}
      subtitle={t('scenarios.buyOut.notSaved')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('scenarios.buyOut.apply')} onPress={handleSubmit((values) => applyPrice(values.price))} />
          {!isDefaultPrice && (
            <Button variant="text" label={t('scenarios.buyOut.reset')} onPress={() => applyPrice(null)} />
          )}
        </>
      }
    >
      <NumberField
        control={control}
        name="price"
        label={t('scenarios.buyOut.price')}
        hint={t('scenarios.buyOut.defaultRule', { percent: BUY_OUT_PREMIUM_PERCENT })}
        unit={t('terms.units.randPerTonne')}
        limits={limits.CropPlan.planPrice}
        returnKeyType="done"
      />
    </BottomSheet>
  );
}
