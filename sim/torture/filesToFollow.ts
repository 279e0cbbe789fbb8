import { revisionsHeld } from './audit';
import type { Report } from './findings';
import { wholeFiles } from './losses';
import { notesIn, wasForgotten } from './messages';
import { grewFrom } from './witness';
import type { World } from './world';

/** A file's kind, its place among those of that kind, and its link. */
const TO_FOLLOW = /(\w+) (\d+) \(to follow.*(\/links\/[\w-]+)/g;

/**
 * Opens every link that an email marked "to follow". It gives the file if that arrived with its log. Otherwise its page
 * says that the file is not coming, or the log was taken back and never submitted again.
 */
export async function auditFilesToFollow(world: World, report: Report): Promise<void> {
  const { witness, server, mail } = world;
  const held = (await revisionsHeld(world)).map(({ log }) => log);
  const whole = await wholeFiles(world);

  for (const message of mail) {
    const notes = notesIn(message);
    const promises = [...message.text.matchAll(TO_FOLLOW)];
    if (promises.length === 0 && /to follow/i.test(message.text)) report('lost', `"${notes}" links no file to follow`);

    for (const [, kind = '', place, path] of promises) {
      world.filesToFollow += 1;
      const submission = witness.submissions.find(({ form }) => form.notes === notes);
      const ofKind = submission?.form.issues[0]?.attachments.filter((file) => file.kind === kind.toLowerCase());
      const fileId = ofKind?.[Number(place) - 1]?.id;
      if (!submission || !fileId) return report('leaked', `"${notes}" promises a file that was never submitted`);

      const { statusCode, rawPayload } = await server.app.inject({ url: path });
      const later = held.filter((log) => log.id === submission.logId && grewFrom(log.notes, notes));
      const arrived =
        whole.has(fileId) &&
        later.some((log) => log.issues[0]?.attachments.some(({ id, omitted }) => id === fileId && !omitted));
      const mayBeDead = wasForgotten(world, message) || witness.wasDecidedOn(submission.logId);

      if (statusCode === 200 && !witness.mediaBytes.get(fileId)?.equals(rawPayload))
        report('leaked', `the link to ${fileId} gives other bytes`);
      if (statusCode !== 200 && arrived && !mayBeDead) report('lost', `the link to ${fileId} answers ${statusCode}`);
      if (statusCode === 202 && later.length > 0 && !mayBeDead)
        report('untrue', `${fileId} is still to follow, though its log is in`);
    }
  }
}
