import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Plus from 'lucide-react-native/icons/plus';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Season } from '@/api/records';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { NumberField } from '@/components/forms/number-field';
import { SaveButton } from '@/components/forms/save-button';
import { Page } from '@/components/page/page';
import { PageScrollView } from '@/components/page/page-content';
import { PageForm } from '@/components/page/page-form';
import { SectionHeader } from '@/components/section-header';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { CropChangeCards } from '../crop-change-cards';
import { PlanSelectionStep } from './plan-selection-step';
import { selectDefaultSourceSeason } from './selectors';
import { COST_INCREASE_LIMITS, useStartSeasonForm } from './use-start-season-form';

export function StartSeasonScreen() {
  const { t } = useTranslation();
  const defaultSourceSeason = useScreenSelector(selectDefaultSourceSeason);
  if (defaultSourceSeason) return <StartSeasonForm defaultSourceSeason={defaultSourceSeason} />;
  return (
    <Page title={t('reuse.startSeason.title')}>
      <PageScrollView>
        <EmptyState
          icon={CalendarPlus}
          title={t('reuse.startSeason.emptyTitle')}
          message={t('reuse.startSeason.emptyMessage')}
          action={{ label: t('plans.list.add'), icon: Plus, onPress: () => router.replace('/plan-editor') }}
        />
      </PageScrollView>
    </Page>
  );
}

function StartSeasonForm({ defaultSourceSeason }: { defaultSourceSeason: Season }) {
  const { t } = useTranslation();
  const { form, saveButtonProps, getRecordId, selection, cropGroups, completeSelection } = useStartSeasonForm();
  const { field } = useController({ control: form.control, name: 'planSelection' });
  const step = selection ? 'figures' : 'plans';
  return (
    <FormProvider {...form}>
      <Page tone="primary" title={t('reuse.startSeason.title')} subtitle={t(`reuse.startSeason.steps.${step}`)}>
        {step === 'plans' ? (
          <PlanSelectionStep
            values={field.value}
            defaultSourceSeason={defaultSourceSeason}
            getRecordId={getRecordId}
            onChange={(changes) => field.onChange({ ...field.value, ...changes })}
            onComplete={completeSelection}
          />
        ) : (
          <PageForm footer={<SaveButton {...saveButtonProps} label={t('reuse.preview')} />}>
            <Card>
              <NumberField
                control={form.control}
                name="costIncreasePercent"
                label={t('reuse.startSeason.costIncrease')}
                hint={t('reuse.startSeason.costIncreaseHint')}
                placeholder={t('common.optional')}
                unit={t('terms.units.percent')}
                limits={COST_INCREASE_LIMITS}
              />
            </Card>
            <SectionHeader title={t('reuse.startSeason.cropsHeading')} caption={selection?.target.season.label} />
            <CropChangeCards groups={cropGroups} />
          </PageForm>
        )}
      </Page>
    </FormProvider>
  );
}
