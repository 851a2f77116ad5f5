import type { SessionResponse } from '@fsf/contract/auth';
import type { Profile } from '@fsf/contract/profile';

/** The sign-in state, held in a valtio proxy. */
export interface Session {
  account: SessionResponse | null;
  /** Mirrors the stored profile record while an account is signed in. */
  profile: Profile | null;
  /** Why the server ended the last session, if it did. */
  endReason: 'expired' | 'deleted' | null;
}
