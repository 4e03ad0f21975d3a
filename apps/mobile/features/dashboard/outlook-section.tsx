import { router } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowCard } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { getProfitColor } from '@/components/profit-color';
import { SectionHeader } from '@/components/section-header';
import type { Portfolio } from '@/domain/portfolio';
import { describeShortfall, describeUnpricedTonnes } from '@/features/scenarios/outcome-labels';
import { useFormatter } from '@/i18n/use-formatter';
import { spacing } from '@/theme/tokens';

const SCENARIO_ROWS = [
  { name: 'pessimistic', icon: TrendingDown, tone: 'error' },
  { name: 'optimistic', icon: TrendingUp, tone: 'info' },
] as const;

export function OutlookSection({ portfolio }: { portfolio: Portfolio }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <>
      <SectionHeader title={t('dashboard.outlook.title')} />
      <RowCard>
        {SCENARIO_ROWS.map(({ name, icon, tone }) => {
          const totals = portfolio[name];
          const shortfall = describeShortfall(totals, t, formatter);
          return (
            <View key={name} testID={`dashboard-${name}`}>
              <ListRow
                leading={<IconTile icon={icon} tone={tone} />}
                title={t(`terms.scenarios.${name}`)}
                subtitle={describeUnpricedTonnes(totals, t, formatter)}
                value={formatter.formatRand(totals.profit)}
                valueColor={getProfitColor(totals.profit)}
              />
              {shortfall && (
                <View style={styles.shortfall}>
                  <Notice tone="warning" message={shortfall} />
                </View>
              )}
            </View>
          );
        })}
        <ListRow
          leading={<IconTile icon={SlidersHorizontal} />}
          title={t('whatIf.title')}
          subtitle={t('dashboard.outlook.whatIfDescription')}
          hasChevron
          onPress={() => router.navigate('/what-if')}
        />
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  shortfall: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
