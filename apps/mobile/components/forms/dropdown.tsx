import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { createContext, forwardRef, use, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { ThemeProvider } from 'react-native-paper';
import {
  Dropdown as PaperDropdown,
  MultiSelectDropdown as PaperMultiSelectDropdown,
  type DropdownItemProps,
  type MultiSelectDropdownItemProps,
} from 'react-native-paper-dropdown';
import { useAppTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { CheckboxRow, toggleValue } from '../checkbox-row';
import type { Option } from '../chip';
import { ListRow } from '../list-row';
import { useBackButton } from '../overlays/use-back-button';
import { Text } from '../text';
import { InputAction } from './input-action';

/** A menu row above the options that runs a command, such as "New farm". */
export interface DropdownAction {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
}

interface AnchorProps {
  /** The accessibility label, including the current value. */
  anchorLabel: string;
  anchor: ReactNode;
}

type LabelProps = AnchorProps & { menuTitle?: string };

const MIN_MENU_WIDTH = 240;

const AnchorContext = createContext<AnchorProps>({ anchorLabel: '', anchor: null });

const Anchor = forwardRef<View, PressableProps>(function Anchor({ onPress, onLayout }, ref) {
  const { anchorLabel, anchor } = use(AnchorContext);
  return (
    <Pressable
      ref={ref}
      role="button"
      aria-label={anchorLabel}
      hitSlop={spacing.xs}
      // The menu measures its anchor once, and the page scrolls while the keyboard closes.
      onPress={(event) => KeyboardController.dismiss().then(() => onPress?.(event))}
      // The library sizes the menu from this event, and a chip is too narrow for its options.
      onLayout={(event) => {
        const { layout } = event.nativeEvent;
        onLayout?.({ ...event, nativeEvent: { layout: { ...layout, width: Math.max(layout.width, MIN_MENU_WIDTH) } } });
      }}
      style={({ pressed }) => pressed && styles.pressed}
    >
      {anchor}
    </Pressable>
  );
});

function DropdownProviders({ children, ...anchorProps }: AnchorProps & { children: ReactNode }) {
  const theme = useAppTheme();
  // Paper's Menu stays closed if it is reopened during its closing animation.
  const staticTheme = useMemo(() => ({ ...theme, animation: { scale: 0 } }), [theme]);
  return (
    <ThemeProvider theme={staticTheme}>
      <AnchorContext value={anchorProps}>{children}</AnchorContext>
    </ThemeProvider>
  );
}

/**
 * The menu covers its anchor, so the header names it. The library cannot translate the "Close menu" label of Paper's
 * backdrop, so the header also holds a translated close button.
 */
function MenuHeader({ label, toggleMenu }: { label?: ReactNode; toggleMenu: () => void }) {
  const { t } = useTranslation();
  // Paper's Menu closes on Android's back button but passes the event on, which would also close the screen.
  useBackButton();
  return (
    <View style={styles.header}>
      <Text role="heading" variant="label" color="onSurfaceVariant" style={styles.title}>
        {label ?? t('common.choose')}
      </Text>
      <InputAction icon={X} label={t('common.close')} onPress={toggleMenu} />
    </View>
  );
}

function MenuItem({ option, value, onSelect, toggleMenu }: DropdownItemProps) {
  const { colors } = useAppTheme();
  const { icon: ActionIcon }: Option & Partial<DropdownAction> = option;
  const isSelected = option.value === value;
  return (
    <ListRow
      role={ActionIcon ? 'button' : 'radio'}
      aria-checked={ActionIcon ? undefined : isSelected}
      testID="dropdown-item"
      title={option.label}
      titleColor={ActionIcon || isSelected ? 'primary' : 'onSurface'}
      leading={ActionIcon && <ActionIcon size={18} color={colors.primary} />}
      trailing={isSelected && <Check size={18} color={colors.primary} />}
      onPress={() => {
        toggleMenu();
        onSelect?.(option.value);
      }}
    />
  );
}

function MultiSelectMenuItem({ option, value = [], onSelect }: MultiSelectDropdownItemProps) {
  return (
    <CheckboxRow
      testID="dropdown-item"
      title={option.label}
      isChecked={value.includes(option.value)}
      onToggle={() => onSelect?.(toggleValue(value, option.value))}
    />
  );
}

export interface DropdownProps<Value extends string> {
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  actions?: DropdownAction[];
}

export function Dropdown<Value extends string>({
  options,
  value,
  onChange,
  actions = [],
  menuTitle,
  ...anchorProps
}: DropdownProps<Value> & LabelProps) {
  const items = [
    ...actions.map((action) => ({ ...action, value: `action:${action.label}` })),
    ...options.map((option) => ({ ...option, onPress: () => onChange(option.value) })),
  ];
  return (
    <DropdownProviders {...anchorProps}>
      <PaperDropdown
        {...MENU_PROPS}
        label={menuTitle}
        options={items}
        value={value ?? undefined}
        onSelect={(selectedValue) => items.find((item) => item.value === selectedValue)?.onPress()}
        CustomDropdownItem={MenuItem}
      />
    </DropdownProviders>
  );
}

export interface MultiSelectDropdownProps {
  options: Option[];
  values: string[];
  onChange: (values: string[]) => void;
}

export function MultiSelectDropdown({
  options,
  values,
  onChange,
  menuTitle,
  ...anchorProps
}: MultiSelectDropdownProps & LabelProps) {
  return (
    <DropdownProviders {...anchorProps}>
      <PaperMultiSelectDropdown
        {...MENU_PROPS}
        label={menuTitle}
        options={options}
        value={values}
        onSelect={onChange}
        CustomMultiSelectDropdownItem={MultiSelectMenuItem}
      />
    </DropdownProviders>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  menu: { paddingTop: spacing.xs, paddingBottom: spacing.sm, borderRadius: radius.input },
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg },
  title: { flex: 1 },
});

const MENU_PROPS = {
  Touchable: Anchor,
  CustomMenuHeader: MenuHeader,
  menuContentStyle: styles.menu,
  // In edge-to-edge mode the anchor's measured position already includes the status bar.
  statusBarHeight: 0,
};
