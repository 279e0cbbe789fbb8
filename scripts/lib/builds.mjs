import { createHash } from 'node:crypto';
import { copyFileSync, existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { asideOnStderr, root, runTool } from './run.mjs';

export const cliFile = join(root, 'dist', 'cli.js');
export const webDir = resolve(root, process.env.WEB_DIR || join('dist', 'web'));

const APP_SOURCES = ['App.tsx', 'index.ts', 'app.config.ts', 'babel.config.js', 'assets', 'plugins', 'public', 'src'];
const SERVER_SOURCES = ['server', 'src/rules', 'src/types', 'src/utils'];
const TOOL_SOURCES = ['package-lock.json', 'scripts/lib/builds.mjs'];

function filesUnder(path) {
  if (!existsSync(path)) return [];
  return statSync(path).isDirectory() ? readdirSync(path).flatMap((name) => filesUnder(join(path, name))) : [path];
}

/** Builds unless the stamp beside the output says that it was made from these very sources. */
async function buildIfStale(output, sources, build) {
  const hash = createHash('sha256');
  for (const file of [...sources, ...TOOL_SOURCES].flatMap((source) => filesUnder(join(root, source))).sort()) {
    hash.update(file).update(readFileSync(file));
  }
  const stamp = hash.digest('hex');
  const stampFile = `${output}.stamp`;
  if (existsSync(output) && existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return;

  rmSync(stampFile, { force: true });
  await build();
  writeFileSync(stampFile, stamp);
}

export function buildWeb() {
  return buildIfStale(webDir, APP_SOURCES, () => {
    console.error('Building the web app…');
    runTool('expo', ['export', '--platform', 'web', '--output-dir', webDir], {
      ...asideOnStderr,
      // A test runner's NODE_ENV must not reach the bundle.
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
  });
}

export function buildCli() {
  return buildIfStale(cliFile, SERVER_SOURCES, async () => {
    // Loaded late: this file is imported before anything is installed.
    const { build } = await import('esbuild');
    const bundle = (entry, outfile) =>
      build({
        absWorkingDir: root,
        entryPoints: [entry],
        outfile,
        bundle: true,
        packages: 'external',
        platform: 'node',
        target: 'node20',
      });
    await bundle('server/cli.ts', cliFile);
    // The command looks beside itself for its report workers' code, and they for their template.
    await bundle('server/mail/contents.ts', join(root, 'dist', 'reportWorker.cjs'));
    copyFileSync(join(root, 'server', 'reports', 'report.typ'), join(root, 'dist', 'report.typ'));
  });
}
