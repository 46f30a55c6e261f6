import { showToast } from '../../components';
import { showSaveError } from '../../services/showErrors';

export function showUndoToast(message: string, undoEdit: () => Promise<void>): void {
  showToast(message, { label: 'Undo', onPress: () => undoEdit().catch(showSaveError) });
}
