import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '@/components/amount';
import { Text } from '@/components/text';
import type { Projection } from '@/domain/projection';
import { describeMissingInput } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { useAppTheme } from '@/theme/theme';
import { MAX_FIXED_TEXT_SCALE, radius, spacing } from '@/theme/tokens';

interface FigureProps {
  label: string;
  value: string;
  caption: string;
  isLoss?: boolean;
  testID: string;
}

function Figure({ label, value, caption, isLoss, testID }: FigureProps) {
  const { colors } = useAppTheme();
  return (
    <View accessible style={[styles.figure, { backgroundColor: colors.surface }]}>
      <Text variant="caption" maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}>
        {label}
      </Text>
      <Amount variant="title" color={isLoss ? 'error' : 'onSurface'} testID={testID}>
        {value}
      </Amount>
      <Text variant="caption" maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE} color="onSurfaceVariant" numberOfLines={2}>
        {caption}
      </Text>
    </View>
  );
}

/** The plan's profit and costs, for the header band. */
export function PlanFigures({ projection }: { projection: Projection }) {
  const { t } = useTranslation();
  const { formatRand, formatRandPerHectare } = useFormatter();
  const [missingInput] = projection.missingInputs;

  function getProfitCaption(): string {
    if (!missingInput) return t('dashboard.beforeOverheads');
    // A line's missing values do not fit here, and its row names them.
    return missingInput.kind === 'costLineValues' ? t('budget.incomplete') : describeMissingInput(missingInput, t);
  }

  return (
    <View style={styles.row}>
      <Figure
        label={t('terms.figures.projectedProfit')}
        value={formatRand(projection.profit)}
        caption={getProfitCaption()}
        isLoss={projection.profit?.lt(0)}
        testID="plan-profit"
      />
      <Figure
        label={t('terms.figures.directCosts')}
        value={formatRand(projection.totalCost)}
        caption={
          projection.isBudgetComplete ? formatRandPerHectare(projection.costPerHa) : t('plans.detail.costsSoFar')
        }
        testID="plan-costs"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  figure: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radius.tile },
});
