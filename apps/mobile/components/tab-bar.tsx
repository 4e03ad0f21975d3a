import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '@/theme/theme';
import { MAX_FIXED_TEXT_SCALE, radius, shadow, spacing } from '@/theme/tokens';
import { Text } from './text';
import { Touchable } from './touchable';

export interface TabBarItem {
  label: string;
  icon: LucideIcon;
  isActive: boolean;
  onPress: () => void;
}

interface TabBarProps {
  items: TabBarItem[];
  centreAction: { label: string; onPress: () => void };
}

const CENTRE_ACTION_SIZE = 62;

export function TabBar({ items, centreAction }: TabBarProps) {
  const { colors } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  const tabs = items.map((item) => <Tab key={item.label} {...item} />);
  const centreIndex = Math.ceil(items.length / 2);
  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: bottom, backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {tabs.slice(0, centreIndex)}
        <View style={styles.centreSpacer} />
        {tabs.slice(centreIndex)}
      </View>
      <View style={[styles.centreRing, { backgroundColor: colors.surface }]}>
        <Touchable
          aria-label={centreAction.label}
          onPress={centreAction.onPress}
          style={[styles.centreAction, { backgroundColor: colors.primary }]}
        >
          <Plus size={26} color={colors.onPrimary} />
        </Touchable>
      </View>
    </View>
  );
}

function Tab({ label, icon: Icon, isActive, onPress }: TabBarItem) {
  const { colors } = useAppTheme();
  const color = isActive ? 'primary' : 'onSurfaceVariant';
  return (
    <Touchable role="tab" aria-selected={isActive} onPress={onPress} style={styles.tab}>
      <View style={[styles.indicator, isActive && { backgroundColor: colors.primary }]} />
      <Icon size={22} color={colors[color]} />
      <Text
        variant={isActive ? 'captionStrong' : 'caption'}
        color={color}
        maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
        numberOfLines={1}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingBottom: spacing.md },
  indicator: { width: 32, height: 3, marginBottom: 5, borderBottomLeftRadius: 3, borderBottomRightRadius: 3 },
  centreSpacer: { width: CENTRE_ACTION_SIZE + spacing.sm },
  centreRing: {
    position: 'absolute',
    top: -14,
    alignSelf: 'center',
    width: CENTRE_ACTION_SIZE,
    height: CENTRE_ACTION_SIZE,
    padding: spacing.xs,
    borderRadius: radius.full,
    boxShadow: shadow.raised,
  },
  centreAction: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
