import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/overlays/toast';
import { useAppSelector } from '@/store/hooks';
import { selectOfflineSyncCount } from '@/store/sync-selectors';

/** Shows a toast each time that changes made offline reach the server. */
export function useOfflineSyncToast(): void {
  const { t } = useTranslation();
  const offlineSyncCount = useAppSelector(selectOfflineSyncCount);
  const showSyncedToast = useEffectEvent(() => showToast({ message: t('sync.offlineChangesSynced') }));

  useEffect(() => {
    if (offlineSyncCount > 0) showSyncedToast();
  }, [offlineSyncCount]);
}
