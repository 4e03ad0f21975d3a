import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/touchable';
import { chartColors } from '@/theme/colors';
import { useAppTheme } from '@/theme/theme';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import { CellText } from './scrollable-table';

interface SensitivityCellProps {
  text: string;
  /** The accessibility label, with the exact amount. */
  label: string;
  isLoss: boolean;
  /** The cell's share of the grid's highest profit, from 0 to 1. */
  intensity: number;
  hasShortfall: boolean;
  isSelected: boolean;
  onPress: () => void;
}

const MIN_TINT_OPACITY = 0.12;
/** The text keeps 4.5:1 contrast on it in both colour schemes. */
const MAX_TINT_OPACITY = 0.58;
const CELL_RADIUS = 10;

export function SensitivityCell({
  text,
  label,
  isLoss,
  intensity,
  hasShortfall,
  isSelected,
  onPress,
}: SensitivityCellProps) {
  const { colors } = useAppTheme();
  const tint = isLoss
    ? { backgroundColor: colors.errorContainer }
    : {
        backgroundColor: chartColors.green,
        opacity: MIN_TINT_OPACITY + intensity * (MAX_TINT_OPACITY - MIN_TINT_OPACITY),
      };
  return (
    <Touchable role="radio" aria-label={label} aria-checked={isSelected} onPress={onPress} style={styles.cell}>
      <View style={[StyleSheet.absoluteFill, tint]} />
      <CellText align="center" color={isLoss ? 'error' : 'onSurface'}>
        {text}
      </CellText>
      {hasShortfall && (
        <View style={styles.shortfallMarker}>
          <TriangleAlert size={11} strokeWidth={2.5} color={colors.onWarningContainer} />
        </View>
      )}
      {isSelected && <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: colors.onSurface }]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: CELL_RADIUS,
    overflow: 'hidden',
  },
  shortfallMarker: { position: 'absolute', top: 4, right: 4 },
  outline: { borderWidth: 2, borderRadius: CELL_RADIUS },
});
