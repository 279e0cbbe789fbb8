import type { PasswordChange } from '../rules/account/password';
import { useWholeAccount } from './account';

/** Needs the server, and rejects with a message fit to show. */
export function useReplacePassword(): (change: PasswordChange) => Promise<void> {
  const { api } = useWholeAccount();
  return (change) => api.replacePassword(change);
}
