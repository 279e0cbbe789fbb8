import type { ReactElement } from 'react';

import { Dialog } from './Dialog';
import { useDialogs } from './dialogs';
import { Toaster } from './Toaster';
import { createTopmost, type Level } from './topmost';

const useIsTopmost = createTopmost();

/** Goes last in the app. */
export function Overlays(): ReactElement {
  return (
    <>
      <Toaster level="app" />
      <Questions level="app" />
    </>
  );
}

/** Goes last in every modal too, so that a question is always on top. */
export function Questions({ level }: { level: Level }): ReactElement | null {
  const isTopmost = useIsTopmost(level);
  const dialog = useDialogs(({ open }) => open[0]);
  return isTopmost && dialog ? <Dialog {...dialog} /> : null;
}
