import { SendError } from '../../outbox/sendError';

/** For a step that must have the server's word first: rethrows the call's failure as `reason`, with what to do. */
export function unconfirmed(reason: string): (error: unknown) => never {
  return (error) => {
    const needsSignIn = error instanceof SendError && error.kind === 'unauthorized';
    throw new Error(`${reason} ${needsSignIn ? 'Sign in again.' : 'Try again with signal.'}`, { cause: error });
  };
}
