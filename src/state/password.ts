import type { PasswordChange } from '../rules/account/password';
import { useWholeAccount } from './account';

/** Needs the server, and rejects with a message fit to show. */
export function useChangePassword(): (change: PasswordChange) => Promise<void> {
  const { api } = useWholeAccount();
  return (change) => api.changePassword(change);
}
