import type { TFunction } from 'i18next';
import { getErrorCode, type ApiErrorCode } from '@/api/api-error';
import { StorageError } from '@/store/storage-error';

export function describeErrorCode(code: ApiErrorCode, t: TFunction): string {
  // The second key covers a code that a newer server introduced.
  return t([`auth.errors.${code}`, 'auth.errors.unexpected_error']);
}

export function describeRequestError(error: unknown, t: TFunction): string {
  return error instanceof StorageError ? t('common.saveFailed') : describeErrorCode(getErrorCode(error), t);
}
