import { simpleParser } from 'mailparser';
import { buffer } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const refusal = (responseCode) => responseCode && Object.assign(new Error('Refused for the test'), { responseCode });

/**
 * A real SMTP server on loopback. Give `env` to the app's server, and read `messages` (as mailparser gives them, plus
 * `deliveredTo` and `sizeBytes`). `refuse` holds SMTP codes to answer with; `hold` is awaited before accepting.
 */
export async function startSmtpInbox() {
  const inbox = {
    messages: [],
    refuse: { signIn: 0, sender: 0, message: 0, recipients: {} },
    hold: async () => {},
  };
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username }, _session, done) => done(refusal(inbox.refuse.signIn), { user: username }),
    onMailFrom: (_sender, _session, done) => done(refusal(inbox.refuse.sender)),
    onRcptTo: ({ address }, _session, done) => done(refusal(inbox.refuse.recipients[address])),
    async onData(stream, { envelope }, done) {
      const raw = await buffer(stream);
      await inbox.hold();
      if (inbox.refuse.message) return done(refusal(inbox.refuse.message));
      const deliveredTo = envelope.rcptTo.map(({ address }) => address);
      inbox.messages.push({ ...(await simpleParser(raw)), deliveredTo, sizeBytes: raw.length });
      done();
    },
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.server.address();
  return Object.assign(inbox, {
    env: { SMTP_URL: `smtp://app:secret@127.0.0.1:${port}`, MAIL_FROM: 'Daily Log <logs@mine.example>' },
    close: () => new Promise((resolve) => server.close(resolve)),
  });
}

export const attachmentNamed = (message, ending) => message.attachments.find((file) => file.filename.endsWith(ending));
export const linksIn = (message) => message.text.match(/https?:\/\/\S+\/links\/[\w-]+/g) ?? [];
