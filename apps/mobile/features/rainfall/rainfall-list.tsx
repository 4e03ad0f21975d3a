import { router } from 'expo-router';
import Droplets from 'lucide-react-native/icons/droplets';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Rainfall } from '@/api/records';
import { RowCardSegment } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { PageList } from '@/components/page/page-content';
import { SectionHeader } from '@/components/section-header';
import { toYearMonth } from '@/domain/calendar-date';
import { groupBy } from '@/domain/collections';
import { MAX_DAILY_RAINFALL_MM, sumRainfall } from '@/domain/rainfall';
import { useSession } from '@/features/session/session-context';
import { joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { spacing } from '@/theme/tokens';

interface MonthItem {
  type: 'month';
  /** `YYYY-MM`. */
  id: string;
  mm: number;
}

interface ObservationItem {
  type: 'observation';
  id: string;
  observation: Rainfall;
  isFirst: boolean;
  isLast: boolean;
  isOverLimit: boolean;
}

function buildItems(observations: readonly Rainfall[], datesOverLimit: Set<string>): (MonthItem | ObservationItem)[] {
  return [...groupBy(observations, ({ date }) => toYearMonth(date))].flatMap(([month, group]) => [
    { type: 'month' as const, id: month, mm: sumRainfall(group) },
    ...group.map((observation, index) => ({
      type: 'observation' as const,
      id: observation.id,
      observation,
      isFirst: index === 0,
      isLast: index === group.length - 1,
      isOverLimit: datesOverLimit.has(observation.date),
    })),
  ]);
}

interface RainfallListProps {
  /** Newest first. */
  observations: readonly Rainfall[];
  datesOverLimit: Set<string>;
  /** The observation to scroll into view when the list loads. */
  revealedId: string | undefined;
  header: ReactNode;
  footer: ReactNode;
}

export function RainfallList({ observations, datesOverLimit, revealedId, header, footer }: RainfallListProps) {
  const { syncNow } = useSession();
  const { formatLongMonth, formatMillimetres } = useFormatter();
  const items = useMemo(() => buildItems(observations, datesOverLimit), [observations, datesOverLimit]);
  const revealedItem = useMemo(() => items.find(({ id }) => id === revealedId), [items, revealedId]);
  return (
    <PageList
      isContiguous
      data={items}
      keyExtractor={({ id }) => id}
      getItemType={({ type }) => type}
      revealedItem={revealedItem}
      onRefresh={syncNow}
      header={header}
      footer={footer}
      renderItem={({ item, index }) =>
        item.type === 'month' ? (
          <View testID={`rainfall-month-${item.id}`} style={[styles.month, index > 0 && styles.laterMonth]}>
            <SectionHeader title={formatLongMonth(item.id)} caption={formatMillimetres(item.mm)} />
          </View>
        ) : (
          <ObservationRow {...item} />
        )
      }
    />
  );
}

function ObservationRow({ observation: { id, date, mm, note }, isFirst, isLast, isOverLimit }: ObservationItem) {
  const { t } = useTranslation();
  const { formatMillimetres, formatWeekdayDate } = useFormatter();
  const warning = isOverLimit && t('rainfall.overLimitRow', { limit: formatMillimetres(MAX_DAILY_RAINFALL_MM) });
  return (
    <RowCardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        testID="rainfall-row"
        leading={
          isOverLimit ? <IconTile icon={TriangleAlert} tone="warning" /> : <IconTile icon={Droplets} tone="info" />
        }
        title={formatWeekdayDate(date)}
        subtitle={joinDetails(warning, note)}
        subtitleColor={isOverLimit ? 'onWarningContainer' : undefined}
        value={formatMillimetres(mm)}
        onPress={() => router.navigate({ pathname: '/rainfall-editor', params: { rainfallId: id } })}
      />
    </RowCardSegment>
  );
}

const styles = StyleSheet.create({
  month: { paddingBottom: spacing.sm },
  laterMonth: { paddingTop: spacing.md },
});
