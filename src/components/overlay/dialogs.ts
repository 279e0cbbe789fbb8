import { Keyboard } from 'react-native';
import { create } from 'zustand';

type Question = { title: string; message?: string; confirmLabel?: string; danger?: boolean; cancelLabel?: string };

export type OpenDialog = Question & { answer: (confirmed: boolean) => void };

/** Questions in the order asked; the first is on screen. */
export const useDialogs = create<{ open: OpenDialog[] }>(() => ({ open: [] }));

/** Asks over whatever is on screen. Without a `confirmLabel` there is nothing to do but dismiss it. */
export function askToConfirm(question: Question): Promise<boolean> {
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const dialog: OpenDialog = {
      ...question,
      answer(confirmed) {
        useDialogs.setState(({ open }) => ({ open: open.filter((other) => other !== dialog) }));
        resolve(confirmed);
      },
    };
    // A double tap asks twice; the second asking counts as cancelled.
    const { open } = useDialogs.getState();
    if (open.some(({ title, message }) => title === question.title && message === question.message)) resolve(false);
    else useDialogs.setState({ open: [...open, dialog] });
  });
}

export async function tell(title: string, message?: string): Promise<void> {
  await askToConfirm({ title, message, cancelLabel: 'OK' });
}
