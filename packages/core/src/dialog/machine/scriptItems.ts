import type { ScriptItem } from '../../script/Script';
import type { DialogState } from './DialogState';
import { startReadBack } from './readBack';
import { enterPhase } from './transitions';

export function getCurrentItem(state: DialogState): ScriptItem | undefined {
  return state.phase === 'item' ? state.pendingItems[0] : undefined;
}

/** Starts the first pending item that has no answer yet, or the read-back when none is left. */
export function startNextItem(state: DialogState): DialogState {
  const pendingItems = state.pendingItems.filter(({ topic }) => state.answers[topic] === undefined);
  const [item] = pendingItems;
  if (item === undefined) return startReadBack({ ...state, pendingItems });
  return enterPhase({ ...state, pendingItems }, 'item', [{ kind: item.kind, text: item.text }]);
}

export function finishItem(state: DialogState): DialogState {
  const [previousItem = null, ...pendingItems] = state.pendingItems;
  return startNextItem({ ...state, previousItem, pendingItems });
}
