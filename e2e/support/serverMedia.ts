import type { TestAccount, TestServer } from '../../tests/support/testServer';

/** The bytes of every attachment that the server holds for the account, in the logs' order. */
export async function mediaOnServer({ app }: TestServer, { headers }: TestAccount): Promise<Buffer[]> {
  const { logs } = (await app.inject({ url: '/logs', headers })).json();
  const attachments = logs.flatMap((log) => log.issues).flatMap((issue) => issue.attachments);
  const replies = await Promise.all(
    attachments.map(({ remoteKey }) => app.inject({ url: `/media/${remoteKey}`, headers })),
  );
  return replies.map((reply) => reply.rawPayload);
}
