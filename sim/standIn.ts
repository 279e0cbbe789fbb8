import { isDeepStrictEqual } from 'node:util';

import { userChangesSchema, withUserChanges, type User } from '../src/rules/account/user';
import {
  ERROR_STATUSES,
  fileCheckSchema,
  writeTermsSchema,
  type ErrorCode,
  type ErrorDetails,
  type WriteTerms,
} from '../src/rules/api/wire';
import { emailRequestSchema, type EmailRequest } from '../src/rules/email/email';
import { attachmentsOf, logSchema, type Attachment, type DailyLog, type StoredLog } from '../src/rules/log/dailyLog';
import { peopleQuerySchema, peopleRequestSchema } from '../src/rules/people/changes';
import { shiftKey } from '../src/rules/values/names';
import { jsonReply, type Backend, type ServerReply, type ServerRequest } from './backend';
import { StandInPeople } from './standInPeople';

export const STAND_IN_ACCOUNT = { email: 'supervisor@mine.example', password: 'stand-in password' };
const TOKEN = 'stand-in-token';

type History = {
  revisions: { log: DailyLog; receivedAt: string }[];
  revision: number;
  deleted: boolean;
  change: number;
};

export function errorReply(code: ErrorCode, more: Partial<ErrorDetails> = {}, headers = {}): ServerReply {
  return jsonReply(ERROR_STATUSES[code], { error: { code, message: `The server said: ${code}.`, ...more } }, headers);
}

/** A test stand-in for the server: one fixed user, everything in memory. The contract tests hold it to the real one. */
export class StandIn {
  /** Set this to refuse, fail or answer 401 on demand. */
  answerWith: (request: ServerRequest) => ErrorCode | undefined = () => undefined;
  readonly emails = new Map<string, EmailRequest>();
  readonly media = new Map<string, { logId: string; bytes: Buffer }>();
  readonly histories = new Map<string, History>();
  user: User = {
    id: '00000000-0000-4000-8000-000000000001',
    email: STAND_IN_ACCOUNT.email,
    companyName: '',
    defaultRecipients: [],
    defaultUnit: 't',
    adsRemoved: false,
    subscription: 'none',
    subscriptionExpiresAt: null,
  };
  private readonly deleteRequests = new Set<string | null>();
  private readonly submittedAt: number[] = [];
  private readonly people = new StandInPeople();
  private changes = 0;

  readonly backend: Backend = async (request) => {
    const demanded = this.answerWith(request);
    return demanded ? errorReply(demanded) : this.route(request);
  };

  private route({ method, path, headers, body, upload }: ServerRequest): ServerReply {
    const { pathname, searchParams } = new URL(path, 'http://stand-in');
    const [, resource, id = ''] = pathname.split('/');
    const json: unknown = body && JSON.parse(body);

    if (pathname === '/health') return jsonReply(200, { ok: true });
    if (pathname === '/auth/login') {
      const known = isDeepStrictEqual(json, STAND_IN_ACCOUNT);
      return known ? jsonReply(200, { token: TOKEN, user: this.user }) : errorReply('unauthorized');
    }
    if (headers.authorization !== `Bearer ${TOKEN}`) return errorReply('unauthorized');
    if (pathname === '/auth/logout') return jsonReply(200, { ok: true });
    if (resource === 'me') {
      this.user = withUserChanges(this.user, userChangesSchema.parse(json ?? {}));
      return jsonReply(200, this.user);
    }
    if (resource === 'usage') return this.usage(searchParams);
    if (resource === 'people') {
      const { changes } = peopleRequestSchema.parse(json ?? { changes: [] });
      return jsonReply(200, this.people.exchange(peopleQuerySchema.parse(Object.fromEntries(searchParams)), changes));
    }
    if (resource === 'email') return this.email(json);
    if (pathname === '/media/check') return this.confirmFiles(json);
    if (resource === 'media') return upload ? this.upload(upload) : this.download(id);
    if (method === 'PUT') return this.write(json, Object.fromEntries(searchParams));
    if (method === 'DELETE')
      return this.remove(id, searchParams.get('request'), Number(searchParams.get('base') ?? Infinity));
    return id ? this.read(id) : this.changesSince(Number(searchParams.get('cursor')));
  }

  private current(id: string): StoredLog | undefined {
    const history = this.histories.get(id);
    const log = history?.deleted ? undefined : history?.revisions.at(-1)?.log;
    const withKey = (file: Attachment): Attachment =>
      file.omitted ? file : Object.assign({ remoteKey: file.id }, file);
    return (
      log && { ...log, issues: log.issues.map((issue) => ({ ...issue, attachments: issue.attachments.map(withKey) })) }
    );
  }

  private read(id: string): ServerReply {
    const { deleted, revision } = this.histories.get(id) ?? {};
    const log = this.current(id);
    return log ? jsonReply(200, log) : errorReply(deleted ? 'deleted' : 'not_found', { revision });
  }

  private changesSince(cursor: number): ServerReply {
    const changed = [...this.histories].filter(([, { change }]) => change > cursor).map(([id]) => id);
    const logs = changed.flatMap((id) => this.current(id) ?? []);
    const deleted = changed.filter((id) => !this.current(id));
    return jsonReply(200, { logs, deleted, cursor: String(this.changes), more: false });
  }

  private usage(query: URLSearchParams): ServerReply {
    const [from, to] = [Date.parse(query.get('from') ?? ''), Date.parse(query.get('to') ?? '')];
    return jsonReply(200, { submissions: this.submittedAt.filter((at) => at >= from && at < to).length });
  }

