import { router } from 'expo-router';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { ActionList } from '@/components/overlays/action-menu';
import { BottomSheet } from '@/components/overlays/bottom-sheet';

const ADD_TARGETS = [
  { name: 'rainfall', href: '/rainfall-editor', icon: CloudRain, tone: 'info' },
  { name: 'contract', href: '/contract-editor', icon: FilePenLine, tone: 'warning' },
  { name: 'cropPlan', href: '/plan-editor', icon: Sprout, tone: 'primary' },
] as const;

/** Not a route, because iOS can fail to present a formSheet route that replaces another. */
export function AddSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const actions = ADD_TARGETS.map(({ name, href, icon, tone }) => ({
    label: t(`common.add.${name}`),
    description: t(`common.add.${name}Description`),
    icon,
    tone,
    onPress: () => router.navigate(href),
  }));
  return (
    <BottomSheet title={t('common.add.title')} onClose={onClose}>
      <ActionList actions={actions} onSelect={onClose} />
    </BottomSheet>
  );
}
