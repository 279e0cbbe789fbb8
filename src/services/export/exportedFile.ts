/** A finished export and what this platform can do with it. Cancelling either action is no error. */
export type ExportedFile = {
  name: string;
  /** The share sheet on a phone, a download in a browser. On iOS it may never settle, so nothing waits on it. */
  share?: () => Promise<void>;
  print: () => Promise<void>;
};
