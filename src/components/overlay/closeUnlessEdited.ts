import { askToConfirm } from './dialogs';

/** Closes a form at once if it is untouched, and otherwise only once the user agrees to lose the changes. */
export function closeUnlessEdited(isEdited: boolean, close: () => void): void {
  if (!isEdited) return close();
  const question = {
    title: 'Discard your changes?',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    danger: true,
  };
  void askToConfirm(question).then((discard) => discard && close());
}
