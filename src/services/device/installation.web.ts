import { createStore } from 'zustand/vanilla';

import type { Installation } from '../../types/installation';

export const installation = createStore<Installation>(() => ({ isWanted: false }));

/** A browser may clear a site when space runs short, and Safari does after seven days unless it is on the Home Screen. */
async function askToPersist(): Promise<void> {
  const isInstalled = matchMedia('(display-mode: standalone)').matches;
  // Firefox puts the question to the user, who may never answer.
  installation.setState({ isWanted: !isInstalled && !(await navigator.storage.persisted()) });
  if (await navigator.storage.persist()) installation.setState({ isWanted: false });
}

/** Has the browser keep a copy of the app, and what the app stores. */
export async function settleIn(): Promise<void> {
  if (!window.isSecureContext) return;
  window.addEventListener('beforeinstallprompt', (event) => {
    event.preventDefault();
    installation.setState({
      offer() {
        // It can be shown once.
        installation.setState({ offer: undefined });
        return (event as Event & { prompt(): Promise<unknown> }).prompt();
      },
    });
  });
  window.addEventListener('appinstalled', () => void askToPersist());
  await Promise.all([askToPersist(), navigator.serviceWorker?.register('/offline.js')]);
}
