import { createInterface } from 'node:readline';
import { Writable } from 'node:stream';

import { newPasswordSchema } from '../../src/rules/account/password';
import { OperatorError } from '../errors';

/** The first line of standard input. On a terminal it asks twice, and shows nothing of what is typed. */
export async function readPassword(): Promise<string> {
  const terminal = Boolean(process.stdin.isTTY);
  const unseen = new Writable({ write: (_chunk, _encoding, done) => done() });
  const input = createInterface({ input: process.stdin, output: unseen, terminal, historySize: 0 });
  const lines = input[Symbol.asyncIterator]();

  async function ask(prompt: string): Promise<string> {
    if (terminal) process.stderr.write(prompt);
    const line = await lines.next();
    if (terminal) process.stderr.write('\n');
    // A file saved on Windows may start with a byte-order mark.
    return line.done ? '' : line.value.replace(/^\ufeff/, '');
  }

  try {
    const password = await ask('Password: ');
    const { error } = newPasswordSchema.safeParse(password);
    if (error) throw new OperatorError(error.issues[0]?.message);
    if (terminal && (await ask('Once more: ')) !== password) throw new OperatorError('The two passwords differ.');
    return password;
  } finally {
    input.close();
  }
}
