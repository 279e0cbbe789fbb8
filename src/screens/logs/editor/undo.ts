import { hideToast, showToast, useToast, type ToastContent } from '../../../components/overlay/toasts';
import type { LogForm } from '../../../rules/form/logForm';
import type { Editor } from './editorContext';

type Undo = (form: LogForm) => LogForm;

/** What each toast can bring back, the latest first. */
const removalsOf = new WeakMap<ToastContent, Undo[]>();

export function offerUndo({ edit }: Editor, message: string, undo: Undo): void {
  showToast(message, { tone: 'info', action: { label: 'Undo', onPress: () => edit(undo) } });
}

/** Removals in a row share one Undo, so that the second does not put the first out of reach. */
export function offerUndoOfRemoval(editor: Editor, name: string, undo: Undo): void {
  const shown = useToast.getState().current;
  const removals = [undo, ...((shown && removalsOf.get(shown)) ?? [])];
  const others = removals.length > 1 ? ` and ${removals.length - 1} more` : '';
  offerUndo(editor, `Removed ${name}${others}`, (form) => removals.reduce((restored, each) => each(restored), form));

  const offered = useToast.getState().current;
  if (offered) removalsOf.set(offered, removals);
}

/** For when the user moves on: an Undo that follows them is tapped by mistake, for a change they cannot see. */
export function withdrawUndo(): void {
  if (useToast.getState().current?.action) hideToast();
}
