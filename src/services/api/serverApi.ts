import * as z from 'zod';

import type { Acknowledgement, CallOptions, Delivery, OutboxApi } from '../../outbox/ports';
import type { PasswordChange } from '../../rules/account/password';
import { userSchema, type User, type UserChanges } from '../../rules/account/user';
import * as wire from '../../rules/api/wire';
import type { Attachment } from '../../rules/log/dailyLog';
import { mediaFileName, mediaType } from '../../rules/log/mediaTypes';
import { receivedLogSchema } from '../../rules/log/newerFields';
import { peopleReplySchema, type PeopleChange, type PeopleQuery, type PeopleReply } from '../../rules/people/changes';
import type { Clock } from '../../types/clock';
import type { HttpReply, JsonExchange, Transport } from '../../types/transport';
import { errorFrom, readReply } from './readReply';
import { untilStalled } from './stallGuard';

/** For files, and for replies that take the server a while or are long. */
const LONG_PATIENCE_MS = 60_000;
/** For the rest: short enough that a hung request and its retry both fit a 90 s window. */
const SHORT_PATIENCE_MS = 20_000;
/** A body counts as sent once the system has buffered it, so a long one gets time to leave at 80 kbit/s. */
const SLOWEST_BYTES_PER_MS = 10;

export type ApiInputs = { transport: Transport; clock: Clock; serverUrl: string; token?: () => string | undefined };

type Call = CallOptions & { body?: object; patienceMs?: number };

/** `unreadable` names the logs that this version of the app cannot read, which must not hold up the rest. */
export type ChangesPage = wire.ChangesReply & { unreadable: string[] };

/** What the server says of one log: exactly one of the lists names it. */
export type LogState = Pick<ChangesPage, 'logs' | 'deleted' | 'deletedLineages' | 'unreadable'> & { missing: string[] };

const anyLogSchema = z.looseObject({ id: z.string() });
const anyPageSchema = wire.changesReplySchema.extend({ logs: z.array(anyLogSchema) });

