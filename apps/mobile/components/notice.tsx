import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { tones, type Tone } from '@/theme/colors';
import { useAppTheme } from '@/theme/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { Text } from './text';
import { Touchable } from './touchable';

interface NoticeProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: LucideIcon;
  onPress?: () => void;
  testID?: string;
}

const DEFAULT_ICONS: Record<Tone, LucideIcon> = {
  primary: CircleCheck,
  info: Info,
  neutral: Info,
  warning: TriangleAlert,
  error: CircleAlert,
};

export function Notice({ tone, message, title, icon, onPress, testID }: NoticeProps) {
  const { colors } = useAppTheme();
  const { container, content } = tones[tone];
  const Icon = icon ?? DEFAULT_ICONS[tone];
  const style = [styles.notice, { backgroundColor: colors[container] }];
  const body = (
    <>
      <Icon size={19} color={colors[content]} />
      <View style={styles.texts}>
        {title !== undefined && (
          <Text variant="bodyStrong" color={content} numberOfLines={3}>
            {title}
          </Text>
        )}
        <Text variant="bodySmall" color={content}>
          {message}
        </Text>
      </View>
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={style} testID={testID}>
      {body}
      <ChevronRight size={18} color={colors[content]} />
    </Touchable>
  ) : (
    <View accessible role={tone === 'error' ? 'alert' : undefined} style={style} testID={testID}>
      {body}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: radius.input,
  },
  texts: { flex: 1 },
});
