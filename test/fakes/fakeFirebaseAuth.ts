import { AuthError } from '@/services/authService';

/** An `AuthService` for one device of `server`. `connection.isReachable` gates every request. */
export function createFakeFirebaseAuth(server, connection, initialAccount = null) {
  const listeners = new Set<(account) => void>();

  function requireConnection() {
    if (!connection.isReachable) throw new AuthError('unavailable');
  }

  function findAccount(email) {
    return [...server.accounts.values()].find((account) => account.email === email);
  }

  function setCurrentAccount(stored) {
    auth.currentAccount = stored
      ? { id: stored.id, email: stored.email, emailVerified: stored.emailVerified }
      : null;
    listeners.forEach((listener) => listener(auth.currentAccount));
    return auth.currentAccount;
  }

  const auth = {
    currentAccount: initialAccount,
    /** `{ kind: 'passwordReset' | 'verification', email }` for each email requested. */
    sentEmails: [],
    subscribe(listener) {
      listeners.add(listener);
      listener(auth.currentAccount);
      return () => void listeners.delete(listener);
    },
    async signIn(email, password) {
      requireConnection();
      const stored = findAccount(email);
      if (stored?.password !== password) throw new AuthError('invalidCredentials');
      return setCurrentAccount(stored);
    },
    async signUp(email, password) {
      requireConnection();
      if (findAccount(email)) throw new AuthError('emailInUse');
      const id = `account-${server.accounts.size + 1}`;
      server.accounts.set(id, { id, email, password, emailVerified: false });
      return setCurrentAccount(server.accounts.get(id));
    },
    async signOut() {
      setCurrentAccount(null);
    },
    async sendPasswordResetEmail(email) {
      requireConnection();
      auth.sentEmails.push({ kind: 'passwordReset', email });
    },
    async sendVerificationEmail() {
      requireConnection();
      auth.sentEmails.push({ kind: 'verification', email: auth.currentAccount.email });
    },
    async refreshAccount() {
      requireConnection();
      setCurrentAccount(server.accounts.get(auth.currentAccount?.id));
    },
    async reauthenticate(password) {
      await auth.signIn(auth.currentAccount.email, password);
    },
  };
  return auth;
}
