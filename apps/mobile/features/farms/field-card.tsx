import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CropPlan } from '@/api/records';
import { RowCard } from '@/components/card';
import { CropTile, IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import type { FieldUse, SeasonPlans } from '@/domain/land-use';
import { getCropName, joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { useAppTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';

interface FieldCardProps {
  fieldUse: FieldUse;
  seasonLabel: string | undefined;
  earlierPlans: SeasonPlans[] | undefined;
}

export function FieldCard({ fieldUse, seasonLabel, earlierPlans = [] }: FieldCardProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatHectares } = useFormatter();
  const { field, plans, plannedHectares, unplannedHectares, excessHectares } = fieldUse;
  const params = { farmId: field.farmId, fieldId: field.id };
  return (
    <RowCard testID="field-card">
      <ListRow
        aria-label={t('farms.field.edit', { name: field.name, hectares: formatHectares(field.hectares) })}
        title={field.name}
        value={formatHectares(field.hectares)}
        valueColor="primary"
        trailing={<Pencil size={18} color={colors.onSurfaceVariant} />}
        onPress={() => router.navigate({ pathname: '/field-editor', params })}
      />
      <View>
        {plans.map((plan) => (
          <PlanRow key={plan.id} plan={plan} detail={seasonLabel} />
        ))}
        {unplannedHectares.gt(0) && (
          <ListRow
            leading={<IconTile icon={Plus} tone="neutral" />}
            title={
              plans.length > 0
                ? t('farms.field.planRemainder', { hectares: formatHectares(unplannedHectares) })
                : t('farms.field.plan')
            }
            titleColor="primary"
            subtitle={seasonLabel}
            onPress={() => router.navigate({ pathname: '/plan-editor', params })}
          />
        )}
        {excessHectares.gt(0) && (
          <View style={styles.inset}>
            <Notice
              tone="warning"
              message={t('farms.field.overPlanned', {
                planned: formatHectares(plannedHectares),
                excess: formatHectares(excessHectares),
              })}
            />
          </View>
        )}
        {earlierPlans.length > 0 && <CropHistory earlierPlans={earlierPlans} />}
      </View>
    </RowCard>
  );
}

export function PlanRow({ plan, detail }: { plan: CropPlan; detail: string | undefined }) {
  const { t } = useTranslation();
  const { formatHectares } = useFormatter();
  return (
    <ListRow
      hasChevron
      leading={<CropTile crop={plan.crop} />}
      title={getCropName(plan, t)}
      subtitle={joinDetails(detail, formatHectares(plan.hectares))}
      onPress={() => router.navigate(`/plan/${plan.id}`)}
    />
  );
}

function CropHistory({ earlierPlans }: { earlierPlans: SeasonPlans[] }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View style={[styles.inset, styles.history, { backgroundColor: colors.surfaceVariant }]}>
      <Text variant="caption" color="onSurfaceVariant">
        {t('farms.field.earlierCrops')}
      </Text>
      {earlierPlans.map(({ season, plans }) => (
        <Text key={season.id} variant="label">
          {joinDetails(season.label, [...new Set(plans.map((plan) => getCropName(plan, t)))].join(', '))}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  history: { gap: 2, paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radius.tile },
});