function queryOf(fields: Record<string, string | number | undefined>): string {
  return Object.entries(fields)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${value}`))
    .join('&');
}

/** The server's HTTP calls. Each rejects with a `SendError`. */
export class ServerApi implements OutboxApi {
  constructor(private readonly inputs: ApiInputs) {}

  async ping(options: CallOptions): Promise<void> {
    readReply(await this.send('GET', '/health', options), wire.okReplySchema);
  }

  async signIn(email: string, password: string): Promise<wire.SignInReply> {
    return readReply(await this.send('POST', '/auth/login', { body: { email, password } }), wire.signInReplySchema);
  }

  async signOut(): Promise<void> {
    readReply(await this.send('POST', '/auth/logout', { body: {} }), wire.okReplySchema);
  }

  async replacePassword(change: PasswordChange): Promise<void> {
    readReply(await this.send('POST', '/auth/password', { body: change }), wire.okReplySchema);
  }

  async user(options: CallOptions = {}): Promise<User> {
    return readReply(await this.send('GET', '/me', options), userSchema);
  }

  async changeUser(changes: UserChanges, options: CallOptions = {}): Promise<User> {
    return readReply(await this.send('PATCH', '/me', { ...options, body: changes }), userSchema);
  }

  async submissionsBetween(from: Date, to: Date, options: CallOptions = {}): Promise<number> {
    const path = `/usage?${queryOf({ from: from.toISOString(), to: to.toISOString() })}`;
    return readReply(await this.send('GET', path, options), wire.usageReplySchema).submissions;
  }

  async changesSince(cursor: string, options: CallOptions = {}): Promise<ChangesPage> {
    const path = `/logs?cursor=${encodeURIComponent(cursor)}&history=true`;
    const page = readReply(await this.send('GET', path, { ...options, patienceMs: LONG_PATIENCE_MS }), anyPageSchema);
    const read = page.logs.map((log) => receivedLogSchema.safeParse(log).data ?? log.id);
    return {
      ...page,
      logs: read.filter((log) => typeof log !== 'string'),
      unreadable: read.filter((log) => typeof log === 'string'),
    };
  }

  async changesOf(logId: string, options: CallOptions = {}): Promise<LogState> {
    const nothing = { logs: [], deleted: [], unreadable: [], missing: [] };
    const reply = await this.send('GET', `/logs/${logId}?history=true`, options);
    const { code, lineage = [] } = (reply.status !== 200 && errorFrom(reply).details) || {};
    if (code === 'not_found') return { ...nothing, missing: [logId] };
    if (code === 'deleted') return { ...nothing, deleted: [logId], deletedLineages: { [logId]: lineage } };
    const log = receivedLogSchema.safeParse(readReply(reply, anyLogSchema, ({ id }) => id === logId)).data;
    return log ? { ...nothing, logs: [log] } : { ...nothing, unreadable: [logId] };
  }

  async exchangePeople(query: PeopleQuery, changes: PeopleChange[], options: CallOptions = {}): Promise<PeopleReply> {
    const body = changes.length > 0 ? { changes } : undefined;
    const reply = await this.send(body ? 'POST' : 'GET', `/people?${queryOf(query)}`, { ...options, body });
    return readReply(reply, peopleReplySchema);
  }

  async upload(logId: string, attachment: Attachment, options: CallOptions = {}): Promise<string> {
    const { id, sizeBytes } = attachment;
    const reply = await untilStalled(this.inputs.clock, LONG_PATIENCE_MS, options, (watch) =>
      this.inputs.transport.upload({
        ...this.addressed('/media'),
        ...watch,
        fields: { attachmentId: id, logId },
        fileName: mediaFileName(attachment),
        mimeType: mediaType(attachment),
      }),
    );
    const echoes = (body: wire.UploadReply): boolean => body.attachmentId === id && body.sizeBytes === sizeBytes;
    return readReply(reply, wire.uploadReplySchema, echoes).remoteKey;
  }

  /** The ids of those files that the server has just found whole on its disk. */
  async confirmFiles(attachments: Pick<Attachment, 'id' | 'sizeBytes'>[]): Promise<string[]> {
    const reply = await this.send('POST', '/media/check', { body: { attachments } });
    return readReply(reply, wire.fileCheckReplySchema).held;
  }

  /** Puts the server's copy of the file into the media folder. */
  async download(attachment: Attachment, remoteKey: string, options: CallOptions = {}): Promise<void> {
    const reply = await untilStalled(this.inputs.clock, LONG_PATIENCE_MS, options, (watch) =>
      this.inputs.transport.download({
        ...this.addressed(`/media/${encodeURIComponent(remoteKey)}`),
        ...watch,
        fileName: mediaFileName(attachment),
        sizeBytes: attachment.sizeBytes,
      }),
    );
    if (reply.status !== 200) throw errorFrom(reply);
  }

  async deliver(delivery: Delivery, options: CallOptions = {}): Promise<Acknowledgement> {
    switch (delivery.kind) {
      case 'submit': {
        const { log, terms } = delivery;
        const reply = await this.send('PUT', `/logs/${log.id}?${queryOf(terms)}`, { ...options, body: log });
        const echoes = (body: wire.WriteReply): boolean => body.id === log.id && body.revision === log.revision;
        return { at: readReply(reply, wire.writeReplySchema, echoes).receivedAt };
      }
      case 'email': {
        const { request } = delivery;
        const reply = await this.send('POST', '/email', { ...options, body: request, patienceMs: LONG_PATIENCE_MS });
        const sent = readReply(reply, wire.emailReplySchema, (body) => body.id === request.id);
        return {
          at: this.timeOf(reply),
          delivery: sent.delivery,
          rejected: sent.rejected,
          unconfirmed: sent.unconfirmed,
        };
      }
      case 'delete': {
        const { logId, requestId, base, known } = delivery;
        const reply = await this.send(
          'DELETE',
          `/logs/${logId}?${queryOf({ request: requestId, base, known })}`,
          options,
        );
        readReply(reply, wire.deleteReplySchema, (body) => body.id === logId);
        return { at: this.timeOf(reply) };
      }
    }
  }

  private timeOf(reply: HttpReply): string {
    return new Date(Date.parse(reply.headers.date ?? '') || this.inputs.clock.now()).toISOString();
  }

  private addressed(path: string): { url: string; headers: Record<string, string> } {
    const token = this.inputs.token?.();
    return { url: this.inputs.serverUrl + path, headers: token ? { authorization: `Bearer ${token}` } : {} };
  }

  private send(method: JsonExchange['method'], path: string, call: Call): Promise<HttpReply> {
    const { url, headers } = this.addressed(path);
    const body = call.body && JSON.stringify(call.body);
    if (body) headers['content-type'] = 'application/json';
    const patienceMs = (call.patienceMs ?? SHORT_PATIENCE_MS) + Math.round((body?.length ?? 0) / SLOWEST_BYTES_PER_MS);
    return untilStalled(this.inputs.clock, patienceMs, call, (watch) =>
      this.inputs.transport.send({ method, url, headers, body, patienceMs, ...watch }),
    );
  }
}
