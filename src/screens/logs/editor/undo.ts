import { hideToast, showToast, useToast } from '../../../components/overlay/toasts';
import type { Editor } from './editorContext';

export function offerUndo({ edit }: Editor, message: string, undo: Parameters<Editor['edit']>[0]): void {
  showToast(message, { tone: 'info', action: { label: 'Undo', onPress: () => edit(undo) } });
}

/** For when the user moves on: an Undo that follows them is tapped by mistake, for a change they cannot see. */
export function withdrawUndo(): void {
  if (useToast.getState().current?.action) hideToast();
}
