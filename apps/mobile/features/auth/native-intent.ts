import { PROVIDER_CALLBACK_PATH } from '@/services/provider-authorization';

const CALLBACK_URL_PATTERN = new RegExp(`^([^?#]*/)?${PROVIDER_CALLBACK_PATH}/?([?#]|$)`);

/**
 * Android delivers the provider's redirect to the router as well as to the pending authorization. Returning null keeps
 * the current screen mounted. After a cold start no authorization is pending, so the app opens at its root.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!CALLBACK_URL_PATTERN.test(path)) return path;
  return initial ? '/' : null;
}
