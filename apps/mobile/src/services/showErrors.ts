import { showToast } from '../components/Toast';
import { getErrorMessage } from './getErrorMessage';

/** An edit fails only when the write queue cannot be stored. */
export const SAVE_ERROR_MESSAGE = 'Not saved. Free up storage on your phone and try again.';

export function showSaveError(): void {
  showToast(SAVE_ERROR_MESSAGE);
}

export function showRequestError(error: unknown): void {
  showToast(getErrorMessage(error));
}
