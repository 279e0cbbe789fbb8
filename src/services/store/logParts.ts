import type { Catalog } from './catalog';
import type { Housekeeping } from './housekeeping';
import type { LogDesk } from './logDesk';
import type { LogFiles } from './logFiles';
import type { LogShelves } from './logShelves';
import type { StoreContext } from './storeContext';

/** All that an action on a log works with. */
export type LogParts = StoreContext &
  LogShelves & { catalog: Catalog; files: LogFiles; housekeeping: Housekeeping; desk: LogDesk };
