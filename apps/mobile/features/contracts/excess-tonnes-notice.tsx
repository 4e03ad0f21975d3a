import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { limits } from '@/api/generated/limits';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { parseValidDecimal } from '@/domain/decimal-input';
import { calculateExcessTonnes } from '@/domain/marketing';
import { useFormatter } from '@/i18n/use-formatter';
import type { ContractForm } from './contract-schema';
import { useSelectedCropPosition } from './use-selected-crop-position';

/** Offers the crop-wide scope when the tonnes exceed the linked plan's harvest, and warns when they exceed the crop's. */
export function ExcessTonnesNotice({ form, contractId }: { form: ContractForm; contractId: string }) {
  const { t } = useTranslation();
  const { formatTonnes } = useFormatter();
  const [scope, cropPlanId, tonnesText] = useWatch({ control: form.control, name: ['scope', 'cropPlanId', 'tonnes'] });
  const position = useSelectedCropPosition(form);
  const tonnes = parseValidDecimal(tonnesText, limits.Contract.tonnes);
  if (tonnes === null || !position || position.summaries.length === 0) return null;

  const otherContracts = position.contracts.filter(({ id }) => id !== contractId);
  const linkedSummary = position.summaries.find(({ plan }) => plan.id === cropPlanId);
  if (scope === 'plan' && linkedSummary && position.summaries.length > 1) {
    const planContracts = otherContracts.filter((contract) => contract.cropPlanId === cropPlanId);
    const planExcess = calculateExcessTonnes(tonnes, planContracts, linkedSummary.projection.productionTonnes);
    if (planExcess.gt(0)) {
      return (
        <>
          <Notice
            tone="warning"
            title={t('contracts.editor.planExcessTitle', { tonnes: formatTonnes(planExcess) })}
            message={t('contracts.editor.planExcessMessage')}
          />
          <Button
            variant="tonal"
            label={t('contracts.editor.applyToCrop')}
            onPress={() => form.setValue('scope', 'crop', { shouldDirty: true })}
          />
        </>
      );
    }
  }

  const cropExcess = calculateExcessTonnes(tonnes, otherContracts, position.productionTonnes);
  if (cropExcess.eq(0)) return null;
  return (
    <Notice
      tone="warning"
      title={t('terms.figures.overMarketed')}
      message={t('contracts.editor.overMarketed', { tonnes: formatTonnes(cropExcess) })}
    />
  );
}
