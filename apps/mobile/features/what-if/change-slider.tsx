import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Badge } from '@/components/badge';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { MAX_CHANGE_PERCENT, stepChangePercent } from '@/domain/what-if';
import { useFormatter } from '@/i18n/use-formatter';
import { useAppTheme } from '@/theme/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';

interface ChangeSliderProps {
  label: string;
  changePercent: number;
  onChange: (changePercent: number) => void;
}

/** Slider treats a `value` of 0 as absent, so it holds a percentage of the plan instead of the change. */
const PLAN_PERCENT = 100;
const MIN_PERCENT = PLAN_PERCENT - MAX_CHANGE_PERCENT;
const MAX_PERCENT = PLAN_PERCENT + MAX_CHANGE_PERCENT;

export function ChangeSlider({ label, changePercent, onChange }: ChangeSliderProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const changeText = `${changePercent > 0 ? '+' : ''}${useFormatter().formatPercent(changePercent)}`;
  return (
    <View>
      <View style={styles.row}>
        <Text variant="bodyStrong" style={styles.label}>
          {label}
        </Text>
        <Badge label={changeText} tone={changePercent === 0 ? 'neutral' : 'info'} />
      </View>
      <View style={styles.row}>
        <IconButton
          icon={Minus}
          label={t('whatIf.decrease', { name: label })}
          onPress={() => onChange(stepChangePercent(changePercent, -1))}
        />
        <View style={styles.control}>
          <CentredTrack changePercent={changePercent} />
          <Slider
            accessibilityLabel={label}
            aria-valuemin={MIN_PERCENT}
            aria-valuemax={MAX_PERCENT}
            aria-valuenow={PLAN_PERCENT + changePercent}
            accessibilityValue={{ text: changeText }}
            minimumValue={MIN_PERCENT}
            maximumValue={MAX_PERCENT}
            step={1}
            value={PLAN_PERCENT + changePercent}
            onValueChange={(percent) => onChange(Math.round(percent) - PLAN_PERCENT)}
            tapToSeek
            minimumTrackTintColor={colors.transparent}
            maximumTrackTintColor={colors.transparent}
            thumbTintColor={colors.primary}
            style={styles.slider}
          />
        </View>
        <IconButton
          icon={Plus}
          label={t('whatIf.increase', { name: label })}
          onPress={() => onChange(stepChangePercent(changePercent, 1))}
        />
      </View>
    </View>
  );
}

/** Replaces Slider's own track, which fills from its left end instead of from 0%. */
function CentredTrack({ changePercent }: { changePercent: number }) {
  const { colors } = useAppTheme();
  const offsetPercent = (50 * changePercent) / MAX_CHANGE_PERCENT;
  const fill: ViewStyle = { left: `${50 + Math.min(0, offsetPercent)}%`, width: `${Math.abs(offsetPercent)}%` };
  return (
    <View style={[styles.track, { backgroundColor: colors.outlineVariant }]}>
      <View style={[styles.fill, fill, { backgroundColor: colors.primary }]} />
      <View style={[styles.origin, { backgroundColor: colors.onSurface }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  control: { flex: 1, justifyContent: 'center' },
  slider: { height: MIN_TOUCH_SIZE + spacing.xs },
  // Inset by about the thumb's radius, so that the fill ends below the thumb.
  track: { position: 'absolute', left: spacing.md, right: spacing.md, height: 6, borderRadius: radius.full },
  fill: { height: '100%' },
  origin: { position: 'absolute', top: -4, alignSelf: 'center', width: 2, height: 14, borderRadius: radius.full },
});
