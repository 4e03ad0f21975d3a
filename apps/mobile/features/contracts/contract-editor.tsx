import Trash from 'lucide-react-native/icons/trash';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { limits } from '@/api/generated/limits';
import type { RecordDraft, RecordEdit } from '@/api/records';
import { DateField } from '@/components/forms/date-field';
import { FieldRow } from '@/components/forms/field-layout';
import { NumberField } from '@/components/forms/number-field';
import { SaveButton } from '@/components/forms/save-button';
import { SelectField } from '@/components/forms/select';
import { TextField } from '@/components/forms/text-field';
import { useEditorForm } from '@/components/forms/use-editor-form';
import { IconButton } from '@/components/icon-button';
import { Page } from '@/components/page/page';
import { PageForm } from '@/components/page/page-form';
import { getHarvestMonth } from '@/domain/quote';
import { CropField, CropLabelField } from '@/features/crops/crop-field';
import { useNewRecordId } from '@/features/records/use-new-record-id';
import { useRecordActions } from '@/features/records/use-record-actions';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { SiloField } from '@/features/silos/silo-field';
import { useFormatter } from '@/i18n/use-formatter';
import { selectSeasons } from '@/store/selectors/seasons';
import { ContractValueRow, LockedPriceField } from './contract-price-fields';
import { toContractDraft, toContractValues, useContractSchema, type InitialContract } from './contract-schema';
import { ContractScopeFields } from './contract-scope-fields';
import { ExcessTonnesNotice } from './excess-tonnes-notice';

interface ContractEditorProps {
  contract: InitialContract;
  /** Saved together with the contract when the account has no season. */
  proposedSeason: RecordDraft<'season'>;
}

export function ContractEditor({ contract, proposedSeason }: ContractEditorProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { saveRecords, confirmDelete } = useRecordActions();
  const storedSeasons = useScreenSelector(selectSeasons);
  const newContractId = useNewRecordId();
  const isNew = contract.id === undefined;
  const contractId = contract.id ?? newContractId;
  const seasons = storedSeasons.length > 0 ? storedSeasons : [proposedSeason];
  const seasonIds = seasons.map(({ id }) => id);

  const { form, control, closeEditor, saveButtonProps } = useEditorForm({
    schema: useContractSchema(contractId, seasonIds),
    defaultValues: toContractValues(contract, formatter),
    async onSave(values, closeEditor) {
      const edits: RecordEdit[] = [{ recordType: 'contract', record: toContractDraft(contractId, values) }];
      if (storedSeasons.length === 0) edits.unshift({ recordType: 'season', record: proposedSeason });
      await saveRecords(edits, t('contracts.editor.saved'));
      closeEditor();
    },
  });
  const [seasonId, crop] = useWatch({ control, name: ['seasonId', 'crop'] });
  const season = seasons.find(({ id }) => id === seasonId);

  /** A linked plan and the proposed delivery month belong to one crop and season. */
  function resetDependentFields() {
    const values = form.getValues();
    if (values.seasonId === seasonId && values.crop === crop) return;
    if (values.scope === 'plan') form.setValue('scope', 'crop', { shouldDirty: true });
    form.setValue('cropPlanId', '', { shouldValidate: true });

    const newSeason = seasons.find(({ id }) => id === values.seasonId);
    const isMonthProposed = isNew && season && values.deliveryMonth === getHarvestMonth(crop, season);
    if (newSeason && isMonthProposed) form.setValue('deliveryMonth', getHarvestMonth(values.crop, newSeason));
  }

  function deleteContract() {
    const { reference = '', tonnes } = contract;
    void confirmDelete({
      recordType: 'contract',
      id: contractId,
      title: t('contracts.editor.deleteTitle', { reference }),
      message: t('contracts.editor.deleteMessage', { tonnes: formatter.formatTonnes(tonnes) }),
      deletedMessage: t('contracts.editor.deleted'),
      onConfirmed: closeEditor,
    });
  }

  return (
    <Page
      tone="warning"
      title={isNew ? t('contracts.editor.newTitle') : t('contracts.editor.editTitle')}
      subtitle={season && t('contracts.season', { label: season.label })}
      actions={
        !isNew && (
          <IconButton icon={Trash} color="error" label={t('contracts.editor.delete')} onPress={deleteContract} />
        )
      }
    >
      <PageForm
        footer={
          <>
            <ContractValueRow form={form} />
            <SaveButton {...saveButtonProps} />
          </>
        }
      >
        <FieldRow>
          <TextField
            control={control}
            name="reference"
            label={t('contracts.editor.reference')}
            placeholder={t('contracts.editor.referencePlaceholder')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <TextField
            control={control}
            name="buyer"
            label={t('contracts.editor.buyer')}
            placeholder={t('common.optional')}
            autoCapitalize="words"
          />
        </FieldRow>
        <FieldRow>
          <CropField control={control} name="crop" onChange={resetDependentFields} />
          {(seasons.length > 1 || !season) && (
            <SelectField
              control={control}
              name="seasonId"
              label={t('terms.recordTypes.season')}
              options={seasons.map(({ id, label }) => ({ value: id, label }))}
              onChange={resetDependentFields}
            />
          )}
        </FieldRow>
        {crop === 'other' && <CropLabelField control={control} name="cropLabel" />}
        <NumberField
          control={control}
          name="tonnes"
          label={t('terms.figures.tonnes')}
          unit={t('terms.units.t')}
          limits={limits.Contract.tonnes}
        />
        <ExcessTonnesNotice form={form} contractId={contractId} />
        <LockedPriceField form={form} season={season} />
        <FieldRow>
          <SiloField control={control} name="silo" label={t('common.silo.delivery')} isOptional />
          <DateField control={control} name="deliveryMonth" label={t('contracts.editor.deliveryMonth')} isMonthOnly />
        </FieldRow>
        <ContractScopeFields form={form} />
      </PageForm>
    </Page>
  );
}
