import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSync from 'lucide-react-native/icons/cloud-sync';
import { useTranslation } from 'react-i18next';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { selectUnsyncedCount } from '@/store/sync-selectors';
import { selectSyncStatus } from './sync-status-selectors';

const STATUS_APPEARANCE = {
  synced: { icon: CloudCheck, tone: 'primary' },
  syncing: { icon: CloudSync, tone: 'primary' },
  offline: { icon: CloudOff, tone: 'info' },
  needsAttention: { icon: CloudAlert, tone: 'warning' },
} as const;

/** `inlineLabel` follows other text, and `label` stands alone. */
export function useSyncStatus() {
  const { t } = useTranslation();
  const status = useScreenSelector(selectSyncStatus);
  const unsyncedCount = useScreenSelector(selectUnsyncedCount);
  const inlineLabel = t(`sync.indicator.${status}`, { count: unsyncedCount });
  const label = inlineLabel.charAt(0).toUpperCase() + inlineLabel.slice(1);
  return { status, unsyncedCount, label, inlineLabel, ...STATUS_APPEARANCE[status] };
}