  private upload({ fields, bytes, cutAt }: NonNullable<ServerRequest['upload']>): ServerReply {
    const { attachmentId = '', logId = '' } = fields;
    if (cutAt !== undefined) return errorReply('unavailable');
    this.media.set(attachmentId, { logId, bytes });
    return jsonReply(200, { remoteKey: attachmentId, attachmentId, sizeBytes: bytes.length });
  }

  private confirmFiles(json: unknown): ServerReply {
    const logs = [...this.histories.values()].flatMap(({ revisions }) => revisions.map(({ log }) => log));
    const named = logs.flatMap((log) => attachmentsOf(log).map(({ id }) => id));
    const held = fileCheckSchema
      .parse(json)
      .attachments.filter(({ id, sizeBytes }) => named.includes(id) && this.media.get(id)?.bytes.length === sizeBytes);
    return jsonReply(200, { held: held.map(({ id }) => id) });
  }

  private download(remoteKey: string): ServerReply {
    const bytes = this.media.get(remoteKey)?.bytes;
    return bytes ? { status: 200, headers: {}, bytes } : errorReply('not_found');
  }

  private missingMedia(log: Pick<DailyLog, 'issues'>, toFollow: readonly string[] = []): ServerReply | undefined {
    const missing = attachmentsOf(log).filter(
      (file) => !file.omitted && !this.media.has(file.id) && !toFollow.includes(file.id),
    );
    return missing.length > 0 ? errorReply('media_missing', { attachmentIds: missing.map(({ id }) => id) }) : undefined;
  }

  private historyOf(id: string): History {
    return this.histories.get(id) ?? { revisions: [], revision: 0, deleted: false, change: 0 };
  }

  private holderOfShift(log: DailyLog): StoredLog | undefined {
    const others = [...this.histories.keys()].flatMap((other) => (other === log.id ? [] : (this.current(other) ?? [])));
    return others.find((other) => shiftKey(other) === shiftKey(log));
  }

  /** The answer to a write that is a repeat or a conflict. */
  private answerWithoutWriting(log: DailyLog, terms: WriteTerms): ServerReply | undefined {
    const { base, restore, replaces, replacesRevision } = terms;
    const { id, revision } = log;
    const history = this.historyOf(id);

    const isNext = revision > history.revision && history.revision <= (base ?? Infinity);
    if (history.deleted && !(restore && isNext && base === history.revision)) return this.read(id);
    const earlier = history.revisions.find((entry) => isDeepStrictEqual(entry.log, log));
    if (earlier) return jsonReply(200, { id, revision, receivedAt: earlier.receivedAt });
    if (!isNext) return errorReply('revision_conflict', { current: this.current(id) });

    const holder = this.holderOfShift(log);
    const takesIt = holder?.id === replaces && holder?.revision === replacesRevision;
    return holder && !takesIt ? errorReply('duplicate_log', { current: holder }) : undefined;
  }

  private write(json: unknown, query: object): ServerReply {
    const log = logSchema.safeParse(json).data;
    if (!log) return errorReply('invalid');
    const terms = writeTermsSchema.parse(query);
    const answer = this.answerWithoutWriting(log, terms) ?? (!terms.repair && this.missingMedia(log));
    if (answer) return answer;

    const { id, revision } = log;
    const [history, holder] = [this.historyOf(id), this.holderOfShift(log)];
    if (holder) this.markDeleted(holder.id);
    this.submittedAt.push(Date.parse(log.submittedAt));
    const receivedAt = new Date().toISOString();
    const revisions = [...history.revisions, { log, receivedAt }];
    this.histories.set(id, { revisions, revision, deleted: false, change: ++this.changes });
    return jsonReply(200, { id, revision, receivedAt });
  }

  private markDeleted(id: string): void {
    const revision = this.histories.get(id)?.revision ?? 0;
    this.histories.set(id, { revisions: [], revision, deleted: true, change: ++this.changes });
  }

  private remove(id: string, requestId: string | null, base: number): ServerReply {
    if (!requestId || !this.deleteRequests.has(requestId)) {
      const current = this.current(id);
      if (current && current.revision > base) return errorReply('revision_conflict', { current });
      this.markDeleted(id);
      for (const [key, { logId }] of this.media) if (logId === id) this.media.delete(key);
    }
    this.deleteRequests.add(requestId);
    return jsonReply(200, { id, deleted: true });
  }

  private emailRefusal({ logId, draft, advance, revision, submittedAt }: EmailRequest): ServerReply | undefined {
    if (advance) {
      const answer = this.answerWithoutWriting(advance.log, advance.terms);
      return answer && answer.status !== 200 ? answer : this.missingMedia(advance.log, advance.toFollow);
    }
    const history = this.historyOf(logId);
    const named = history.revisions.find(
      ({ log }) => log.revision === revision && log.submittedAt === (submittedAt ?? log.submittedAt),
    );
    if (!draft && revision && !named && !history.deleted) {
      return errorReply('revision_missing', { revision: history.revision });
    }
    const log = draft ?? named?.log ?? this.current(logId);
    return log ? this.missingMedia(log) : this.read(logId);
  }

  private email(json: unknown): ServerReply {
    const request = emailRequestSchema.safeParse(json).data;
    if (!request) return errorReply('invalid');
    if (!this.emails.has(request.id)) {
      const refusal = this.emailRefusal(request);
      if (refusal) return refusal;
      this.emails.set(request.id, request);
    }
    return jsonReply(200, { id: request.id, delivery: 'folder', rejected: [] });
  }
}
