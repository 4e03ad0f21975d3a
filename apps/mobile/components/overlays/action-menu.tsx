import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/tokens';
import { IconButton } from '../icon-button';
import { IconTile } from '../icon-tile';
import { ListRow } from '../list-row';
import { BottomSheet } from './bottom-sheet';

export interface MenuAction {
  label: string;
  description?: string;
  icon: LucideIcon;
  /** `error` marks a destructive action. */
  tone?: Tone;
  onPress: () => void;
}

/** Rows of actions inside a sheet. */
export function ActionList({ actions, onSelect }: { actions: MenuAction[]; onSelect?: () => void }) {
  return (
    <View style={styles.list}>
      {actions.map(({ label, description, icon, tone, onPress }) => (
        <ListRow
          key={`${label} ${description}`}
          aria-label={label}
          leading={<IconTile icon={icon} tone={tone} />}
          title={label}
          titleColor={tone === 'error' ? 'error' : undefined}
          subtitle={description}
          onPress={() => {
            onSelect?.();
            onPress();
          }}
        />
      ))}
    </View>
  );
}

/** A header button that opens a sheet of secondary actions. */
export function ActionMenu({ title, actions }: { title: string; actions: MenuAction[] }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);
  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.moreActions')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet title={title} onClose={closeMenu}>
          <ActionList actions={actions} onSelect={closeMenu} />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
});
