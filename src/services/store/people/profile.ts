import { createStore, type StoreApi } from 'zustand/vanilla';

import { userChangesSchema, withUserChanges, type User, type UserChanges } from '../../../rules/account/user';
import { bothChanges, changesBetween, without } from '../../../rules/email/recipientChanges';
import { forgetting } from '../../../rules/email/rememberedRecipients';
import { checked } from '../../../rules/values/fields';
import { preferencesRecord, profileRecord, type Preferences, type ProfileRecord } from '../storage/formats';
import type { Records } from '../storage/records';
import type { WriteLock } from '../storage/writeLock';

/** `user` includes the changes in `unsent`. */
export type ProfileState = ProfileRecord & { preferences: Preferences };

/** The user record, which the server shares with other phones, and this phone's own preferences. */
export class Profile {
  private constructor(
    private readonly records: Records,
    readonly state: StoreApi<ProfileState>,
  ) {}

  static async open(records: Records, userAtSignIn: User): Promise<Profile> {
    const [profile = { user: userAtSignIn, unsent: {} }, preferences = { recentRecipients: [], emailOnSubmit: true }] =
      await Promise.all([records.read('profile', profileRecord), records.read('preferences', preferencesRecord)]);
    return new Profile(
      records,
      createStore<ProfileState>(() => ({ ...profile, preferences })),
    );
  }

  user(): User {
    return this.state.getState().user;
  }

  preferences(): Preferences {
    return this.state.getState().preferences;
  }

  /** Takes effect at once, and reaches the server when it can. Rejects with a message fit to show. */
  async change(lock: WriteLock, wanted: UserChanges): Promise<void> {
    const { user, unsent } = this.state.getState();
    const { defaultRecipients, ...changes } = checked(userChangesSchema, wanted);
    const edit = defaultRecipients
      ? changesBetween(user.defaultRecipients, defaultRecipients)
      : changes.recipientChanges;
    const recipientChanges = edit && bothChanges(unsent.recipientChanges, edit);
    return this.store(lock, user, { ...unsent, ...changes, ...(recipientChanges && { recipientChanges }) });
  }

  async prefer(lock: WriteLock, changes: Partial<Preferences>): Promise<void> {
    const preferences = { ...this.preferences(), ...changes };
    await this.records.write(lock, 'preferences', preferences);
    this.state.setState({ preferences });
  }

  /** They are no longer prefilled or suggested. */
  async forgetRecipients(lock: WriteLock, addresses: string[]): Promise<void> {
    if (addresses.length > 0) await this.prefer(lock, forgetting(this.preferences(), addresses));
  }

  /** Takes the server's record, given after it heard `sent`. What changed here since then stays unsent. */
  async accept(lock: WriteLock, serverUser: User, sent: UserChanges): Promise<void> {
    const changedSince = Object.entries(this.state.getState().unsent).filter(
      ([field, value]) => value !== sent[field as keyof UserChanges],
    );
    return this.store(lock, serverUser, Object.fromEntries(changedSince));
  }

  private async store(lock: WriteLock, base: User, unsent: UserChanges): Promise<void> {
    const { preferences: _preferences, ...before } = this.state.getState();
    const profile = { user: withUserChanges(base, unsent), unsent };
    if (JSON.stringify(profile) === JSON.stringify(before) && !this.records.isInDoubt('profile')) return;
    await this.forgetRecipients(lock, without(before.user.defaultRecipients, profile.user.defaultRecipients));
    await this.records.write(lock, 'profile', profile);
    this.state.setState(profile);
  }
}
