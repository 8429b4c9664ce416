import { UserFacingError } from '@/domain/errors';

export interface Account {
  id: string;
  email: string;
  emailVerified: boolean;
}

const AUTH_ERROR_MESSAGES = {
  unavailable: 'Needs connection. Check your signal and try again.',
  invalidCredentials: 'That email and password don’t match. Check both and try again.',
  invalidEmail: 'Enter an email address like name@example.com.',
  emailInUse: 'That email already has an account. Sign in instead.',
  weakPassword: 'That password is too easy to guess. Choose a longer one.',
  tooManyAttempts: 'Too many tries. Wait a few minutes, then try again.',
  accountDisabled: 'This account has been turned off.',
  signedOut: 'You’ve been signed out. Sign in and try again.',
};

export type AuthErrorReason = keyof typeof AUTH_ERROR_MESSAGES;

export class AuthError extends UserFacingError {
  constructor(readonly reason: AuthErrorReason) {
    super(AUTH_ERROR_MESSAGES[reason]);
  }
}

/** Email and password authentication. Expected failures reject with `AuthError`. */
export interface AuthService {
  /**
   * Calls `listener` with the restored account and on each change. The first call can wait for the
   * network when an account is stored. Returns the unsubscribe function.
   */
  subscribe(listener: (account: Account | null) => void): () => void;
  signIn(email: string, password: string): Promise<Account>;
  signUp(email: string, password: string): Promise<Account>;
  signOut(): Promise<void>;
  /** Resolves whether or not `email` has an account. */
  sendPasswordResetEmail(email: string): Promise<void>;
  sendVerificationEmail(): Promise<void>;
  /** Reloads the account and notifies listeners; they receive null if it no longer exists. */
  refreshAccount(): Promise<void>;
  /** Confirms `password`, which satisfies the server's check for a recent sign-in. */
  reauthenticate(password: string): Promise<void>;
}
