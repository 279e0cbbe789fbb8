// What a mail server's refusal means, by RFC 5321 and the enhanced status codes of RFC 3463.

export type SmtpReply = { responseCode?: number; response?: string };

/**
 * - `rejected`: this address will never be taken.
 * - `deferred`: it may be later, as with greylisting.
 * - `overflow`: there were too many recipients, so it needs a transaction of its own.
 * - `blocked`: the reply is about this server or the mail server, whoever the message is for.
 */
export type RecipientVerdict = 'rejected' | 'deferred' | 'overflow' | 'blocked';

/** No such mailbox or domain, a disabled or full mailbox, or a message too large for it. */
const ABOUT_THE_MAILBOX = /^5\d\d[ -]5\.(?:1\.(?:[12346]|10)|2\.\d|3\.4|4\.1)\b/;
// Many mail servers judge the sender and the right to relay only at RCPT, under the codes of a bad address.
const ABOUT_THIS_SERVER =
  /\b5\.1\.[78]\b|relay|rcpthosts|sender|authenticat|\b(?:helo|ehlo)\b|client host|access denied/i;
const TOO_MANY = /\b[45]\.5\.3\b|too many recipients/i;
const ADDRESSES = /\S+@\S+/g;

/** A closing mail server (421), a command that it cannot follow (500, 502, 503), or our sign-in (53x). */
function isAboutTheSession({ responseCode = 0 }: SmtpReply): boolean {
  return [421, 500, 502, 503].includes(responseCode) || Math.floor(responseCode / 10) === 53;
}

export function judgeRecipient(reply: SmtpReply): RecipientVerdict {
  const { responseCode = 0, response = '' } = reply;
  if (isAboutTheSession(reply)) return 'blocked';
  if (ABOUT_THE_MAILBOX.test(response)) return 'rejected';
  if (ABOUT_THIS_SERVER.test(response.replace(ADDRESSES, '')) && responseCode >= 500) return 'blocked';
  // RFC 5321 4.5.3.1.10: older mail servers say 552 for 452, and a client takes it as temporary.
  if (responseCode === 452 || responseCode === 552 || TOO_MANY.test(response)) return 'overflow';
  return responseCode >= 500 ? 'rejected' : 'deferred';
}

/** Whether a reply to the message's content means that it will never be taken. */
export function refusesTheMessage(reply: SmtpReply): boolean {
  const { responseCode = 0, response = '' } = reply;
  return responseCode >= 500 && !isAboutTheSession(reply) && !ABOUT_THIS_SERVER.test(response.replace(ADDRESSES, ''));
}
