import { pathToFileURL } from 'node:url';

import { buildCli, buildWeb, cliFile } from './lib/builds.mjs';
import { installMissing } from './lib/install.mjs';

const isTryItRun = process.argv.length === 2;

installMissing();
await buildCli();
if (isTryItRun) await buildWeb();

// In this process, so that signals, standard input and the exit status are the command's own.
await import(pathToFileURL(cliFile).href);
