import { router } from 'expo-router';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowCardSegment } from '@/components/card';
import { CheckboxRow } from '@/components/checkbox-row';
import { ChipScrollView } from '@/components/chip';
import { EmptyState } from '@/components/empty-state';
import { MultiSelectChip } from '@/components/forms/select-chip';
import { PageList, PageScrollView } from '@/components/page/page-content';
import { SectionHeader } from '@/components/section-header';
import { Text } from '@/components/text';
import { sumBy } from '@/domain/decimal';
import { isPlanComplete, type PlanSummary } from '@/domain/plan-summary';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { ExportSummaryButton } from '@/features/reports/export-summary-button';
import { getCropName, joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { selectHasPlans } from '@/store/selectors/plans';
import { selectCropPositionsBySeason } from '@/store/selectors/portfolio';
import { selectActiveSeason } from '@/store/selectors/seasons';
import { spacing } from '@/theme/tokens';
import { SummaryMatrix } from './summary-matrix';
import { usePlanSelection } from './use-plan-selection';
import { FILTER_NAMES, useSummaryFilters } from './use-summary-filters';

export function SummaryView() {
  const { t } = useTranslation();
  const activeSeason = useScreenSelector(selectActiveSeason);
  const hasPlans = useScreenSelector(selectHasPlans);
  if (activeSeason && hasPlans) return <PlanComparison key={activeSeason.id} activeSeasonId={activeSeason.id} />;
  return (
    <PageScrollView>
      <EmptyState
        icon={Columns3}
        title={t('summary.empty.title')}
        message={t('summary.empty.message')}
        action={{ label: t('plans.list.add'), icon: Plus, onPress: () => router.navigate('/plan-editor') }}
      />
    </PageScrollView>
  );
}

/** The matrix is the list's header, so any number of plans leaves it at the top. */
function PlanComparison({ activeSeasonId }: { activeSeasonId: string }) {
  const { t } = useTranslation();
  const { formatTonnes, formatHectares } = useFormatter();
  const { filters, summaries, setFilter, clearFilters } = useSummaryFilters(activeSeasonId);
  const { selectedSummaries, setSelected, isSelected } = usePlanSelection(summaries);
  const seasonIds = [...new Set(summaries.map(({ plan }) => plan.seasonId))];
  // The Dashboard counts these tonnes as marketed, so the note explains the difference.
  const unlinkedTonnes = useScreenSelector((state) => {
    const positions = seasonIds.flatMap((seasonId) => selectCropPositionsBySeason(state, seasonId));
    return sumBy(positions, (position) => position.unlinkedTonnes).toNumber();
  });

  function describeContext({ plan, farm }: PlanSummary): string {
    const seasonOption = filters.seasonIds.options.find(({ value }) => value === plan.seasonId);
    return joinDetails(seasonIds.length > 1 && seasonOption?.label, farm.name);
  }

  const incompleteCount = selectedSummaries.filter((summary) => !isPlanComplete(summary)).length;
  const notes = [
    incompleteCount > 0 ? t('summary.partialProfitNote', { count: incompleteCount }) : t('summary.profitNote'),
    unlinkedTonnes > 0 && t('summary.unlinkedNote', { tonnes: formatTonnes(unlinkedTonnes) }),
  ];
  const isAllSelected = selectedSummaries.length === summaries.length;

  const header = (
    <>
      <ChipScrollView>
        {FILTER_NAMES.map((name) => (
          <MultiSelectChip
            key={name}
            label={t(`summary.filters.${name}`)}
            options={filters[name].options}
            values={filters[name].values}
            onChange={(values) => setFilter(name, values)}
          />
        ))}
      </ChipScrollView>
      {summaries.length === 0 ? (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('summary.noResults.title')}
          message={t('summary.noResults.message')}
          action={{ label: t('common.clearFilters'), onPress: clearFilters }}
        />
      ) : (
        <>
          <SummaryMatrix summaries={selectedSummaries} describeContext={describeContext} />
          <View style={styles.matrixFooter}>
            <Text variant="caption" color="onSurfaceVariant" style={styles.note}>
              {notes.filter(Boolean).join(' ')}
            </Text>
            <ExportSummaryButton summaries={selectedSummaries} />
          </View>
          <SectionHeader
            title={t('summary.selectionTitle', {
              selectedCount: selectedSummaries.length,
              planCount: summaries.length,
            })}
            action={{
              label: isAllSelected ? t('summary.selectNone') : t('summary.selectAll'),
              onPress: () => setSelected(summaries, !isAllSelected),
            }}
          />
        </>
      )}
    </>
  );

  return (
    <PageList
      isContiguous
      testID="summary-list"
      header={header}
      data={summaries}
      keyExtractor={({ plan }) => plan.id}
      renderItem={({ item, index }) => (
        <RowCardSegment isFirst={index === 0} isLast={index === summaries.length - 1}>
          <CheckboxRow
            title={getCropName(item.plan, t)}
            subtitle={joinDetails(item.plan.fieldName, describeContext(item))}
            value={formatHectares(item.plan.hectares)}
            valueVariant="bodySmall"
            valueColor="onSurfaceVariant"
            isChecked={isSelected(item)}
            onToggle={() => setSelected([item], !isSelected(item))}
          />
        </RowCardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  matrixFooter: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  note: { flexGrow: 1, flexBasis: '50%' },
});
