import { existsSync, readFileSync, rmSync, truncateSync } from 'node:fs';

import { removeAccount } from '../../server/services/accounts';
import { mediaPath } from '../../server/services/mediaFiles';
import { sweep } from '../../server/services/sweep';
import type { TestAccount } from '../../tests/support/testServer';
import { takeBackup, type ServerBackup } from '../serverBackup';
import type { World } from './world';

// What befalls the server, and the record of what each loss took.

export class Losses {
  /** The versions, by their notes, that the server held and then lost. */
  readonly versions = new Set<string>();
  /** The files that a loss left the server without, each with whether a phone had it at that moment. */
  readonly files = new Map<string, boolean>();
  /** Whether anything that the server had acknowledged was lost. */
  happened = false;
  /** How many messages had gone when the database was last set back, and with it the record of them. */
  mailForgotten = 0;
  /** The email of every account that there has been, by its id. */
  readonly emails = new Map<string, string>();
  backup?: { saved: ServerBackup; accounts: TestAccount[] };

  accountWasRemade(email: string): boolean {
    return [...this.emails.values()].filter((other) => other === email).length > 1;
  }
}

/** The ids of the files that the server holds with the very bytes that were captured. */
export async function wholeFiles({ server, witness }: World): Promise<Set<string>> {
  const rows = await server.context.db.selectFrom('media').selectAll().execute();
  const whole = rows.filter((row) => {
    const path = mediaPath(server.settings.dataDir, row);
    return existsSync(path) && witness.mediaBytes.get(row.attachment_id)?.equals(readFileSync(path));
  });
  return new Set(whole.map((row) => row.attachment_id));
}

export function isOnAPhone({ phones }: World, attachmentId: string): boolean {
  const names = phones.flatMap(({ folders }) => [...folders.values()].flatMap((files) => [...files.keys()]));
  return names.some((name) => name.startsWith(attachmentId));
}

async function holdings(world: World): Promise<{ versions: string[]; all: string[] }> {
  const { db } = world.server.context;
  const revisions = await db.selectFrom('revisions').select('content').execute();
  const changes = await db.selectFrom('changes').select('mark').execute();
  const peopleWrites = await db.selectFrom('people_writes').select('mark').execute();
  return {
    versions: revisions.map(({ content }) => (JSON.parse(content) as { notes: string }).notes),
    all: [...[...changes, ...peopleWrites].map(({ mark }) => mark), ...(await wholeFiles(world))],
  };
}

const BLOWS = {
  async restore(world: World): Promise<void> {
    const { backup } = world.losses;
    if (!backup) return;
    await backup.saved.restore({ keepMedia: world.random.chance(0.3) });
    world.accounts = backup.accounts;
    world.losses.mailForgotten = world.mail.length;
  },
  async wipe(world: World): Promise<void> {
    const remade = [];
    for (const { user, email } of world.accounts) {
      await removeAccount(world.server.context, user.id);
      remade.push(await world.server.addAccount(email));
    }
    world.accounts = remade;
    world.losses.mailForgotten = world.mail.length;
  },
  async loseMedia({ server, random }: World): Promise<void> {
    for (const row of await server.context.db.selectFrom('media').selectAll().orderBy('attachment_id').execute()) {
      const path = mediaPath(server.settings.dataDir, row);
      if (!existsSync(path) || random.chance(0.4)) continue;
      if (random.chance(0.5)) rmSync(path);
      else truncateSync(path, random.between(0, row.size_bytes - 1));
    }
  },
};

export async function suffer(world: World, blow: keyof typeof BLOWS): Promise<void> {
  const { losses, random, witness } = world;
  world.trace(`server: ${blow}`);
  const accountsBefore = world.accounts;
  const before = await holdings(world);
  await BLOWS[blow](world);
  const after = await holdings(world);

  for (const { user, email } of [...accountsBefore, ...world.accounts]) losses.emails.set(user.id, email);
  for (const notes of before.versions) if (!after.versions.includes(notes)) losses.versions.add(notes);
  for (const id of witness.mediaBytes.keys()) if (!after.all.includes(id)) losses.files.set(id, isOnAPhone(world, id));
  losses.happened ||= before.all.some((held) => !after.all.includes(held));
  // A restart sweeps at once. Otherwise that is up to an hour away.
  if (blow !== 'loseMedia' || random.chance(0.5)) await sweep(world.server.context);
}

export async function backUp(world: World): Promise<void> {
  world.trace('server: backup');
  world.losses.backup = { saved: await takeBackup(world.server.context), accounts: world.accounts };
}

/** From here on, whatever an earlier account owned counts as belonging to the one that took its place. */
export function renameOwners({ witness, losses, accounts }: World): void {
  const heir = (id: string): string => accounts.find(({ email }) => email === losses.emails.get(id))?.user.id ?? id;
  for (const [logId, ownerId] of witness.ownerOfLog) witness.ownerOfLog.set(logId, heir(ownerId));
  for (const place of [...witness.submissions, ...witness.emails, ...witness.drafts])
    place.ownerId = heir(place.ownerId);
}
