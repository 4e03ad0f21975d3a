import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { limits } from '@/api/generated/limits';
import type { FarmInputPrice, Season } from '@/api/records';
import { FieldMessage, FieldRow } from '@/components/forms/field-layout';
import { NumberField } from '@/components/forms/number-field';
import { SaveButton } from '@/components/forms/save-button';
import { SelectField } from '@/components/forms/select';
import { TextField } from '@/components/forms/text-field';
import { IconButton } from '@/components/icon-button';
import { MissingRecordPage } from '@/components/page/missing-record';
import { Page } from '@/components/page/page';
import { PageForm } from '@/components/page/page-form';
import { COST_CATEGORIES } from '@/domain/cost-line';
import { PackSizeField, PricedPerField, UnitField } from '@/features/budget/pricing-fields';
import { useRecordActions } from '@/features/records/use-record-actions';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { describeUnitPrice, getUnitName } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { selectInputPriceById } from '@/store/selectors/season-costs';
import { selectSeasonById } from '@/store/selectors/seasons';
import { InputPriceEffect, MatchingLinesCheckbox } from './input-price-effect';
import { useInputPriceForm } from './use-input-price-form';

export function InputPriceEditorScreen() {
  const { seasonId, inputPriceId } = useLocalSearchParams<{ seasonId?: string; inputPriceId?: string }>();
  const inputPrice = useScreenSelector((state) => selectInputPriceById(state, inputPriceId));
  const season = useScreenSelector((state) => selectSeasonById(state, inputPriceId ? inputPrice?.seasonId : seasonId));
  return season ? <InputPriceForm season={season} inputPrice={inputPrice} /> : <MissingRecordPage />;
}

function InputPriceForm({ season, inputPrice }: { season: Season; inputPrice?: FarmInputPrice }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { confirmDelete } = useRecordActions();
  const editor = useInputPriceForm(season.id, inputPrice);
  const { form, control, closeEditor, saveButtonProps, linkedLineCount, fixedUnit } = editor;
  // The units differ when another phone links a line, or changes the unit, while the form is open.
  const hasFixedUnit = useWatch({ control, name: 'pricing.unit' }) === fixedUnit;
  const fixedUnitText = fixedUnit ? t('inputPrices.editor.fixedUnit', { unit: getUnitName(fixedUnit, t) }) : undefined;

  function deleteInputPrice({ id, name, unit, packSize, price }: FarmInputPrice) {
    const priceText = describeUnitPrice({ unit, packSize, unitPrice: price }, t, formatter);
    void confirmDelete({
      recordType: 'farmInputPrice',
      id,
      title: t('inputPrices.editor.deleteTitle', { name }),
      message: t('inputPrices.editor.deleteMessage', { count: linkedLineCount, price: priceText }),
      deletedMessage: t('inputPrices.editor.deleted'),
      onConfirmed: closeEditor,
    });
  }

  const deleteButton = inputPrice && (
    <IconButton
      icon={Trash}
      color="error"
      label={t('inputPrices.editor.delete')}
      onPress={() => deleteInputPrice(inputPrice)}
    />
  );

  return (
    <FormProvider {...form}>
      <Page
        title={inputPrice ? t('inputPrices.editor.editTitle') : t('inputPrices.editor.newTitle')}
        subtitle={season.label}
        actions={deleteButton}
      >
        <PageForm footer={<SaveButton {...saveButtonProps} />}>
          <TextField
            control={control}
            name="name"
            label={t('budget.line.label')}
            placeholder={t('inputPrices.editor.namePlaceholder')}
          />
          <FieldRow>
            <SelectField
              control={control}
              name="category"
              label={t('budget.line.category')}
              options={COST_CATEGORIES.map((value) => ({ value, label: t(`terms.costCategories.${value}`) }))}
            />
            {!hasFixedUnit && <UnitField />}
          </FieldRow>
          {!hasFixedUnit && <FieldMessage error={fixedUnitText} />}
          <FieldRow minColumnWidth={130}>
            <NumberField
              control={control}
              name="price"
              label={t('inputPrices.editor.price')}
              hint={t('inputPrices.editor.priceHint')}
              unit={t('terms.units.rand')}
              limits={limits.FarmInputPrice.price}
              returnKeyType="done"
            />
            <PricedPerField />
          </FieldRow>
          <PackSizeField />
          <MatchingLinesCheckbox editor={editor} />
          <InputPriceEffect season={season} editor={editor} />
          {hasFixedUnit && <FieldMessage hint={fixedUnitText} />}
        </PageForm>
      </Page>
    </FormProvider>
  );
}
