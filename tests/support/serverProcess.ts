import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

export const ROOT = join(__dirname, '../..');
export const CLI = join(ROOT, 'server/cli.ts');

/** A TypeScript program in its own process, with no settings but these. */
export function startProgram(args: string[], env: Record<string, string>, input = '') {
  const system = { PATH: process.env.PATH, SystemRoot: process.env.SystemRoot };
  const child = spawn(process.execPath, ['--import', 'tsx', ...args], { cwd: ROOT, env: { ...system, ...env } });
  const printed = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (printed.stdout += chunk));
  child.stderr.on('data', (chunk) => (printed.stderr += chunk));
  child.stdin.end(input);
  const ended = once(child, 'close').then(([status]) => ({ status: status as number | null, ...printed }));

  async function waitFor(pattern: RegExp) {
    const failure = ended.then(({ stderr }) => new Error(`The program ended before printing ${pattern}: ${stderr}`));
    while (!pattern.test(printed.stdout)) {
      const next = await Promise.race([once(child.stdout, 'data'), failure]);
      if (next instanceof Error) throw next;
    }
    return pattern.exec(printed.stdout)!;
  }

  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return ended;
  }
  return { pid: child.pid!, ended, waitFor, stop };
}

export const runCommand = (words: string[], env: Record<string, string>, input?: string) =>
  startProgram([CLI, ...words], env, input).ended;

export async function startServerProcess(env: Record<string, string>, args = [CLI, 'serve']) {
  const program = startProgram(args, env);
  const [url] = await program.waitFor(/http:\/\/127\.0\.0\.1:\d+/);
  return { ...program, url };
}
