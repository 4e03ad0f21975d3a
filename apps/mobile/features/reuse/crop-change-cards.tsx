import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { limits } from '@/api/generated/limits';
import { Card } from '@/components/card';
import { CheckboxRow } from '@/components/checkbox-row';
import { FieldRow } from '@/components/forms/field-layout';
import { NumberField } from '@/components/forms/number-field';
import { CropTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { calculateAverageYield } from '@/domain/crop-changes';
import { sumBy } from '@/domain/decimal';
import { getCropName, joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { spacing } from '@/theme/tokens';
import type { CropChangeValues, EditableCropGroup } from './crop-change-schema';

type CropChangesForm = { cropChanges: CropChangeValues[] };

const LAST_INPUT_PROPS = { returnKeyType: 'done' } as const;

/** A price and a yield input per crop. Needs a FormProvider whose form holds CropChangeValues under `cropChanges`. */
export function CropChangeCards({ groups }: { groups: readonly EditableCropGroup[] }) {
  const { t } = useTranslation();
  const cropChanges = useFormContext<CropChangesForm>().getValues('cropChanges');
  return (
    <>
      <Text variant="bodySmall" color="onSurfaceVariant">
        {t('reuse.cropChanges.introduction')}
      </Text>
      {cropChanges.map(({ cropKey }, index) => {
        const group = groups.find((candidate) => candidate.cropKey === cropKey);
        const isLast = index === cropChanges.length - 1;
        return group && <CropChangeCard key={cropKey} group={group} index={index} isLast={isLast} />;
      })}
    </>
  );
}

function CropChangeCard({ group, index, isLast }: { group: EditableCropGroup; index: number; isLast: boolean }) {
  const { t } = useTranslation();
  const { formatDecimal, formatHectares, formatRandPerTonne, formatYield } = useFormatter();
  const { control, setValue, trigger } = useFormContext<CropChangesForm>();
  const name = `cropChanges.${index}` as const;
  const { planPrice, yieldExpected, isAverageYield } = useWatch({ control, name });
  const { plans } = group;
  const cropName = getCropName(group, t);
  const yields = plans.map((plan) => plan.yieldExpected);
  const isYieldTyped = yieldExpected.trim() !== '';

  function getLabelProps(label: string) {
    return { label, 'aria-label': t('reuse.cropChanges.inputLabel', { label, crop: cropName }) };
  }

  function describeValues(values: number[], formatValue: typeof formatYield, isTyped: boolean, isAverage = false) {
    const [min, max] = [Math.min(...values), Math.max(...values)];
    if (min === max) {
      const hint = t(`reuse.cropChanges.${isTyped ? 'was' : 'stays'}`, { value: formatValue(min) });
      return { placeholder: formatDecimal(min), hint };
    }
    const value = t('reuse.cropChanges.range', { min: formatValue(min), max: formatValue(max) });
    const typedHint = t(`reuse.cropChanges.${isAverage ? 'was' : 'eachReplaced'}`, { value });
    const hint = isTyped ? typedHint : t('reuse.cropChanges.eachStays', { value });
    return { placeholder: t('reuse.cropChanges.varies'), hint };
  }

  function describePrices(): { placeholder?: string; hint: string } {
    const prices = plans.flatMap((plan) => plan.planPrice ?? []);
    const isTyped = planPrice.trim() !== '';
    if (prices.length === 0) return { hint: isTyped ? '' : t('reuse.cropChanges.noPrice') };
    const { placeholder, hint } = describeValues(prices, formatRandPerTonne, isTyped);
    const count = isTyped ? 0 : plans.length - prices.length;
    return { placeholder, hint: joinDetails(hint, count > 0 && t('reuse.cropChanges.unpricedPlans', { count })) };
  }

  return (
    <Card>
      <ListRow
        isFlush
        leading={<CropTile crop={group.crop} />}
        title={cropName}
        subtitle={joinDetails(
          t('plans.list.planCount', { count: plans.length }),
          formatHectares(sumBy(plans, ({ hectares }) => hectares)),
        )}
      />
      <FieldRow minColumnWidth={130}>
        <NumberField
          {...getLabelProps(t('reuse.cropChanges.price'))}
          {...describePrices()}
          control={control}
          name={`${name}.planPrice`}
          unit={t('terms.units.randPerTonne')}
          limits={limits.CropPlan.planPrice}
        />
        <NumberField
          {...getLabelProps(t('reuse.cropChanges.yield'))}
          {...(!group.isYieldRequired && describeValues(yields, formatYield, isYieldTyped, isAverageYield))}
          {...(isLast && LAST_INPUT_PROPS)}
          control={control}
          name={`${name}.yieldExpected`}
          unit={t('terms.units.tonnesPerHectare')}
          limits={limits.CropPlan.yieldExpected}
        />
      </FieldRow>
      {isYieldTyped && new Set(yields).size > 1 && (
        <View style={styles.checkbox}>
          <CheckboxRow
            title={t('reuse.cropChanges.keepDifferences')}
            subtitle={
              isAverageYield
                ? t('reuse.cropChanges.averageYield', { average: formatYield(calculateAverageYield(plans)) })
                : t('reuse.cropChanges.uniformYield')
            }
            isChecked={isAverageYield}
            onToggle={() => {
              setValue(`${name}.isAverageYield`, !isAverageYield);
              void trigger(`${name}.yieldExpected`);
            }}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  checkbox: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
});
