import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

export function readJson(...path) {
  return JSON.parse(readFileSync(join(root, ...path), 'utf8'));
}

/** Runs a program in the project's root. If it fails, this process ends with its status. */
export function run(program, args, options = {}) {
  const { status, error } = spawnSync(program, args, { cwd: root, stdio: 'inherit', ...options });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

/** Runs an installed package's command through Node itself, which needs no shell on any system. */
export function runTool(name, args, options) {
  const { bin } = readJson('node_modules', name, 'package.json');
  run(process.execPath, [join(root, 'node_modules', name, bin[name] ?? bin), ...args], options);
}

/** Leaves standard input and output to the command that the user asked for. */
export const asideOnStderr = { stdio: ['ignore', process.stderr, process.stderr] };
