import { getErrorMessage } from './data/api-error';
import { showToast } from './ui/toast';

/** For features. It is in neither `data` nor `ui`, because those do not import each other. */
export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}
