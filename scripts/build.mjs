import { buildCli, buildWeb } from './lib/builds.mjs';

await buildCli();
await buildWeb();
