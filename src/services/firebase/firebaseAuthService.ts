import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onIdTokenChanged,
  reauthenticateWithCredential,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
  type User,
} from 'firebase/auth';

import { AuthError, type Account, type AuthService } from '../authService';
import { toAuthError } from './firebaseErrors';

function toAccount({ uid, email, emailVerified }: User): Account {
  return { id: uid, email: email ?? '', emailVerified };
}

function throwAuthError(error: unknown): never {
  throw toAuthError(error);
}

/** Refreshes the ID token when its `email_verified` claim, which functions read, is out of date. */
async function reloadUser(user: User): Promise<void> {
  await user.reload();
  const { claims } = await user.getIdTokenResult();
  if (user.emailVerified && claims.email_verified !== true) await user.getIdToken(true);
}

export function createFirebaseAuthService(auth: Auth): AuthService {
  async function runWithUser(operation: (user: User) => Promise<unknown>): Promise<void> {
    await auth.authStateReady();
    if (!auth.currentUser) throw new AuthError('signedOut');
    await operation(auth.currentUser).catch(throwAuthError);
  }

  return {
    subscribe: (listener) => onIdTokenChanged(auth, (user) => listener(user && toAccount(user))),
    signIn: (email, password) =>
      signInWithEmailAndPassword(auth, email, password).then(
        ({ user }) => toAccount(user),
        throwAuthError,
      ),
    signUp: (email, password) =>
      createUserWithEmailAndPassword(auth, email, password).then(
        ({ user }) => toAccount(user),
        throwAuthError,
      ),
    signOut: () => signOut(auth),
    async sendPasswordResetEmail(email) {
      try {
        await sendPasswordResetEmail(auth, email);
      } catch (cause) {
        // A project without email enumeration protection reports an unknown address.
        const error = toAuthError(cause);
        if (!(error instanceof AuthError && error.reason === 'invalidCredentials')) throw error;
      }
    },
    sendVerificationEmail: () => runWithUser(sendEmailVerification),
    refreshAccount: () => runWithUser(reloadUser),
    reauthenticate: (password) =>
      runWithUser((user) =>
        reauthenticateWithCredential(
          user,
          EmailAuthProvider.credential(user.email ?? '', password),
        ),
      ),
  };
}
