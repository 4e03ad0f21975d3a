import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Season } from '@/api/records';
import { RowCard } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { MetricTiles } from '@/components/metric-tiles';
import { sumBy } from '@/domain/decimal';
import { useRecordActions } from '@/features/records/use-record-actions';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { useFormatter } from '@/i18n/use-formatter';
import { selectContractsBySeason } from '@/store/selectors/contracts';
import { selectPlansBySeason } from '@/store/selectors/plans';
import { useAppTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

export function SeasonCard({
  season: { id, label, startDate, endDate },
  isActive,
}: {
  season: Season;
  isActive: boolean;
}) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDate, formatDecimal, formatHectares } = useFormatter();
  const formatUnbrokenDate = (date: string) => formatDate(date).replace(/ /g, '\u00a0');
  const { saveRecordsInBackground, buildSettingsEdit } = useRecordActions();
  const plans = useScreenSelector((state) => selectPlansBySeason(state, id));
  const contractCount = useScreenSelector((state) => selectContractsBySeason(state, id).length);
  const plannedHectares = sumBy(plans, ({ hectares }) => hectares);
  const activationText = isActive ? t('seasons.active') : t('seasons.activate');
  return (
    <RowCard testID="season-card">
      <View>
        <ListRow
          leading={isActive ? <IconTile icon={CalendarCheck} /> : <IconTile icon={CalendarRange} tone="neutral" />}
          title={label}
          subtitle={t('seasons.dateRange', {
            startDate: formatUnbrokenDate(startDate),
            endDate: formatUnbrokenDate(endDate),
          })}
          aria-label={t('seasons.edit', { label })}
          trailing={<Pencil size={18} color={colors.onSurfaceVariant} />}
          onPress={() => router.navigate({ pathname: '/season-editor', params: { seasonId: id } })}
        />
        <View style={styles.metrics}>
          <MetricTiles
            metrics={[
              { label: t('common.tabs.plans'), value: formatDecimal(plans.length), tone: 'primary' },
              { label: t('farms.list.planned'), value: formatHectares(plannedHectares), tone: 'info' },
              { label: t('seasons.contracts'), value: formatDecimal(contractCount), tone: 'warning' },
            ]}
          />
        </View>
      </View>
      <ListRow
        role="radio"
        aria-checked={isActive}
        aria-label={`${activationText}: ${label}`}
        leading={
          isActive ? <CircleCheck size={22} color={colors.primary} /> : <Circle size={22} color={colors.outline} />
        }
        title={activationText}
        titleColor={isActive ? 'primary' : undefined}
        onPress={() =>
          saveRecordsInBackground([buildSettingsEdit({ activeSeasonId: id })], t('seasons.activated', { label }))
        }
      />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  metrics: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
