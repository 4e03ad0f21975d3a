import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CropPlan } from '@/api/records';
import { RowCardSegment } from '@/components/card';
import { SelectChip } from '@/components/forms/select-chip';
import { CropTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { PageList } from '@/components/page/page-content';
import { PageFooter } from '@/components/page/page-footer';
import { SectionHeader } from '@/components/section-header';
import { isBudgetEmpty } from '@/domain/budget-copy';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { NoBudgetState } from './no-budget-state';
import { selectOtherSummaries, selectSeasonsWithOtherBudgets } from './selectors';
import { useBudgetCopyForm } from './use-budget-copy-form';
import { useBudgetRowProps } from './use-budget-row-props';

/** The budgets, of any season, that can be copied onto `targetPlan`. */
export function SourcePlanList({ targetPlan }: { targetPlan: CropPlan }) {
  const { t } = useTranslation();
  const getRowProps = useBudgetRowProps();
  const [selectedSeasonId, setSelectedSeasonId] = useState(targetPlan.seasonId);
  const seasons = useScreenSelector((state) => selectSeasonsWithOtherBudgets(state, targetPlan.id));
  const season = seasons.find(({ id }) => id === selectedSeasonId) ?? seasons[0];
  const summaries = useScreenSelector((state) => selectOtherSummaries(state, season?.id, targetPlan));
  const sources = summaries.filter((summary) => !isBudgetEmpty(summary));
  const { form, submitForm, saveButtonProps } = useBudgetCopyForm({ sourcePlanId: '', targetPlanIds: [targetPlan.id] });
  if (!season) return <NoBudgetState />;

  function copyBudget(sourcePlanId: string) {
    form.setValue('sourcePlanId', sourcePlanId);
    void submitForm();
  }

  const seasonChip = (
    <SelectChip
      label={t('terms.recordTypes.season')}
      options={seasons.map(({ id, label }) => ({ value: id, label }))}
      value={season.id}
      onChange={setSelectedSeasonId}
    />
  );

  return (
    <>
      <PageList
        isContiguous
        data={sources}
        keyExtractor={({ plan }) => plan.id}
        header={<SectionHeader title={t('reuse.copyBudget.fromHeading')} trailing={seasonChip} />}
        renderItem={({ item, index }) => (
          <RowCardSegment isFirst={index === 0} isLast={index === sources.length - 1}>
            <ListRow
              {...getRowProps(item)}
              leading={<CropTile crop={item.plan.crop} />}
              onPress={() => copyBudget(item.plan.id)}
            />
          </RowCardSegment>
        )}
      />
      {saveButtonProps.error !== undefined && (
        <PageFooter>
          <Notice tone="error" message={saveButtonProps.error} />
        </PageFooter>
      )}
    </>
  );
}
