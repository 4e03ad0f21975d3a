import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useAppTheme } from '@/theme/theme';

const FURROW_PATHS = [
  'M170 114C110 120 52 146 8 182',
  'M195 112C148 130 116 152 98 182',
  'M213 112C198 134 192 156 193 182',
  'M231 113C256 132 278 154 293 182',
  'M254 114C308 124 356 146 392 172',
];

export function LandscapeIllustration() {
  const { colors, illustrationColors } = useAppTheme();
  const { sun, hill, field, furrow, siloFill, siloStroke } = illustrationColors;
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.primaryContainer }]}>
      <Svg width="100%" height="100%" viewBox="0 0 390 180" preserveAspectRatio="xMidYMax slice">
        <Circle cx={92} cy={62} r={34} fill={sun} />
        <Path d="M0 104C60 82 130 84 200 98s140 16 190-10V180H0Z" fill={hill} />
        <G fill={siloFill} stroke={siloStroke} strokeWidth={2.4} strokeLinejoin="round">
          <Path d="M235 38v-9h65" fill="none" />
          <Path d="M222 120V48l13-11 13 11v72ZM248 120V48l13-11 13 11v72ZM274 120V48l13-11 13 11v72Z" />
          <Path d="M222 48h78M300 120V15h16v105Z" />
        </G>
        <Path d="M0 124C120 100 260 100 390 116V180H0Z" fill={field} />
        <Path d={FURROW_PATHS.join(' ')} fill="none" stroke={furrow} strokeWidth={2.6} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 390 / 180 },
});
