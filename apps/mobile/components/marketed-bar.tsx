import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { ColorName } from '@/theme/colors';
import { useAppTheme } from '@/theme/theme';

interface MarketedBarProps {
  /** The text equivalent of the bar. */
  label: string;
  percent: number;
  markerPercent?: number;
  color?: ColorName;
  trackColor?: ColorName;
}

const BAR_HEIGHT = 10;
const MARKER_HEIGHT = 18;

export function MarketedBar({
  label,
  percent,
  markerPercent,
  color = 'primary',
  trackColor = 'outlineVariant',
}: MarketedBarProps) {
  const { colors } = useAppTheme();
  const bar = { y: (MARKER_HEIGHT - BAR_HEIGHT) / 2, height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width="100%" height={MARKER_HEIGHT}>
        <Rect {...bar} width="100%" fill={colors[trackColor]} />
        <Rect {...bar} width={`${Math.min(percent, 100)}%`} fill={colors[color]} />
        {markerPercent !== undefined && (
          <Rect x={`${Math.min(markerPercent, 99)}%`} width={2} height={MARKER_HEIGHT} rx={1} fill={colors.onSurface} />
        )}
      </Svg>
    </View>
  );
}
