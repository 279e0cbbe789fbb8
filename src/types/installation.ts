export type Installation = {
  /** A browser may clear what the app has stored, and installing it would stop that. */
  isWanted: boolean;
  /** Opens the browser's own offer to install, where it has one. */
  offer?: () => Promise<unknown>;
};
