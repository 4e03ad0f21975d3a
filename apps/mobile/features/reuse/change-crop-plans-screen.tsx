import { useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { RecordEdit, Season } from '@/api/records';
import { FieldMessage } from '@/components/forms/field-layout';
import { SaveButton } from '@/components/forms/save-button';
import { useEditorForm } from '@/components/forms/use-editor-form';
import { useConfirmation } from '@/components/overlays/confirmation';
import { showToast } from '@/components/overlays/toast';
import { Page } from '@/components/page/page';
import { PageForm } from '@/components/page/page-form';
import {
  applyCropChanges,
  groupPlansByCrop,
  type CropChange,
  type CropGroup,
  type PlanDraft,
} from '@/domain/crop-changes';
import { EmptyPlanList } from '@/features/plans/plan-list';
import { useRecordActions } from '@/features/records/use-record-actions';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { useAppStore } from '@/store/hooks';
import { selectPlansBySeason } from '@/store/selectors/plans';
import { selectPortfolioBySeason } from '@/store/selectors/portfolio';
import { previewPortfolio } from '@/store/selectors/preview';
import { selectRecordTables } from '@/store/selectors/record-tables';
import { selectActiveSeason } from '@/store/selectors/seasons';
import { CropChangeCards } from './crop-change-cards';
import { getDefaultCropChange, useCropChangesSchema } from './crop-change-schema';
import { PortfolioComparison } from './portfolio-comparison';

/** Shows the crop of the `cropKey` parameter, or else every crop of the active season. */
export function ChangeCropPlansScreen() {
  const { t } = useTranslation();
  const { cropKey } = useLocalSearchParams<{ cropKey?: string }>();
  const season = useScreenSelector(selectActiveSeason);
  const groups = groupPlansByCrop(useScreenSelector((state) => selectPlansBySeason(state, season?.id)));
  const requestedGroup = groups.find((group) => group.cropKey === cropKey);
  return (
    <Page title={t('plans.list.changeCropPlans')} subtitle={joinDetails(t('dashboard.allFarms'), season?.label)}>
      {season && groups.length > 0 ? (
        <CropPlansForm key={season.id} season={season} groups={requestedGroup ? [requestedGroup] : groups} />
      ) : (
        <EmptyPlanList />
      )}
    </Page>
  );
}

function CropPlansForm({ season, groups }: { season: Season; groups: CropGroup[] }) {
  const { t } = useTranslation();
  const { formatTonnes } = useFormatter();
  const store = useAppStore();
  const requestConfirmation = useConfirmation();
  const { saveRecords } = useRecordActions();
  // After a failed write these plans hold the new values in memory only, so a retry must write them again.
  const submittedIdsRef = useRef(new Set<string>());

  function buildEdits(cropChanges: CropChange[]): RecordEdit[] {
    const plans = selectPlansBySeason(store.getState(), season.id);
    const storedPlans = new Set<PlanDraft>(plans);
    return applyCropChanges(plans, cropChanges, new Date().toISOString())
      .filter((plan) => !storedPlans.has(plan) || submittedIdsRef.current.has(plan.id))
      .map((record) => ({ recordType: 'cropPlan', record }));
  }

  function confirmEdits(edits: RecordEdit[]): Promise<boolean> {
    const state = store.getState();
    const current = selectPortfolioBySeason(state, season.id);
    const preview = previewPortfolio(selectRecordTables(state), season.id, edits);
    const harvestRow = {
      label: t('terms.figures.expectedHarvest'),
      currentValue: formatTonnes(current.productionTonnes),
      newValue: formatTonnes(preview.productionTonnes),
    };
    return requestConfirmation({
      title: t('reuse.changeCropPlans.confirmTitle', { count: edits.length }),
      message: t('reuse.changeCropPlans.confirmMessage', { season: season.label }),
      content: <PortfolioComparison current={current} preview={preview} detailRows={[harvestRow]} />,
      confirmLabel: t('reuse.changeCropPlans.confirm'),
      cancelLabel: t('common.discard.cancel'),
    });
  }

  const { form, saveButtonProps } = useEditorForm({
    schema: z.object({ cropChanges: useCropChangesSchema(groups) }),
    defaultValues: { cropChanges: groups.map(getDefaultCropChange) },
    async onSave({ cropChanges }, closeEditor) {
      const previewedEdits = buildEdits(cropChanges);
      if (previewedEdits.length === 0)
        return showToast({ message: t('reuse.changeCropPlans.unchanged'), isError: true });
      if (!(await confirmEdits(previewedEdits))) return;
      // Rebuilt, because an edit replaces the whole plan and a sync can change it during the confirmation.
      const edits = buildEdits(cropChanges);
      submittedIdsRef.current = new Set(edits.map(({ record }) => record.id));
      await saveRecords(edits, t('reuse.changeCropPlans.saved', { count: edits.length }));
      closeEditor();
    },
  });

  return (
    <FormProvider {...form}>
      <PageForm footer={<SaveButton {...saveButtonProps} label={t('reuse.preview')} />}>
        <CropChangeCards groups={groups} />
        <FieldMessage hint={t('reuse.changeCropPlans.scenarioHint')} />
      </PageForm>
    </FormProvider>
  );
}
