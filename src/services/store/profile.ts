import { createStore, type StoreApi } from 'zustand/vanilla';

import { checked } from '../../rules/checked';
import { userChangesSchema, type User, type UserChanges } from '../../rules/user';
import { preferencesRecord, profileRecord, type Preferences, type ProfileRecord } from './formats';
import type { StoreContext } from './storeContext';

/** `user` includes the changes in `unsent`. */
export type ProfileState = ProfileRecord & { preferences: Preferences };

/** The user record, which the server shares with other phones, and this phone's own preferences. */
export class Profile {
  private constructor(
    private readonly context: StoreContext,
    readonly state: StoreApi<ProfileState>,
  ) {}

  static async open(context: StoreContext, userAtSignIn: User): Promise<Profile> {
    const { records } = context;
    const [profile = { user: userAtSignIn, unsent: {} }, preferences = { recentRecipients: [], emailOnSubmit: false }] =
      await Promise.all([records.read('profile', profileRecord), records.read('preferences', preferencesRecord)]);
    return new Profile(
      context,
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
  change(wanted: UserChanges): Promise<void> {
    return this.context.inTurn(() => {
      const changes = checked(userChangesSchema, wanted);
      return this.store(this.user(), { ...this.state.getState().unsent, ...changes });
    });
  }

  prefer(changes: Partial<Preferences>): Promise<void> {
    return this.context.inTurn(async () => {
      const preferences = { ...this.preferences(), ...changes };
      await this.context.records.write('preferences', preferences);
      this.state.setState({ preferences });
    });
  }

  /** Takes the server's record, given after it heard `sent`. What changed here since then stays unsent. */
  accept(serverUser: User, sent: UserChanges): Promise<void> {
    return this.context.inTurn(() => {
      const changedSince = Object.entries(this.state.getState().unsent).filter(
        ([field, value]) => value !== sent[field as keyof UserChanges],
      );
      return this.store(serverUser, Object.fromEntries(changedSince));
    });
  }

  private async store(base: User, unsent: UserChanges): Promise<void> {
    const { preferences: _preferences, ...before } = this.state.getState();
    const profile = { user: { ...base, ...unsent }, unsent };
    if (JSON.stringify(profile) === JSON.stringify(before)) return;
    await this.context.records.write('profile', profile);
    this.state.setState(profile);
  }
}
