// A page runs only while it is open.

export function defineBackgroundSync(_run: () => Promise<void>): void {}

export async function scheduleBackgroundSync(): Promise<void> {}
