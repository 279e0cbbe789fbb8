import { buildCli, buildWeb } from './lib/builds.mjs';
import { findBrowser, NO_BROWSER_MESSAGE } from './lib/findBrowser.mjs';
import { installMissing } from './lib/install.mjs';
import { runTool } from './lib/run.mjs';

const browser = findBrowser();
if (!browser && process.env.CI) {
  console.error(NO_BROWSER_MESSAGE);
  process.exit(1);
}

installMissing();
await buildCli();
runTool('vitest', ['run', '--project', 'unit']);
runTool('jest', []);

if (browser) {
  await buildWeb();
  runTool('vitest', ['run', '--project', 'browser']);
} else {
  console.log(`SKIPPED: the browser tests. ${NO_BROWSER_MESSAGE}`);
}
if (!process.env.TEST_DATABASE_URL) console.log('The server ran on SQLite. Set TEST_DATABASE_URL for PostgreSQL.');
