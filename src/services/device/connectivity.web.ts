// In Chromium NetInfo listens to navigator.connection, which misses some of these events.
const CHANGES = ['online', 'offline'] as const;

export function watchConnection(listener: (connected: boolean) => void): () => void {
  const report = (): void => listener(navigator.onLine);
  for (const change of CHANGES) window.addEventListener(change, report);
  report();
  return () => CHANGES.forEach((change) => window.removeEventListener(change, report));
}

/** A hidden tab still gets every event. */
export async function refreshConnection(): Promise<void> {}
