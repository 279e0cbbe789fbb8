import { installMissing } from './lib/install.mjs';

installMissing();
