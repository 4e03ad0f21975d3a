import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CostCategory, CostLine } from '@/api/records';
import { MissingRecordPage } from '@/components/page/missing-record';
import { COST_CATEGORIES, listMissingFields, type CostLineInput } from '@/domain/cost-line';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { selectPlanSummaryById } from '@/store/selectors/plan-summaries';
import { CostLineForm } from './cost-line-form';

/** Proposes the first category without a line, so that a budget entered in order needs no category taps. */
function proposeCategory(lines: readonly CostLine[]): CostCategory {
  return COST_CATEGORIES.find((category) => !lines.some((line) => line.category === category)) ?? 'other';
}

function findNextIncompleteLine(lines: readonly CostLine[], currentLine: CostLine): CostLine | undefined {
  return lines.slice(lines.indexOf(currentLine) + 1).find((line) => listMissingFields(line).length > 0);
}

export function CostLineEditorScreen() {
  const { t } = useTranslation();
  const { planId, costLineId } = useLocalSearchParams<{ planId: string; costLineId?: string }>();
  const summary = useScreenSelector((state) => selectPlanSummaryById(state, planId));
  const [newLineId, setNewLineId] = useState(randomUUID);
  const storedLine = summary?.costLines.find(({ id }) => id === costLineId);
  if (!summary || (costLineId && !storedLine)) return <MissingRecordPage />;

  if (storedLine) {
    const nextLine = findNextIncompleteLine(summary.costLines, storedLine);
    const continuation = nextLine && {
      label: t('budget.line.saveAndNext'),
      onSaved: () => router.setParams({ costLineId: nextLine.id }),
    };
    return (
      <CostLineForm key={storedLine.id} summary={summary} line={storedLine} isNew={false} continuation={continuation} />
    );
  }

  const category = proposeCategory(summary.costLines);
  const newLine: CostLineInput = { id: newLineId, budgetId: planId, category, label: '', entry: 'perHa' };
  const continuation = { label: t('budget.line.saveAndAdd'), onSaved: () => setNewLineId(randomUUID()) };
  return <CostLineForm key={newLineId} summary={summary} line={newLine} isNew continuation={continuation} />;
}
