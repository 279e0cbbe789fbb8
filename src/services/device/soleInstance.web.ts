const LOCK = 'mining-daily-log';

/** Two tabs would overwrite each other's records, so a tab holds a lock until it closes. */
export async function claimSoleInstance(onWaiting: () => void): Promise<void> {
  if (!window.isSecureContext) {
    throw new Error(
      'A browser keeps logs safely only on an https:// address, or on localhost. Ask for the https:// address of this server, or use the phone app.',
    );
  }
  if (!(await holdLock({ ifAvailable: true }))) {
    onWaiting();
    await holdLock({});
  }
}

function holdLock(options: LockOptions): Promise<boolean> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK, options, (lock) => {
        resolve(lock !== null);
        return lock && new Promise<never>(() => {});
      })
      .catch(reject);
  });
}
