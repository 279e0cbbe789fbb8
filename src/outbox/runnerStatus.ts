export type RunnerStatus = {
  /** The phone reports a network. */
  connected: boolean;
  /** False from a request that our server did not answer until one that it did. */
  reachable: boolean;
  needsSignIn: boolean;
  /** True from a refresh that failed until the next one starts. */
  refreshFailed?: boolean;
  sendingItemId?: string;
  /** The share sent of each upload under way, by attachment id. */
  uploads: Readonly<Record<string, number>>;
};

export function isOffline({ connected, reachable }: RunnerStatus): boolean {
  return !connected || !reachable;
}
