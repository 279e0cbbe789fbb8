/** The phone could not write something that it needed to. */
export class NoRoomError extends Error {
  constructor(cause: unknown) {
    super('Could not save. The phone may be out of space: free some and try again.', { cause });
  }
}
