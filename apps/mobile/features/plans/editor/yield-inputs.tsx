import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { limits } from '@/api/generated/limits';
import type { CropPlan } from '@/api/records';
import { Card } from '@/components/card';
import { FieldMessage, FieldRow } from '@/components/forms/field-layout';
import { NumberField } from '@/components/forms/number-field';
import { SectionHeader } from '@/components/section-header';
import { parseValidDecimal } from '@/domain/decimal-input';
import { getDefaultScenarioYields } from '@/domain/scenarios';
import { useFormatter } from '@/i18n/use-formatter';
import type { PlanFormValues } from './plan-form-schema';

const DERIVABLE_YIELDS = ['yieldPessimistic', 'yieldOptimistic'] as const;
type DerivableYield = (typeof DERIVABLE_YIELDS)[number];

/** A stored yield that differs from its default was edited. */
function listDerivedYields(plan: CropPlan | undefined): DerivableYield[] {
  return DERIVABLE_YIELDS.filter((name) => !plan || plan[name] === getDefaultScenarioYields(plan.yieldExpected)[name]);
}

/** The three yields. Pessimistic and optimistic are derived from expected until the farmer edits them. */
export function YieldInputs({ plan }: { plan?: CropPlan }) {
  const { t } = useTranslation();
  const { formatInputValue } = useFormatter();
  const { control, getValues, setValue, setFocus, getFieldState, trigger } = useFormContext<PlanFormValues>();
  const [derivedYields, setDerivedYields] = useState(() => listDerivedYields(plan));

  function deriveYields(expectedText: string) {
    const yieldExpected = parseValidDecimal(expectedText, limits.CropPlan.yieldExpected);
    const defaults = yieldExpected === null ? undefined : getDefaultScenarioYields(yieldExpected);
    for (const name of derivedYields) setValue(`yields.${name}`, formatInputValue(defaults?.[name]));
    for (const name of DERIVABLE_YIELDS) {
      if (getFieldState(`yields.${name}`).invalid) void trigger(`yields.${name}`);
    }
  }

  function renderDerivableYield(name: DerivableYield, label: string) {
    const otherNames = derivedYields.filter((other) => other !== name);
    return (
      <NumberField
        control={control}
        name={`yields.${name}`}
        label={label}
        placeholder={t('plans.editor.derivedYield')}
        limits={limits.CropPlan[name]}
        onChangeText={(text) => setDerivedYields(text === '' ? [...otherNames, name] : otherNames)}
        onBlur={() => deriveYields(getValues('yields.yieldExpected'))}
      />
    );
  }

  const pessimisticInput = renderDerivableYield('yieldPessimistic', t('terms.scenarios.pessimistic'));
  const optimisticInput = renderDerivableYield('yieldOptimistic', t('terms.scenarios.optimistic'));
  return (
    <Card>
      <SectionHeader title={t('terms.figures.yield')} caption={t('terms.units.tonnesPerHectare')} />
      <FieldRow minColumnWidth={74}>
        {pessimisticInput}
        <NumberField
          control={control}
          name="yields.yieldExpected"
          label={t('terms.scenarios.expected')}
          limits={limits.CropPlan.yieldExpected}
          onChangeText={deriveYields}
          onSubmitEditing={() => setFocus('planPrice')}
        />
        {optimisticInput}
      </FieldRow>
      {!plan && <FieldMessage hint={t('plans.editor.yieldFollows')} />}
    </Card>
  );
}
