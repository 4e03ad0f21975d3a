import { router } from 'expo-router';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowCard, RowCardSegment } from '@/components/card';
import { CheckboxRow, toggleValue } from '@/components/checkbox-row';
import { EmptyState } from '@/components/empty-state';
import { SaveButton } from '@/components/forms/save-button';
import { CropTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { PageList, PageScrollView } from '@/components/page/page-content';
import { PageFooter } from '@/components/page/page-footer';
import { SectionHeader } from '@/components/section-header';
import { isBudgetEmpty } from '@/domain/budget-copy';
import { isSameCrop } from '@/domain/crop';
import type { PlanSummary } from '@/domain/plan-summary';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { selectOtherSummaries } from './selectors';
import { useBudgetCopyForm } from './use-budget-copy-form';
import { useBudgetRowProps } from './use-budget-row-props';

const getPlanId = ({ plan }: PlanSummary) => plan.id;

/** The other plans of the season, onto which the budget of `source` can be copied. */
export function TargetPlanList({ source }: { source: PlanSummary }) {
  const { t } = useTranslation();
  const getRowProps = useBudgetRowProps();
  const targets = useScreenSelector((state) => selectOtherSummaries(state, source.plan.seasonId, source.plan));
  const cropTargets = targets.filter(({ plan }) => isSameCrop(plan, source.plan));
  const { form, control, submitForm, saveButtonProps } = useBudgetCopyForm({
    sourcePlanId: source.plan.id,
    targetPlanIds: cropTargets.filter(isBudgetEmpty).map(getPlanId),
  });
  const { field, fieldState } = useController({ control, name: 'targetPlanIds' });
  const selectedIds = targets.map(getPlanId).filter((id) => field.value.includes(id));

  if (targets.length === 0) {
    const duplicatePlan = () => router.replace(`/plan-editor?duplicateOfId=${source.plan.id}`);
    return (
      <PageScrollView>
        <EmptyState
          icon={CopyPlus}
          title={t('reuse.copyBudget.noTargetTitle')}
          message={t('reuse.copyBudget.noTargetMessage')}
          action={{ label: t('plans.detail.duplicate'), onPress: duplicatePlan }}
        />
      </PageScrollView>
    );
  }

  function copyBudget() {
    // `field.value` can hold a plan that another phone has since deleted or moved to another season.
    form.setValue('targetPlanIds', selectedIds);
    void submitForm();
  }

  function getSelectionAction() {
    const unselectedIds = cropTargets.map(getPlanId).filter((id) => !selectedIds.includes(id));
    if (unselectedIds.length > 0) {
      return {
        label: t('reuse.copyBudget.selectCrop'),
        onPress: () => field.onChange([...selectedIds, ...unselectedIds]),
      };
    }
    if (selectedIds.length === 0) return undefined;
    return { label: t('reuse.copyBudget.selectNone'), onPress: () => field.onChange([]) };
  }

  function renderTarget({ item, index }: { item: PlanSummary; index: number }) {
    const isChecked = selectedIds.includes(item.plan.id);
    const isReplaced = isChecked && !isBudgetEmpty(item);
    return (
      <RowCardSegment isFirst={index === 0} isLast={index === targets.length - 1}>
        <CheckboxRow
          {...getRowProps(item)}
          {...(isReplaced && { subtitle: t('reuse.copyBudget.willBeReplaced') })}
          subtitleColor={isReplaced ? 'onWarningContainer' : undefined}
          isChecked={isChecked}
          onToggle={() => field.onChange(toggleValue(selectedIds, item.plan.id))}
        />
      </RowCardSegment>
    );
  }

  return (
    <>
      <PageList
        isContiguous
        data={targets}
        keyExtractor={getPlanId}
        renderItem={renderTarget}
        header={
          <>
            <RowCard>
              <ListRow {...getRowProps(source)} leading={<CropTile crop={source.plan.crop} />} />
            </RowCard>
            <SectionHeader title={t('reuse.copyBudget.ontoHeading')} action={getSelectionAction()} />
          </>
        }
      />
      <PageFooter>
        <SaveButton
          {...saveButtonProps}
          label={t('reuse.copyBudget.copyOnto', { count: selectedIds.length })}
          error={fieldState.invalid ? t('reuse.plansRequired') : saveButtonProps.error}
          onPress={copyBudget}
        />
      </PageFooter>
    </>
  );
}
