import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { enumValues, limits } from '@/api/generated/limits';
import type { Contract, RecordDraft } from '@/api/records';
import { useFieldSchemas } from '@/components/forms/use-field-schemas';
import { canLinkContract, getContractScope, isDuplicateReference } from '@/domain/contract';
import type { Formatter } from '@/domain/formatter';
import { siloReferenceSchema, toSiloReference } from '@/features/silos/silo-reference';
import { useAppStore } from '@/store/hooks';
import { selectContractsBySeason } from '@/store/selectors/contracts';
import { selectPlanById } from '@/store/selectors/plans';

/** In display order. */
export const CONTRACT_SCOPES = ['crop', 'plan', 'none'] as const;

type ContractSchema = ReturnType<typeof useContractSchema>;
type ContractValues = z.input<ContractSchema>;
type ParsedContractValues = z.output<ContractSchema>;
export type ContractForm = UseFormReturn<ContractValues, unknown, ParsedContractValues>;

/** A stored contract, or the preselected values of a new one. */
export type InitialContract = Partial<Contract> & Pick<Contract, 'seasonId' | 'crop' | 'deliveryMonth'>;

/** Reports a rule across fields on `fieldName`, also while another field is invalid. */
function buildRuleOptions(fieldName: string, message: string) {
  return { path: [fieldName], message, when: () => true };
}

/** The rules read the store when they run, so they include records that synced while the form was open. */
export function useContractSchema(contractId: string, seasonIds: readonly string[]) {
  const { t } = useTranslation();
  const store = useAppStore();
  const { createTextSchema, createOptionalTextSchema, createDecimalSchema, createChoiceSchema } = useFieldSchemas();
  return z
    .object({
      seasonId: z.string().refine((seasonId) => seasonIds.includes(seasonId), t('validation.choiceRequired')),
      reference: createTextSchema(limits.Contract.reference),
      buyer: createOptionalTextSchema(limits.Contract.buyer),
      crop: z.enum(enumValues.Crop),
      cropLabel: createOptionalTextSchema(limits.Contract.cropLabel),
      scope: z.enum(CONTRACT_SCOPES),
      cropPlanId: z.string(),
      tonnes: createDecimalSchema(limits.Contract.tonnes),
      lockedPrice: createDecimalSchema(limits.Contract.lockedPrice),
      silo: siloReferenceSchema,
      deliveryMonth: createChoiceSchema(),
    })
    .refine(
      ({ seasonId, reference }) =>
        !isDuplicateReference(
          { id: contractId, seasonId, reference },
          selectContractsBySeason(store.getState(), seasonId),
        ),
      buildRuleOptions('reference', t('contracts.editor.duplicateReference')),
    )
    .refine(
      ({ crop, cropLabel }) => crop !== 'other' || !!cropLabel,
      buildRuleOptions('cropLabel', t('validation.required')),
    )
    .refine(
      (values) => {
        const plan = selectPlanById(store.getState(), values.cropPlanId);
        return values.scope !== 'plan' || (plan !== undefined && canLinkContract(values, plan));
      },
      buildRuleOptions('cropPlanId', t('validation.choiceRequired')),
    );
}

export function toContractValues(contract: InitialContract, { formatInputValue }: Formatter): ContractValues {
  return {
    seasonId: contract.seasonId,
    reference: contract.reference ?? '',
    buyer: contract.buyer ?? '',
    crop: contract.crop,
    cropLabel: contract.cropLabel ?? '',
    scope: getContractScope(contract),
    cropPlanId: contract.cropPlanId ?? '',
    tonnes: formatInputValue(contract.tonnes),
    lockedPrice: formatInputValue(contract.lockedPrice),
    silo: toSiloReference(contract),
    deliveryMonth: contract.deliveryMonth,
  };
}

export function toContractDraft(id: string, { scope, silo, ...values }: ParsedContractValues): RecordDraft<'contract'> {
  return {
    id,
    ...values,
    ...silo,
    cropLabel: values.crop === 'other' ? values.cropLabel : null,
    cropPlanId: scope === 'plan' ? values.cropPlanId : null,
    appliesToCrop: scope === 'crop',
  };
}
