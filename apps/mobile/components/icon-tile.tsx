import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import type { Crop } from '@/api/records';
import { tones, type Tone } from '@/theme/colors';
import { useAppTheme } from '@/theme/theme';
import { radius } from '@/theme/tokens';
import { cropIcons } from './crop-icons';

export function IconTile({ icon: Icon, tone = 'primary' }: { icon: LucideIcon; tone?: Tone }) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[tones[tone].container] }]}>
      <Icon size={20} color={colors[tones[tone].content]} />
    </View>
  );
}

export function CropTile({ crop }: { crop: Crop }) {
  const { container, content } = useAppTheme().cropTints[crop];
  const Icon = cropIcons[crop];
  return (
    <View style={[styles.tile, { backgroundColor: container }]}>
      <Icon size={22} color={content} strokeWidth={1.8} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile },
});
