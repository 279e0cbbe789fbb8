import { simpleParser } from 'mailparser';
import { buffer } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export const SMTP_PASSWORD = 'secret#/?@:%';

/** From a code, or a whole reply such as `554 Relay access denied`. */
function refusal(reply) {
  const [, code, text = 'Refused for the test'] = /^(\d+)(?: (.*))?/.exec(reply);
  return Number(code) ? Object.assign(new Error(text), { responseCode: Number(code) }) : undefined;
}

/**
 * A real SMTP server on loopback, which wants a sign-in. Give `env` to the app's server, and read `messages` (as
 * mailparser gives them, plus `deliveredTo`, `sizeBytes` and `overTls`). `refuse` holds replies to answer with, and
 * `tooMany` the reply to recipients past `mostRecipients`; `hold` is awaited before accepting; with `hangsUp` it keeps
 * the message and never confirms it. `options` are those of smtp-server.
 */
export async function startSmtpInbox(options = {}) {
  const inbox = {
    messages: [],
    refuse: { signIn: 0, sender: 0, message: 0, recipients: {} },
    mostRecipients: Infinity,
    tooMany: 452,
    hangsUp: false,
    hold: async () => {},
  };
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    ...options,
    onAuth: ({ username, password }, _session, done) =>
      done(refusal(password === SMTP_PASSWORD ? inbox.refuse.signIn : '535 Wrong password'), { user: username }),
    onMailFrom: (_sender, _session, done) => done(refusal(inbox.refuse.sender)),
    onRcptTo: ({ address }, { envelope }, done) =>
      done(
        refusal(
          envelope.rcptTo.length < inbox.mostRecipients ? (inbox.refuse.recipients[address] ?? 0) : inbox.tooMany,
        ),
      ),
    async onData(stream, { envelope, secure }, done) {
      const raw = await buffer(stream);
      await inbox.hold();
      if (inbox.refuse.message) return done(refusal(inbox.refuse.message));
      const deliveredTo = envelope.rcptTo.map(({ address }) => address);
      inbox.messages.push({ ...(await simpleParser(raw)), deliveredTo, sizeBytes: raw.length, overTls: secure });
      if (inbox.hangsUp) for (const connection of server.connections) connection.close();
      else done();
    },
  });
  // A client that distrusts the certificate hangs up, which is no fault of the inbox.
  server.on('error', () => {});
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const address = `app:${encodeURIComponent(SMTP_PASSWORD)}@127.0.0.1:${server.server.address().port}`;
  return Object.assign(inbox, {
    env: {
      SMTP_URL: `${options.secure ? 'smtps' : 'smtp'}://${address}`,
      MAIL_FROM: 'Daily Log <logs@mine.example>',
      PUBLIC_URL: 'https://logs.mine.example',
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  });
}

export const attachmentNamed = (message, ending) => message.attachments.find((file) => file.filename.endsWith(ending));
export const linksIn = (message) => message.text.match(/https?:\/\/\S+\/links\/[\w-]+/g) ?? [];
