import { useTranslation } from 'react-i18next';
import { useConfirmation } from '@/components/overlays/confirmation';
import { showToast } from '@/components/overlays/toast';
import { describeRequestError } from '@/features/auth/describe-request-error';
import { useSessionManager } from '@/features/session/session-context';
import { useAppStore } from '@/store/hooks';
import { selectUnsyncedCount } from '@/store/sync-selectors';

/** Returns a function that asks for confirmation and then signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const store = useAppStore();
  const { signOut } = useSessionManager();
  const requestConfirmation = useConfirmation();

  return async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t('account.signOut.title'),
      message: t('account.signOut.message', { count: selectUnsyncedCount(store.getState()) }),
      confirmLabel: t('account.signOut.action'),
    });
    if (!isConfirmed) return;
    await signOut().catch((error: unknown) => showToast({ message: describeRequestError(error, t), isError: true }));
  };
}
