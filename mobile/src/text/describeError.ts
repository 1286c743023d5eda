import { t } from 'i18next';
import { toApiFailure } from '../api/ApiError';

/** A sentence for the user. The server words its own refusals. */
export function describeError(error: unknown): string {
  const { code, message } = toApiFailure(error);
  if (code === 'unreachable') return t('common.offlineMessage');
  return code === 'internal' ? t('common.errorMessage') : message;
}
