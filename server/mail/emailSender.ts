import { setTimeout as pause } from 'node:timers/promises';

import type { EmailReply } from '../../src/rules/api/wire';
import { without } from '../../src/rules/email/recipientChanges';
import type { ReportSource } from '../../src/rules/report/source';
import { oneAtATime } from '../../src/utils/oneAtATime';
import type { ServerContext } from '../context';
import { withAccountLock } from '../db/accountLock';
import { Refusal } from '../errors';
import type { MediaLinks } from './body';
import { composeMail, type EmailJob } from './compose';
import { deliver } from './deliver';
import {
  CLAIM_MS,
  claimEmail,
  forgetEmail,
  readEmail,
  recordProgress,
  releaseClaim,
  renewClaim,
  type Claim,
  type EmailKey,
  type Progress,
} from './emailRecord';
import { makeLinks } from './links';
import { alreadyReached, recordMailed, versionDigest } from './mailedVersions';
import type { Mailer } from './mailer';
import { gatherMaterials, type Materials } from './materials';

const RENEW_MS = CLAIM_MS / 6;
const POLL_MS = 200;
/** Emails that come together start one by one, so that phones are answered in between. */
const START_GAP_MS = 3;
// Outlasts a dead server's claim, and ends before the phone gives up on the request.
const POLLS = (CLAIM_MS + 10_000) / POLL_MS;

type ClaimedEmail = Materials & { claim: Claim; links: MediaLinks; before?: Progress };
/** What one try has brought about. */
type Sent = { source: ReportSource; progress: Progress; reached: string[] };

const stillSending = (): Refusal => new Refusal('unavailable', 'This email is still being sent. Try again later.');
const keyOf = ({ accountId, request }: EmailJob): EmailKey => ({ accountId, id: request.id });
const nameOf = ({ accountId, request }: EmailJob): string => `${accountId} ${request.id}`;

/** Sends each email once, however often and to however many servers its request comes. */
export class EmailSender {
  /** Work goes on when the phone hangs up, and its repeat waits for the same result. */
  private readonly underWay = new Map<string, Promise<EmailReply>>();
  /** What the mail server took while the database was down. */
  private readonly unrecorded = new Map<string, Sent>();
  private readonly spacedOut = oneAtATime();
  private readonly stopping = new AbortController();

  constructor(
    private readonly context: ServerContext,
    private readonly mailer: Mailer,
  ) {}

  send(job: EmailJob): Promise<EmailReply> {
    const name = nameOf(job);
    const reply = this.underWay.get(name) ?? this.answer(job).finally(() => this.underWay.delete(name));
    this.underWay.set(name, reply);
    return reply;
  }

  async idle(): Promise<void> {
    await Promise.allSettled(this.underWay.values());
  }

  /** Hangs up on the mail server. Phones repeat what is cut off. */
  abort(): void {
    this.stopping.abort();
  }

  private async answer(job: EmailJob): Promise<EmailReply> {
    const sent = this.unrecorded.get(nameOf(job));
    const { delivery, rejected, deferred, unconfirmed } = await (sent ? this.record(job, sent) : this.advance(job));
    if (deferred.length > 0) {
      throw new Refusal('unavailable', `The mail server has not yet taken the message for ${deferred.join(', ')}.`, {
        deferred,
      });
    }
    return { id: job.request.id, delivery, rejected, unconfirmed: unconfirmed?.length ? unconfirmed : undefined };
  }

  private async advance(job: EmailJob): Promise<Progress> {
    for (let poll = 0; poll < POLLS; poll++) {
      await this.spacedOut(() => pause(START_GAP_MS));
      const claimed = await withAccountLock(this.context.db, job.accountId, (db) =>
        this.claim({ ...this.context, db }, job),
      );
      if (claimed) return 'claim' in claimed ? this.record(job, await this.sendClaimed(job, claimed)) : claimed;
      await pause(POLL_MS);
    }
    throw stillSending();
  }

  /** The outcome if it has gone, undefined while another server is at it, and otherwise this one's claim. */
  private async claim(locked: ServerContext, job: EmailJob): Promise<ClaimedEmail | Progress | undefined> {
    const state = await readEmail(locked, keyOf(job));
    if (state.progress?.deferred.length === 0) return state.progress;
    if (state.isClaimed) return undefined;

    const revision = job.request.revision ?? state.progress?.revision;
    const materials = await gatherMaterials(locked, job.accountId, { ...job.request, revision });
    const before = await this.progressOf(locked, job, materials.source, state.progress);
    if (before?.deferred.length === 0) return before;

    const claim = await claimEmail(locked, keyOf(job), state);
    const links = await makeLinks(locked, job, materials);
    return { ...materials, claim, links, before };
  }

  /** How far this content has come: by this email's earlier tries and, if it is to go `once`, by other emails. */
  private async progressOf(
    { db, now }: ServerContext,
    { accountId, request }: EmailJob,
    { log, isDraft }: ReportSource,
    recorded: Progress | undefined,
  ): Promise<Progress | undefined> {
    // An email that has since followed its log to other content starts afresh.
    const own = recorded?.digest && recorded.digest !== versionDigest(log) ? undefined : recorded;
    const left = own?.deferred ?? request.recipients;
    const reached = request.once && !isDraft ? await alreadyReached(db, accountId, log, left) : [];
    if (reached.length === 0) return own;
    return {
      delivery: this.mailer.delivery,
      rejected: [],
      firstSentAt: now(),
      ...own,
      deferred: without(left, reached),
    };
  }

  private async sendClaimed(job: EmailJob, claimed: ClaimedEmail): Promise<Sent> {
    const renew = (): Promise<boolean> => renewClaim(this.context, claimed.claim);
    const renewals = setInterval(() => void renew().catch((err: unknown) => job.log.warn({ err })), RENEW_MS).unref();
    try {
      const mail = await composeMail(this.context, job, claimed, this.stopping.signal);
      if (!(await renew())) throw stillSending();
      const sending = { mailer: this.mailer, signal: this.stopping.signal, log: job.log };
      const { source, before } = claimed;
      const { progress, reached } = await deliver(sending, mail, before);
      return {
        source,
        reached,
        progress: { ...progress, revision: source.log.revision, digest: versionDigest(source.log) },
      };
    } catch (error) {
      const wasRefused = error instanceof Refusal && error.details.code === 'invalid';
      await (wasRefused ? forgetEmail : releaseClaim)(this.context, claimed.claim);
      throw error;
    } finally {
      clearInterval(renewals);
    }
  }

  private async record(job: EmailJob, sent: Sent): Promise<Progress> {
    const { source, progress, reached } = sent;
    this.unrecorded.set(nameOf(job), sent);
    await withAccountLock(this.context.db, job.accountId, async (db) => {
      await recordProgress({ ...this.context, db }, keyOf(job), progress);
      if (source.isDraft || reached.length === 0) return;
      await recordMailed(db, job.accountId, { log: source.log, sentAt: this.context.now(), reached });
    });
    this.unrecorded.delete(nameOf(job));
    return progress;
  }
}
