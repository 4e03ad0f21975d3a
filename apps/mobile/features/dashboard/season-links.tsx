import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';

const LINKS = [
  { name: 'overheads', href: '/overheads', icon: Warehouse, tone: 'warning' },
  { name: 'reports', href: '/reports', icon: FileText, tone: 'info' },
] as const;

export function SeasonLinks() {
  const { t } = useTranslation();
  return (
    <RowCard>
      {LINKS.map(({ name, href, icon, tone }) => (
        <ListRow
          key={name}
          leading={<IconTile icon={icon} tone={tone} />}
          title={t(`dashboard.links.${name}`)}
          subtitle={t(`dashboard.links.${name}Description`)}
          hasChevron
          onPress={() => router.navigate(href)}
        />
      ))}
    </RowCard>
  );
}
