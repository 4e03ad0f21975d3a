import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { SectionHeader } from '@/components/section-header';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import type { Projection } from '@/domain/projection';
import { SENSITIVITY_STEP_PERCENTS, type SensitivityGrid, type SensitivityStepPercent } from '@/domain/sensitivity';
import { useFormatter } from '@/i18n/use-formatter';
import { spacing } from '@/theme/tokens';
import { SensitivityTable, type GridFigure } from './sensitivity-table';

interface SensitivitySectionProps {
  projection: Projection;
  grid: SensitivityGrid;
  stepPercent: SensitivityStepPercent;
  onStepChange: (stepPercent: SensitivityStepPercent) => void;
}

const GRID_FIGURES: GridFigure[] = ['profit', 'profitPerHa'];

export function SensitivitySection({ projection, grid, stepPercent, onStepChange }: SensitivitySectionProps) {
  const { t } = useTranslation();
  const { formatPercent, formatTonnes, formatRandPerTonne } = useFormatter();
  const [figure, setFigure] = useState<GridFigure>('profit');
  const { marketedTonnes, averageLockedPrice } = projection;

  return (
    <>
      <SectionHeader
        title={t('scenarios.grid.title')}
        trailing={
          <SegmentedControl
            variant="subtle"
            isCompact
            label={t('scenarios.grid.step')}
            options={SENSITIVITY_STEP_PERCENTS.map((percent) => ({
              value: String(percent),
              label: formatPercent(percent),
            }))}
            value={String(stepPercent)}
            onChange={(value) => onStepChange(Number(value) as SensitivityStepPercent)}
          />
        }
      />
      <Card style={styles.card}>
        <SegmentedControl
          variant="subtle"
          hasEqualSegments
          label={t('scenarios.grid.unit')}
          options={GRID_FIGURES.map((value) => ({ value, label: t(`scenarios.grid.${value}`) }))}
          value={figure}
          onChange={setFigure}
        />
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {t(`scenarios.grid.captions.${figure}`)}
        </Text>
        <SensitivityTable grid={grid} figure={figure} />
        {grid.cells.flat().some((cell) => cell.hasShortfall) && (
          <View style={styles.legend}>
            <Badge tone="warning" icon={TriangleAlert} label={t('scenarios.shortfall.label')} />
          </View>
        )}
      </Card>
      {averageLockedPrice && (
        <Notice
          tone="warning"
          icon={Lock}
          message={t('scenarios.grid.lockedTonnes', {
            tonnes: formatTonnes(marketedTonnes),
            price: formatRandPerTonne(averageLockedPrice),
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: spacing.md },
  legend: { alignItems: 'center' },
});
