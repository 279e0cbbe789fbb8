import { draftLogOf } from '../../../rules/form/formReview';
import type { LogForm } from '../../../rules/form/logForm';
import type { DraftLog } from '../../../rules/log/dailyLog';
import { ancestorsOf } from '../../../rules/log/lineage';
import { correcting, countsAsDraft, type ReportSource } from '../../../rules/report/source';
import type { Clock } from '../../../types/clock';
import type { OutboxQueue } from '../outbox/outboxQueue';
import { submitDelivery } from '../outbox/submitDelivery';
import { filerNow } from '../people/filer';
import type { Profile } from '../people/profile';
import type { WriteLock } from '../storage/writeLock';
import type { LogList } from './logList';
import type { ServerCopies } from './serverCopies';
import type { WorkingCopies } from './workingCopies';

type Needs = {
  clock: Clock;
  copies: WorkingCopies;
  queue: OutboxQueue;
  serverCopies: ServerCopies;
  profile: Profile;
  logList: LogList;
};

type Filed = { log: DraftLog } & Pick<ReportSource, 'corrects'>;

/** What the phone's own export is made from: the same as the email of that log would be. */
export class ReportSources {
  constructor(private readonly needs: Needs) {}

  /** `form` is the log as the user sees it. */
  async reportSource(_lock: WriteLock, logId: string, form: LogForm): Promise<ReportSource> {
    const { logList, profile } = this.needs;
    const { companyName, email } = profile.user();
    const { status = 'draft', revision = 1 } = logList.summary(logId) ?? {};
    const filed = countsAsDraft(status) ? undefined : await this.filed(logId);
    if (filed) return { ...filed, isDraft: false, companyName, filedBy: email };
    const draft = draftLogOf(logList.withOpenIssues(logId, form), { id: logId, revision });
    return { log: { ...draft, ...filerNow(this.needs) }, isDraft: true, companyName, filedBy: email };
  }

  private async filed(logId: string): Promise<Filed | undefined> {
    const { queue, serverCopies } = this.needs;
    const [onServer] = await serverCopies.read([logId]);
    const item = queue.submitsOf(logId).at(-1);
    const queued = item && (await submitDelivery(this.needs, item));
    if (queued) {
      const [replaced] = queued.terms.replaces ? await serverCopies.read([queued.terms.replaces]) : [];
      return { log: queued.log, corrects: correcting(onServer, replaced) };
    }
    if (!onServer) return undefined;
    const known = correcting(await serverCopies.correctedBy(onServer), await serverCopies.replacedBy(onServer));
    return { log: onServer, corrects: known ?? (ancestorsOf(onServer).length > 0 ? {} : undefined) };
  }
}
