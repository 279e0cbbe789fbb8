export type Clock = {
  /** Milliseconds since 1970 as the phone believes them: can jump either way. */
  now(): number;
  /** Milliseconds on a counter that only runs forward: for waits and durations. */
  elapsed(): number;
  /** Returns a function that cancels the timer. */
  after(delayMs: number, run: () => void): () => void;
};
