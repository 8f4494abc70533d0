import { t } from 'i18next';
import { toRequestError } from '../api/request-error';

/** The user's words for any failed request. */
export function getErrorMessage(error: unknown): string {
  return t(`errors.${toRequestError(error).code}`);
}
