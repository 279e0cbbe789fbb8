import { useEffect, useId, type ReactElement } from 'react';
import { create } from 'zustand';

import { Dialog } from './Dialog';
import { useDialogs } from './dialogs';
import { Toaster } from './Toaster';

const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Goes last in the app and in every modal. Only the newest one draws, so dialogs and toasts are always on top. */
export function Overlays(): ReactElement | null {
  const id = useId();
  const isTopmost = useLayers(({ ids }) => ids[ids.length - 1] === id);
  const dialog = useDialogs(({ open }) => open[0]);

  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);

  if (!isTopmost) return null;
  return (
    <>
      <Toaster />
      {dialog && <Dialog {...dialog} />}
    </>
  );
}
