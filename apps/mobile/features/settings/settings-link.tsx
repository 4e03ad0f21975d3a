import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import type { Tone } from '@/theme/colors';

interface SettingsLinkProps {
  href: string;
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  subtitle?: string;
}

export function SettingsLink({ href, icon, tone, ...texts }: SettingsLinkProps) {
  return (
    <ListRow
      {...texts}
      leading={<IconTile icon={icon} tone={tone} />}
      titleColor={tone === 'error' ? 'error' : undefined}
      hasChevron
      onPress={() => router.navigate(href)}
    />
  );
}
