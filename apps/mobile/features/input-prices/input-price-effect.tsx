import { memo, useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { RecordEdit, Season } from '@/api/records';
import { RowCard } from '@/components/card';
import { CheckboxRow } from '@/components/checkbox-row';
import { SectionHeader } from '@/components/section-header';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { PortfolioComparison } from '@/features/reuse/portfolio-comparison';
import { selectPortfolioBySeason } from '@/store/selectors/portfolio';
import { previewPortfolio } from '@/store/selectors/preview';
import { selectRecordTables } from '@/store/selectors/record-tables';
import type { InputPriceEditor } from './use-input-price-form';

/** Renders nothing unless unlinked cost lines have the typed name and unit. */
export function MatchingLinesCheckbox({ editor: { form, control, listMatchingLines } }: { editor: InputPriceEditor }) {
  const { t } = useTranslation();
  const [name, pricing, isChecked] = useWatch({ control, name: ['name', 'pricing', 'linksMatchingLines'] });
  const count = listMatchingLines(name, pricing.unit).length;
  if (count === 0) return null;
  return (
    <RowCard>
      <CheckboxRow
        title={t('inputPrices.editor.linkLines', { count })}
        subtitle={t('inputPrices.editor.linkLinesDescription')}
        isChecked={isChecked}
        onToggle={() => form.setValue('linksMatchingLines', !isChecked, { shouldDirty: true })}
      />
    </RowCard>
  );
}

/** Renders nothing while the form is invalid or no cost line would use the price. */
export function InputPriceEffect({ season, editor }: { season: Season; editor: InputPriceEditor }) {
  const { control, schema, buildEdits, linkedLineCount } = editor;
  const values = useWatch({ control });
  const edits = useMemo(() => {
    const { data } = schema.safeParse(values);
    return data && (linkedLineCount > 0 || data.linksMatchingLines) ? buildEdits(data) : null;
  }, [schema, values, linkedLineCount, buildEdits]);
  // The preview recalculates every plan that uses the price, so it renders after the keystroke.
  const deferredEdits = useDeferredValue(edits);
  return deferredEdits && <EffectPreview season={season} edits={deferredEdits} />;
}

const EffectPreview = memo(function EffectPreview({ season, edits }: { season: Season; edits: RecordEdit[] }) {
  const { t } = useTranslation();
  const records = useScreenSelector(selectRecordTables);
  const current = useScreenSelector((state) => selectPortfolioBySeason(state, season.id));
  return (
    <>
      <SectionHeader
        title={t('inputPrices.editor.previewTitle')}
        caption={t('inputPrices.editor.previewCaption', { season: season.label })}
      />
      <PortfolioComparison current={current} preview={previewPortfolio(records, season.id, edits)} />
    </>
  );
});
