import type { EmailRequest } from '../../src/rules/email/email';
import type { LogForm } from '../../src/rules/form/logForm';
import type { ServerReply, ServerRequest } from '../backend';
import type { SimulatedPhone } from '../phone';

/** Where something was done. Every edit adds a word to the notes, so they name a version and all that it grew from. */
export type Place = { phone: SimulatedPhone; ownerId: string; logId: string };

/** `told` is false when the app died before answering, so that either outcome is right. */
type Accepted = Place & { told: boolean; itemId?: string; withdrawn?: boolean; form: LogForm };

/** `followedBy`: the next Submit of the log, made while this one was still in the outbox. */
export type Submission = Accepted & { withEmail: boolean; followedBy?: Submission };
export type Email = Accepted & { subject: string };
export type SavedDraft = Place & { notes: string; withdrawn?: boolean };

/** What the user did and was told, and what the server was asked: kept apart from anything that the app stores. */
export class Witness {
  readonly submissions: Submission[] = [];
  readonly emails: Email[] = [];
  readonly drafts: SavedDraft[] = [];
  readonly toldDeleted: Place[] = [];
  readonly ownerOfLog = new Map<string, string>();
  readonly mediaBytes = new Map<string, Buffer>();
  /** Versions that the user went on to change. */
  readonly typedOver = new Set<string>();
  /** Logs that a user deleted, or began to. */
  readonly meantDeleted = new Set<string>();
  /** Logs of which a user cancelled an email, or threw away the version that one waited for. */
  readonly emailGivenUp = new Set<string>();
  readonly keptMine = new Set<string>();
  /** Logs of which a user gave up a version, in favour of the server's. */
  readonly gaveWay = new Set<string>();
  /** By the id of a log that lost its shift through Keep mine, the log that took it. */
  readonly replacedBy = new Map<string, string>();
  readonly lostFromPhone = new Set<string>();
  readonly sentWithout = new Set<string>();
  /** Attachments that were lost from the phone or refused; notes and subjects that were refused. */
  readonly refused = new Set<string>();
  /** When the server first took each version, and last took a new deletion of each log, counted in requests. */
  readonly takenAt = new Map<string, number>();
  readonly deletedAt = new Map<string, number>();
  private readonly deleteRequests = new Set<string>();
  private requests = 0;

  /** The user threw away what this phone had not yet sent of that log. */
  withdraw({ phone, logId }: Place, itemIds: readonly string[]): void {
    for (const sent of [...this.submissions, ...this.emails]) {
      if (sent.itemId && itemIds.includes(sent.itemId)) sent.withdrawn = true;
    }
    for (const draft of this.drafts) if (draft.phone === phone && draft.logId === logId) draft.withdrawn = true;
  }

  /** Whether a user's choice may have put an end to some version of the log. */
  wasDecidedOn(logId: string): boolean {
    return [this.keptMine, this.gaveWay, this.replacedBy, this.meantDeleted].some((logIds) => logIds.has(logId));
  }

  /** A log that lost its shift is erased together with the one that took it. */
  lastDeletionOf(logId: string): number {
    const line = new Set([logId]);
    for (const id of line) line.add(this.replacedBy.get(id) ?? id);
    return Math.max(...[...line].map((id) => this.deletedAt.get(id) ?? 0));
  }

  wasRefused({ form }: Accepted, name = form.notes): boolean {
    const attachmentIds = form.issues.flatMap((issue) => issue.attachments.map(({ id }) => id));
    return [name, ...attachmentIds].some((id) => this.refused.has(id));
  }

  overhear({ method, path, body, upload }: ServerRequest, { status, bytes }: ServerReply): void {
    const { notes, subject, advance } = JSON.parse(body ?? '{}') as Partial<EmailRequest> & { notes?: string };
    const name = upload?.fields.attachmentId ?? notes ?? subject ?? /request=([^&]*)/.exec(path)?.[1] ?? '';
    this.requests += 1;

    if ([404, 409, 413, 422].includes(status)) this.refused.add(name);
    if (status === 409 && advance) this.refused.add(advance.log.notes ?? '');
    if (status === 422) {
      const { error } = JSON.parse(bytes.toString()) as { error: { attachmentIds?: string[] } };
      for (const id of error.attachmentIds ?? []) this.refused.add(id);
    }
    if (status !== 200) return;
    if (method === 'PUT' && !this.takenAt.has(name)) this.takenAt.set(name, this.requests);
    if (method === 'DELETE' && !this.deleteRequests.has(name)) {
      this.deleteRequests.add(name);
      const logId = path.split(/[/?]/)[2] ?? '';
      if (this.meantDeleted.has(logId)) this.deletedAt.set(logId, this.requests);
    }
  }
}

export function grewFrom(later: string, earlier: string): boolean {
  return `${later} `.startsWith(`${earlier} `);
}
