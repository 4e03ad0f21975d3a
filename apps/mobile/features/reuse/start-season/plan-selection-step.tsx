import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Season } from '@/api/records';
import { Button } from '@/components/button';
import { RowCardSegment } from '@/components/card';
import { toggleValue } from '@/components/checkbox-row';
import { FieldMessage, FieldRow } from '@/components/forms/field-layout';
import { Select } from '@/components/forms/select';
import { PageList } from '@/components/page/page-content';
import { PageFooter } from '@/components/page/page-footer';
import { SectionHeader } from '@/components/section-header';
import { sumBy } from '@/domain/decimal';
import { buildPlanCopy } from '@/domain/season-copy';
import { listSeasonTargets } from '@/domain/season-targets';
import { PreviewRow } from '@/features/budget/preview-row';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { useFormatter } from '@/i18n/use-formatter';
import { selectFarms } from '@/store/selectors/farms';
import { selectPlanSummariesBySeason } from '@/store/selectors/plan-summaries';
import { selectActiveSeason, selectSeasons } from '@/store/selectors/seasons';
import { CropPickerSheet } from './crop-picker-sheet';
import { PlanCopyRow } from './plan-copy-row';
import type { PlanSelection, PlanSelectionValues } from './plan-selection';
import { selectPlannedSeasons } from './selectors';

interface PlanSelectionStepProps {
  values: PlanSelectionValues;
  defaultSourceSeason: Season;
  getRecordId: (key: string) => string;
  onChange: (changes: Partial<PlanSelectionValues>) => void;
  onComplete: (selection: PlanSelection) => void;
}

export function PlanSelectionStep({
  values,
  defaultSourceSeason,
  getRecordId,
  onChange,
  onComplete,
}: PlanSelectionStepProps) {
  const { t } = useTranslation();
  const { formatHectares } = useFormatter();
  const [cropPickerPlanId, setCropPickerPlanId] = useState<string>();
  const seasons = useScreenSelector(selectSeasons);
  const plannedSeasons = useScreenSelector(selectPlannedSeasons);
  const activeSeason = useScreenSelector(selectActiveSeason);
  const hasSeveralFarms = useScreenSelector((state) => selectFarms(state).length > 1);
  const { sourceSeasonId, targetSeasonId = activeSeason?.id, excludedPlanIds, cropsByPlanId } = values;

  const sourceSeason = plannedSeasons.find(({ id }) => id === sourceSeasonId) ?? defaultSourceSeason;
  const targets = listSeasonTargets(sourceSeason, seasons, plannedSeasons, getRecordId);
  const target = targets.find(({ season }) => season.id === targetSeasonId) ?? targets[0];

  const summaries = useScreenSelector((state) => selectPlanSummariesBySeason(state, sourceSeason.id));
  const rows = summaries.map((source) => ({
    source,
    planCopy: buildPlanCopy(source, cropsByPlanId[source.plan.id] ?? source.plan, summaries),
    isChecked: !excludedPlanIds.includes(source.plan.id),
  }));
  const planCopies = rows.filter(({ isChecked }) => isChecked).map(({ planCopy }) => planCopy);
  const isEveryPlanSelected = planCopies.length === rows.length;
  const cropPickerRow = rows.find(({ source }) => source.plan.id === cropPickerPlanId);

  const header = (
    <>
      <FieldRow>
        <Select
          label={t('reuse.startSeason.source')}
          options={plannedSeasons.map(({ id, label }) => ({ value: id, label }))}
          value={sourceSeason.id}
          onChange={(id) => onChange({ sourceSeasonId: id })}
        />
        <Select
          label={t('reuse.startSeason.target')}
          options={targets.map(({ season: { id, label }, proposedKind }) => ({
            value: id,
            label: proposedKind ? t(`plans.editor.newSeason.${proposedKind}`, { label }) : label,
          }))}
          value={target?.season.id ?? null}
          onChange={(id) => onChange({ targetSeasonId: id })}
        />
      </FieldRow>
      <View>
        <SectionHeader
          title={t('reuse.startSeason.plansHeading')}
          action={{
            label: isEveryPlanSelected ? t('reuse.copyBudget.selectNone') : t('reuse.startSeason.selectAll'),
            onPress: () =>
              onChange({ excludedPlanIds: isEveryPlanSelected ? summaries.map(({ plan }) => plan.id) : [] }),
          }}
        />
        <FieldMessage hint={t('reuse.startSeason.plansHint')} />
      </View>
    </>
  );

  return (
    <>
      <PageList
        isContiguous
        data={rows}
        keyExtractor={({ source }) => source.plan.id}
        header={header}
        renderItem={({ item, index }) => (
          <RowCardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            <PlanCopyRow
              {...item}
              hasFarmName={hasSeveralFarms}
              onToggle={() => onChange({ excludedPlanIds: toggleValue(excludedPlanIds, item.source.plan.id) })}
              onCropPress={() => setCropPickerPlanId(item.source.plan.id)}
            />
          </RowCardSegment>
        )}
      />
      <PageFooter>
        <PreviewRow
          caption={t('reuse.startSeason.selectedPlans', { selectedCount: planCopies.length, planCount: rows.length })}
          value={formatHectares(sumBy(planCopies, ({ plan }) => plan.hectares))}
        />
        <Button
          label={t('reuse.startSeason.next')}
          disabled={planCopies.length === 0}
          onPress={() => target && onComplete({ sourceSeason, target, planCopies })}
        />
      </PageFooter>
      {cropPickerRow && (
        <CropPickerSheet
          source={cropPickerRow.source}
          seasonSummaries={summaries}
          selectedCrop={cropPickerRow.planCopy.plan}
          onSelect={(crop) => onChange({ cropsByPlanId: { ...cropsByPlanId, [cropPickerRow.source.plan.id]: crop } })}
          onClose={() => setCropPickerPlanId(undefined)}
        />
      )}
    </>
  );
}
