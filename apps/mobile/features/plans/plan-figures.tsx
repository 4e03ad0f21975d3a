import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Amount } from '@/components/amount';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import type { Projection } from '@/domain/projection';
import { describeMissingInput } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { useAppTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';

interface FigureProps {
  label: string;
  value: string;
  caption: string;
  isLoss?: boolean;
  testID: string;
  style: StyleProp<ViewStyle>;
}

function Figure({ label, value, caption, isLoss, testID, style }: FigureProps) {
  return (
    <View accessible style={style}>
      <Text variant="caption">{label}</Text>
      <Amount variant="title" color={isLoss ? 'error' : 'onSurface'} testID={testID}>
        {value}
      </Amount>
      <Text variant="caption" color="onSurfaceVariant">
        {caption}
      </Text>
    </View>
  );
}

/** The plan's profit and costs: two tiles for the header band, or with `isStacked` one card for the page. */
export function PlanFigures({ projection, isStacked }: { projection: Projection; isStacked: boolean }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatRand, formatRandPerHectare } = useFormatter();
  const [missingInput] = projection.missingInputs;

  function getProfitCaption(): string {
    if (!missingInput) return t('dashboard.beforeOverheads');
    // A line's missing values do not fit here, and its row names them.
    return missingInput.kind === 'costLineValues' ? t('budget.incomplete') : describeMissingInput(missingInput, t);
  }

  const style = !isStacked && [styles.tile, { backgroundColor: colors.surface }];
  const figures = (
    <>
      <Figure
        label={t('terms.figures.projectedProfit')}
        value={formatRand(projection.profit)}
        caption={getProfitCaption()}
        isLoss={projection.profit?.lt(0)}
        testID="plan-profit"
        style={style}
      />
      <Figure
        label={t('terms.figures.directCosts')}
        value={formatRand(projection.totalCost)}
        caption={
          projection.isBudgetComplete ? formatRandPerHectare(projection.costPerHa) : t('plans.detail.costsSoFar')
        }
        testID="plan-costs"
        style={style}
      />
    </>
  );
  return isStacked ? <Card>{figures}</Card> : <View style={styles.row}>{figures}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radius.tile },
});
