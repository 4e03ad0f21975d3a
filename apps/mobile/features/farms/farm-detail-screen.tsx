import { router, useLocalSearchParams } from 'expo-router';
import Fence from 'lucide-react-native/icons/fence';
import FileUp from 'lucide-react-native/icons/file-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { ActionMenu } from '@/components/overlays/action-menu';
import { goBack } from '@/components/page/go-back';
import { MissingRecordPage } from '@/components/page/missing-record';
import { Page } from '@/components/page/page';
import { PageList } from '@/components/page/page-content';
import { SectionHeader } from '@/components/section-header';
import { useRecordActions } from '@/features/records/use-record-actions';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { useSession } from '@/features/session/session-context';
import { joinDetails } from '@/i18n/labels';
import { useAppStore } from '@/store/hooks';
import { selectFarmDeleteCounts } from '@/store/selectors/delete-counts';
import { selectActiveSeason } from '@/store/selectors/seasons';
import { describeDeleteCounts } from './describe-delete-counts';
import { describeFarm } from './farm-card';
import { FarmSummary } from './farm-summary';
import { FieldCard, PlanRow } from './field-card';
import { selectEarlierPlansByFieldId, selectFarmOverview, type FarmOverview } from './selectors';

export function FarmDetailScreen() {
  const { farmId } = useLocalSearchParams<{ farmId: string }>();
  const overview = useScreenSelector((state) => selectFarmOverview(state, farmId));
  return overview ? <FarmDetail overview={overview} /> : <MissingRecordPage />;
}

function FarmDetail({ overview }: { overview: FarmOverview }) {
  const { t } = useTranslation();
  const { syncNow } = useSession();
  const { confirmDelete } = useRecordActions();
  const store = useAppStore();
  const { farm, fieldUses, plansWithoutField } = overview;
  const season = useScreenSelector(selectActiveSeason);
  const earlierPlansByFieldId = useScreenSelector((state) => selectEarlierPlansByFieldId(state, farm.id));

  function deleteFarm() {
    void confirmDelete({
      recordType: 'farm',
      id: farm.id,
      title: t('farms.delete.title', { name: farm.name }),
      message: describeDeleteCounts(selectFarmDeleteCounts(store.getState(), farm.id), t),
      deletedMessage: t('farms.delete.deleted'),
      onConfirmed: goBack,
    });
  }

  const params = { farmId: farm.id };
  const editAction = {
    label: t('farms.editor.editTitle'),
    icon: Pencil,
    onPress: () => router.navigate({ pathname: '/farm-editor', params }),
  };
  const addFieldAction = {
    label: t('farms.detail.addField'),
    icon: Plus,
    onPress: () => router.navigate({ pathname: '/field-editor', params }),
  };
  const importAction = {
    label: t('farms.detail.importFields'),
    onPress: () => router.navigate({ pathname: '/import', params: { kind: 'fields', ...params } }),
  };

  return (
    <Page
      title={farm.name}
      subtitle={describeFarm(overview, t)}
      actions={
        <ActionMenu
          title={farm.name}
          actions={[
            editAction,
            addFieldAction,
            { ...importAction, icon: FileUp },
            { label: t('farms.delete.action'), icon: Trash, tone: 'error', onPress: deleteFarm },
          ]}
        />
      }
    >
      <PageList
        data={[...fieldUses, ...plansWithoutField]}
        keyExtractor={(item) => ('field' in item ? item.field.id : item.id)}
        getItemType={(item) => ('field' in item ? 'field' : 'plan')}
        renderItem={({ item }) =>
          'field' in item ? (
            <FieldCard
              fieldUse={item}
              seasonLabel={season?.label}
              earlierPlans={earlierPlansByFieldId.get(item.field.id)}
            />
          ) : (
            <RowCard>
              <PlanRow plan={item} detail={joinDetails(item.fieldName, t('farms.detail.unsavedField'))} />
            </RowCard>
          )
        }
        onRefresh={syncNow}
        header={
          <>
            <FarmSummary overview={overview} season={season} />
            {fieldUses.length > 0 ? (
              <SectionHeader title={t('farms.detail.fields')} action={addFieldAction} />
            ) : (
              <EmptyState
                icon={Fence}
                title={t('farms.detail.emptyTitle')}
                message={t('farms.detail.emptyMessage')}
                action={addFieldAction}
                secondaryAction={importAction}
              />
            )}
          </>
        }
      />
    </Page>
  );
}
