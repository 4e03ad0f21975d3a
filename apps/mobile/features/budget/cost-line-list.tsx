import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { ListRow } from '@/components/list-row';
import { LegendDot, StackedBar } from '@/components/stacked-bar';
import { getLineCostPerHa, type LineCost } from '@/domain/budget';
import { listMissingFields } from '@/domain/cost-line';
import { describeCostFormula, getCostLineName } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { costCategoryColors } from '@/theme/subject-colors';
import { spacing } from '@/theme/tokens';
import { openCostLineEditor } from './budget-routes';

function CostLineRow({ lineCost }: { lineCost: LineCost }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { costLine } = lineCost;
  const costPerHa = getLineCostPerHa(lineCost);
  const name = getCostLineName(costLine, t);
  const categoryName = t(`terms.costCategories.${costLine.category}`);

  function getSubtitle(): string | null {
    const missingValues = listMissingFields(costLine).map((field) => t(`terms.costLineValues.${field}`));
    if (missingValues.length > 0) return t('budget.lineNeeds', { values: missingValues.join(` ${t('common.and')} `) });
    if (!costPerHa) return t('terms.missingInputs.planPrice');
    return describeCostFormula(costLine, t, formatter) ?? (name === categoryName ? null : categoryName);
  }

  return (
    <ListRow
      leading={<LegendDot color={costCategoryColors[costLine.category]} />}
      title={name}
      subtitle={getSubtitle()}
      subtitleColor={costPerHa ? undefined : 'onWarningContainer'}
      value={costPerHa ? formatter.formatRand(costPerHa) : undefined}
      hasChevron={!costPerHa}
      onPress={() => openCostLineEditor(costLine.budgetId, costLine.id)}
    />
  );
}

/** The stacked bar and the lines of an itemised budget, inside a padded Card. */
export function CostLineList({ lineCosts }: { lineCosts: LineCost[] }) {
  const { t } = useTranslation();
  const { formatRand } = useFormatter();
  const segments = lineCosts.flatMap((lineCost) => {
    const { costLine } = lineCost;
    const costPerHa = getLineCostPerHa(lineCost);
    if (!costPerHa?.gt(0)) return [];
    const label = `${getCostLineName(costLine, t)} ${formatRand(costPerHa)}`;
    return { key: costLine.id, value: costPerHa.toNumber(), color: costCategoryColors[costLine.category], label };
  });
  return (
    <>
      {segments.length > 0 && (
        <StackedBar
          label={t('budget.breakdown', { parts: segments.map(({ label }) => label).join('; ') })}
          segments={segments}
        />
      )}
      <View style={styles.rows}>
        {lineCosts.map((lineCost) => (
          <Fragment key={lineCost.costLine.id}>
            <CostLineRow lineCost={lineCost} />
            <Divider bold style={styles.divider} />
          </Fragment>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.lg },
  divider: { marginHorizontal: spacing.lg },
});
