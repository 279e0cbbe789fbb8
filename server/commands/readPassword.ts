import { createInterface } from 'node:readline';
import { Writable } from 'node:stream';

import { OperatorError } from '../errors';

const SHORTEST_PASSWORD = 8;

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
    if (password.length < SHORTEST_PASSWORD) {
      throw new OperatorError(`The password must have at least ${SHORTEST_PASSWORD} characters.`);
    }
    if (terminal && (await ask('Once more: ')) !== password) throw new OperatorError('The two passwords differ.');
    return password;
  } finally {
    input.close();
  }
}
