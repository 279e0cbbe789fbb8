import { Keyboard } from 'react-native';
import { create } from 'zustand';

import type { ButtonVariant } from '../Button';

export type DialogChoice<Value> = { label: string; value: Value; variant?: ButtonVariant };

type Question<Value> = { title: string; message?: string; choices: DialogChoice<Value>[]; cancelLabel?: string };

export type OpenDialog = Question<unknown> & { answer: (position?: number) => void };

/** Questions in the order asked; the first is on screen. */
export const useDialogs = create<{ open: OpenDialog[] }>(() => ({ open: [] }));

/** Asks a question over whatever is on screen, and gives the chosen value, or undefined for a cancel. */
export function choose<Value>(question: Question<Value>): Promise<Value | undefined> {
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const dialog: OpenDialog = {
      ...question,
      answer(position) {
        useDialogs.setState(({ open }) => ({ open: open.filter((other) => other !== dialog) }));
        resolve(position === undefined ? undefined : question.choices[position]?.value);
      },
    };
    // A double tap asks twice; the second asking counts as cancelled.
    const { open } = useDialogs.getState();
    if (open.some(({ title, message }) => title === question.title && message === question.message)) resolve(undefined);
    else useDialogs.setState({ open: [...open, dialog] });
  });
}

type Confirmation = Omit<Question<true>, 'choices'> & { confirmLabel: string; danger?: boolean };

export async function askToConfirm({ confirmLabel, danger, ...question }: Confirmation): Promise<boolean> {
  const choices: DialogChoice<true>[] = [{ label: confirmLabel, value: true, variant: danger ? 'danger' : 'primary' }];
  return (await choose({ ...question, choices })) ?? false;
}

export async function tell(title: string, message?: string): Promise<void> {
  await choose({ title, message, choices: [], cancelLabel: 'OK' });
}
