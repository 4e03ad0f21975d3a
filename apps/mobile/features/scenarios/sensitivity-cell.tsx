import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { Amount } from '@/components/amount';
import { Touchable } from '@/components/touchable';
import { useAppTheme } from '@/theme/theme';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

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

const MIN_TINT_OPACITY = 0.08;
/** The highest opacity at which the text keeps 4.5:1 contrast in both colour schemes. */
const MAX_TINT_OPACITY = 0.42;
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
        backgroundColor: colors.primary,
        opacity: MIN_TINT_OPACITY + intensity * (MAX_TINT_OPACITY - MIN_TINT_OPACITY),
      };
  return (
    <Touchable role="radio" aria-label={label} aria-checked={isSelected} onPress={onPress} style={styles.cell}>
      <View style={[StyleSheet.absoluteFill, tint]} />
      <Amount variant="label" align="center" color={isLoss ? 'error' : 'onSurface'}>
        {text}
      </Amount>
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
    paddingHorizontal: 2,
    borderRadius: CELL_RADIUS,
    overflow: 'hidden',
  },
  shortfallMarker: { position: 'absolute', top: 4, right: 4 },
  outline: { borderWidth: 2, borderRadius: CELL_RADIUS },
});
