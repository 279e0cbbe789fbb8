import type { Pace } from './pace';
import type { ItemFile } from './ports';

/** An upload that did not finish. Without a `cause`, the file is not on the phone. */
export class UploadError extends Error {
  constructor(
    readonly file: ItemFile,
    readonly pace: Pace,
    cause?: unknown,
  ) {
    super(`${file.name} was not uploaded`, { cause });
  }
}

/** Uploads that the runner broke off itself, to be started again in `waitMs`. It is no failure. */
export class Postponed extends Error {
  constructor(readonly waitMs: number) {
    super('The upload was put off');
  }
}

export function underlying(error: unknown): unknown {
  return error instanceof UploadError ? error.cause : error;
}
