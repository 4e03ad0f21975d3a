import { router } from 'expo-router';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { ActionList } from '@/components/overlays/action-menu';
import { Sheet } from '@/components/page/sheet';

const ADD_TARGETS = [
  { name: 'rainfall', href: '/rainfall-editor', icon: CloudRain, tone: 'info' },
  { name: 'contract', href: '/contract-editor', icon: FilePenLine, tone: 'warning' },
  { name: 'cropPlan', href: '/plan-editor', icon: Sprout, tone: 'primary' },
] as const;

export function AddSheet() {
  const { t } = useTranslation();
  const actions = ADD_TARGETS.map(({ name, href, icon, tone }) => ({
    label: t(`common.add.${name}`),
    description: t(`common.add.${name}Description`),
    icon,
    tone,
    onPress: () => router.replace(href),
  }));
  return (
    <Sheet title={t('common.add.title')}>
      <ActionList actions={actions} />
    </Sheet>
  );
}
