import { setTimeout as pause } from 'node:timers/promises';

import type { EmailReply } from '../../src/rules/api/wire';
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
import type { Mailer } from './mailer';
import { gatherMaterials, type Materials } from './materials';

const RENEW_MS = CLAIM_MS / 6;
const POLL_MS = 200;
// Outlasts a dead server's claim, and ends before the phone gives up on the request.
const POLLS = (CLAIM_MS + 10_000) / POLL_MS;

type ClaimedEmail = Materials & { claim: Claim; links: MediaLinks; before?: Progress };

const stillSending = (): Refusal => new Refusal('unavailable', 'This email is still being sent. Try again later.');
const keyOf = ({ accountId, request }: EmailJob): EmailKey => ({ accountId, id: request.id });
const nameOf = ({ accountId, request }: EmailJob): string => `${accountId} ${request.id}`;

/** Sends each email once, however often and to however many servers its request comes. */
export class EmailSender {
  /** Work goes on when the phone hangs up, and its repeat waits for the same result. */
  private readonly underWay = new Map<string, Promise<EmailReply>>();
  /** What the mail server took while the database was down. */
  private readonly unrecorded = new Map<string, Progress>();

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

  private async answer(job: EmailJob): Promise<EmailReply> {
    const progress = this.unrecorded.get(nameOf(job));
    const { delivery, rejected, deferred } = await (progress ? this.record(job, progress) : this.advance(job));
    if (deferred.length > 0) {
      throw new Refusal('unavailable', `The mail server has put off ${deferred.join(', ')}. The others have it.`);
    }
    return { id: job.request.id, delivery, rejected };
  }

  private async advance(job: EmailJob): Promise<Progress> {
    for (let poll = 0; poll < POLLS; poll++) {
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
    const materials = await gatherMaterials(locked, job.accountId, job.request);
    const claim = await claimEmail(locked, keyOf(job), state);
    const links = await makeLinks(locked, job.baseUrl, job.request.logId, materials.files);
    return { ...materials, claim, links, before: state.progress };
  }

  private async sendClaimed(job: EmailJob, claimed: ClaimedEmail): Promise<Progress> {
    const renew = (): Promise<boolean> => renewClaim(this.context, claimed.claim);
    const renewals = setInterval(() => void renew().catch((err: unknown) => job.log.warn({ err })), RENEW_MS).unref();
    try {
      const mail = await composeMail(this.context, job, claimed);
      if (!(await renew())) throw stillSending();
      return await deliver(this.mailer, mail, claimed.before);
    } catch (error) {
      const wasRefused = error instanceof Refusal && error.details.code === 'invalid';
      await (wasRefused ? forgetEmail : releaseClaim)(this.context, claimed.claim);
      throw error;
    } finally {
      clearInterval(renewals);
    }
  }

  private async record(job: EmailJob, progress: Progress): Promise<Progress> {
    this.unrecorded.set(nameOf(job), progress);
    await recordProgress(this.context, keyOf(job), progress);
    this.unrecorded.delete(nameOf(job));
    return progress;
  }
}
