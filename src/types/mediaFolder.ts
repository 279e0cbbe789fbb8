export type MediaFile = { name: string; sizeBytes: number };

/** One account's photos, videos and recordings in app storage, by relative name. */
export type MediaFolder = {
  /** Moves a captured file in from wherever the system left it, and gives its size in bytes. */
  adopt(sourceUri: string, name: string): Promise<number>;
  /** Undefined when there is no such file. */
  sizeOf(name: string): Promise<number | undefined>;
  list(): Promise<MediaFile[]>;
  /** A file that is already gone is no error. */
  remove(name: string): Promise<void>;
  /** An address that images and players can open; undefined when there is no such file. */
  uriOf(name: string): Promise<string | undefined>;
};
