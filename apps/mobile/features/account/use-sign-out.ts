import { useTranslation } from 'react-i18next';
import { useConfirmation } from '@/components/overlays/confirmation';
import { showToast } from '@/components/overlays/toast';
import { describeRequestError } from '@/features/auth/describe-request-error';
import { useSessionManager } from '@/features/session/session-context';
import { useAppStore } from '@/store/hooks';
import { selectIsSignInRequired, selectUnsyncedCount } from '@/store/sync-selectors';

/** Returns a function that asks for confirmation and then signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const store = useAppStore();
  const { signOut } = useSessionManager();
  const requestConfirmation = useConfirmation();

  return async function confirmSignOut() {
    const count = selectUnsyncedCount(store.getState());
    const isSyncUnconfirmed = count === 0 && selectIsSignInRequired(store.getState());
    const isConfirmed = await requestConfirmation({
      title: t('account.signOut.title'),
      message: isSyncUnconfirmed ? t('account.signOut.expiredMessage') : t('account.signOut.message', { count }),
      confirmLabel: t('account.signOut.action'),
    });
    if (!isConfirmed) return;
    await signOut().catch((error: unknown) => showToast({ message: describeRequestError(error, t), isError: true }));
  };
}
