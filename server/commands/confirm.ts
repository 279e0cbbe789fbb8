import { createInterface } from 'node:readline/promises';

import { OperatorError } from '../errors';

/** Asks on a terminal, and throws unless the answer is yes. A script is not asked. */
export async function confirm(question: string): Promise<void> {
  if (!process.stdin.isTTY) return;
  const terminal = createInterface({ input: process.stdin, output: process.stderr });
  const answer = await terminal.question(`${question} Type yes to go on: `).finally(() => terminal.close());
  if (answer.trim().toLowerCase() !== 'yes') throw new OperatorError('Nothing was changed.');
}
