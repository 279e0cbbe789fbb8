/** The system would not talk to that address, however good the signal. The message is fit to show. */
export class UnsafeConnectionError extends Error {}
