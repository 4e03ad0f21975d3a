import type { TFunction } from 'i18next';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CheckboxRow } from '@/components/checkbox-row';
import { CropTile } from '@/components/icon-tile';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { PlanSummary } from '@/domain/plan-summary';
import { getBudgetSource, type PlanCopy } from '@/domain/season-copy';
import { getCropName, joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { useAppTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';

interface PlanCopyRowProps {
  source: PlanSummary;
  planCopy: PlanCopy;
  hasFarmName: boolean;
  isChecked: boolean;
  onToggle: () => void;
  onCropPress: () => void;
}

/** Aligns the note with the row's title. */
const TITLE_INDENT = 50;

export function describeBudgetSource(planCopy: PlanCopy, t: TFunction): string {
  const sourcePlan = getBudgetSource(planCopy)?.plan;
  if (!sourcePlan) return t('reuse.startSeason.noBudget');
  if (sourcePlan.id === planCopy.plan.id) return t('reuse.startSeason.sameCrop');
  return t('reuse.startSeason.budgetFrom', { field: sourcePlan.fieldName });
}

export function PlanCopyRow({ source, planCopy, hasFarmName, isChecked, onToggle, onCropPress }: PlanCopyRowProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatHectares } = useFormatter();
  const { plan } = planCopy;
  const cropName = getCropName(plan, t);
  const isCropChanged = planCopy.template !== source;
  const hasBudget = getBudgetSource(planCopy) !== undefined;
  return (
    <>
      <View style={styles.row}>
        <View style={styles.checkbox}>
          <CheckboxRow
            title={plan.fieldName}
            subtitle={joinDetails(cropName, formatHectares(plan.hectares), hasFarmName && source.farm.name)}
            isChecked={isChecked}
            onToggle={onToggle}
          />
        </View>
        {isChecked && (
          <Touchable
            aria-label={t('reuse.startSeason.changeCrop', { field: plan.fieldName, crop: cropName })}
            onPress={onCropPress}
            style={styles.cropButton}
          >
            <CropTile crop={plan.crop} />
            <ChevronDown size={16} color={colors.onSurfaceVariant} />
          </Touchable>
        )}
      </View>
      {isChecked && (isCropChanged || !hasBudget) && (
        <Text variant="captionStrong" color={hasBudget ? 'primary' : 'onWarningContainer'} style={styles.note}>
          {joinDetails(
            isCropChanged && t('reuse.startSeason.previousCrop', { crop: getCropName(source.plan, t) }),
            describeBudgetSource(planCopy, t),
          )}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  checkbox: { flex: 1 },
  cropButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginRight: spacing.sm,
    padding: spacing.xs,
    borderRadius: radius.input,
  },
  note: { marginTop: -spacing.sm, marginBottom: spacing.md, marginLeft: TITLE_INDENT, marginRight: spacing.lg },
});
