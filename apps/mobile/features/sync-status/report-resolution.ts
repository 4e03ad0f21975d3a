import type { TFunction } from 'i18next';
import { showToast } from '@/components/overlays/toast';

/** Shows `successMessage` once `resolution` is stored, or an error after a failed write. */
export function reportResolution(resolution: Promise<void>, t: TFunction, successMessage?: string): void {
  resolution.then(
    () => successMessage && showToast({ message: successMessage }),
    () => showToast({ message: t('common.saveFailed'), isError: true }),
  );
}
