import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AuthProvider } from '@/api/types';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { useSessionManager } from '@/features/session/session-context';
import { useServices } from '@/services/services';
import { useRequest } from './use-request';

/** The list is empty until the API answers. Each sync trigger, such as a reconnect, repeats a failed request. */
function useProviders(): AuthProvider[] {
  const { fetchProviders } = useSessionManager();
  const { syncTriggers } = useServices();
  const [providers, setProviders] = useState<AuthProvider[] | null>(null);

  useEffect(() => {
    if (providers) return;
    const loadProviders = () => void fetchProviders().then(setProviders, () => undefined);
    loadProviders();
    return syncTriggers.subscribe(loadProviders);
  }, [providers, fetchProviders, syncTriggers]);

  return providers ?? [];
}

export function ProviderButtons() {
  return useProviders().map((provider) => <ProviderButton key={provider.id} provider={provider} />);
}

function ProviderButton({ provider }: { provider: AuthProvider }) {
  const { t } = useTranslation();
  const { authorizeWithProvider } = useServices();
  const { signInWithProvider } = useSessionManager();
  const { runRequest, isPending, errorMessage } = useRequest();

  async function signIn(): Promise<void> {
    const credentials = await authorizeWithProvider(provider);
    if (credentials) await signInWithProvider(credentials);
  }

  return (
    <>
      {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
      <Button
        variant="tonal"
        label={t('auth.continueWithProvider', { name: provider.name })}
        isLoading={isPending}
        onPress={() => runRequest(signIn)}
      />
    </>
  );
}
