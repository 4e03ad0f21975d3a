import type { TFunction } from 'i18next';
import { getErrorCode } from '@/api/api-error';
import { StorageError } from '@/store/storage-error';

export function describeRequestError(error: unknown, t: TFunction): string {
  return error instanceof StorageError ? t('common.saveFailed') : t(`auth.errors.${getErrorCode(error)}`);
}
