import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { limits } from '@/api/generated/limits';
import { NumberField } from '@/components/forms/number-field';
import { SaveButton } from '@/components/forms/save-button';
import { useDiscardConfirmation } from '@/components/forms/use-discard-guard';
import { useEditorForm } from '@/components/forms/use-editor-form';
import { useFieldSchemas } from '@/components/forms/use-field-schemas';
import { IconButton } from '@/components/icon-button';
import { BottomSheet } from '@/components/overlays/bottom-sheet';
import type { Delivery, SiloDeductions } from '@/domain/pocket-price';
import { useNewRecordId } from '@/features/records/use-new-record-id';
import { useRecordActions } from '@/features/records/use-record-actions';
import { getSiloName, selectSilos } from '@/features/silos/silo-reference';
import { getCropName, joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { useAppSelector } from '@/store/hooks';

interface CustomBasisSheetProps {
  delivery: Delivery;
  deductions: SiloDeductions;
  /** The budget lines that already count transport, or '' without any. */
  transportLineNames: string;
  onClose: () => void;
}

const FIELD_LIMITS = limits.CustomSiloBasis;

/** Edits the farmer's own basis, handling and transport for one silo and crop. */
export function CustomBasisSheet({ delivery, deductions, transportLineNames, onClose }: CustomBasisSheetProps) {
  const { t } = useTranslation();
  const { formatInputValue, formatRandPerTonne } = useFormatter();
  const { createDecimalSchema, createOptionalDecimalSchema } = useFieldSchemas();
  const { saveRecords, confirmDelete } = useRecordActions();
  const confirmDiscard = useDiscardConfirmation();
  const newRecordId = useNewRecordId();
  const name = joinDetails(getCropName(delivery, t), getSiloName(delivery, useAppSelector(selectSilos)));
  const { customBasis, publishedBasis } = deductions;

  const { form, control, saveButtonProps } = useEditorForm({
    schema: z.object({
      basis: publishedBasis ? createOptionalDecimalSchema(FIELD_LIMITS.basis) : createDecimalSchema(FIELD_LIMITS.basis),
      handling: createOptionalDecimalSchema(FIELD_LIMITS.handling),
      transport: createOptionalDecimalSchema(FIELD_LIMITS.transport),
    }),
    defaultValues: {
      basis: formatInputValue(customBasis?.basis),
      handling: formatInputValue(customBasis?.handling),
      transport: formatInputValue(customBasis?.transport),
    },
    async onSave(values, closeEditor) {
      const { crop: commodity, ...siloAndLabel } = delivery;
      const record = { id: customBasis?.id ?? newRecordId, commodity, ...siloAndLabel, ...values };
      await saveRecords([{ recordType: 'customSiloBasis', record }], t('market.deductions.saved'));
      closeEditor(onClose);
    },
  });

  async function requestClose() {
    if (!form.formState.isDirty || (await confirmDiscard())) onClose();
  }

  function deleteDeductions(id: string) {
    void confirmDelete({
      recordType: 'customSiloBasis',
      id,
      title: t('market.deductions.deleteTitle'),
      message: t('market.deductions.deleteMessage', { name }),
      deletedMessage: t('market.deductions.deleted'),
      onConfirmed: onClose,
    });
  }

  const basisHint = t('market.deductions.basisHint');
  const fieldProps = { control, unit: t('terms.units.randPerTonne') };
  return (
    <BottomSheet
      title={t('market.deductions.title')}
      subtitle={name}
      onClose={requestClose}
      actions={
        customBasis && (
          <IconButton
            icon={Trash}
            color="error"
            label={t('market.deductions.delete')}
            onPress={() => deleteDeductions(customBasis.id)}
          />
        )
      }
      footer={<SaveButton {...saveButtonProps} />}
    >
      <NumberField
        {...fieldProps}
        name="basis"
        label={t('market.pocket.ownBasis')}
        limits={FIELD_LIMITS.basis}
        hint={
          publishedBasis
            ? `${basisHint} ${t('market.deductions.publishedBasisHint', { price: formatRandPerTonne(publishedBasis.basis) })}`
            : basisHint
        }
      />
      <NumberField
        {...fieldProps}
        name="handling"
        label={t('market.pocket.ownHandling')}
        limits={FIELD_LIMITS.handling}
        placeholder={t('common.optional')}
      />
      <NumberField
        {...fieldProps}
        name="transport"
        label={t('market.pocket.ownTransport')}
        limits={FIELD_LIMITS.transport}
        placeholder={t('common.optional')}
        returnKeyType="done"
        hint={
          transportLineNames
            ? t('market.deductions.budgetTransportHint', { names: transportLineNames })
            : t('market.deductions.transportHint')
        }
      />
    </BottomSheet>
  );
}
