import type { ErrorCode, ErrorDetails } from '../src/rules/api/wire';

type Extras = Omit<ErrorDetails, 'code' | 'message'> & { retryAfterSeconds?: number; cause?: unknown };

/** An error reply. The phone takes most of these as final, so throw one only for what the request itself got wrong. */
export class Refusal extends Error {
  readonly details: ErrorDetails;
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, message: string, { retryAfterSeconds, cause, ...details }: Extras = {}) {
    super(message, { cause });
    this.details = { code, message, ...details };
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** A mistake in a command or a setting: its message is all that the operator needs to see. */
export class OperatorError extends Error {}

/** The `code` that Node, Fastify and the database drivers put on their errors. */
export function codeOf(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error ? String(error.code) : undefined;
}

export function isDiskFull(error: unknown): boolean {
  return ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100'].includes(codeOf(error) ?? '');
}

export function reasonOf(error: unknown): string {
  return (error instanceof Error && error.message) || codeOf(error) || String(error);
}
