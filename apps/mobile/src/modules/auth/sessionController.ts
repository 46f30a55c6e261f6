import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { createStore, type StoreApi } from 'zustand';

import type { Services } from '../../services/Services';
import type { Unsubscribe } from '../../services/Unsubscribe';
import {
  deleteSession,
  loadSession,
  saveSession,
  type Session,
  sessionSchema,
} from './storedSession';

export type SessionState =
  | { status: 'restoring' | 'signedOut' }
  | { status: 'subscriptionRequired'; session: Session; hasCheckFailed: boolean }
  | { status: 'signedIn'; session: Session };

export interface SessionController {
  store: StoreApi<SessionState>;
  /** Restores the stored session and follows Firebase Auth until the returned function is called. */
  start(): Unsubscribe;
  signIn(customToken: string): Promise<void>;
  /** Signs `session` in if its organization's subscription is active. */
  checkSubscription(session: Session): Promise<void>;
  signOut(): Promise<void>;
}

export function createSessionController(services: Services): SessionController {
  const { auth, storage, subscriptionService } = services;
  const store = createStore<SessionState>(() => ({ status: 'restoring' }));
  const setState = (state: SessionState): void => store.setState(state, true);

  async function endSession(): Promise<void> {
    setState({ status: 'signedOut' });
    await Promise.all([deleteSession(storage), signOut(auth)]);
  }

  /** Opens the app before Firebase Auth is ready, because that waits for the network. */
  async function restoreSession(): Promise<void> {
    const session = await loadSession(storage);
    if (session === null) return endSession();
    setState({ status: 'signedIn', session });
    await auth.authStateReady();
    if (auth.currentUser?.uid !== session.userId) await endSession();
  }

  async function checkSubscription(session: Session): Promise<void> {
    const status = await subscriptionService.getStatus(session.orgId).catch(() => null);
    if (status?.active) {
      await saveSession(storage, session);
      setState({ status: 'signedIn', session });
    } else {
      setState({ status: 'subscriptionRequired', session, hasCheckFailed: status === null });
    }
  }

  return {
    store,
    checkSubscription,
    signOut: endSession,

    start() {
      void restoreSession();
      return onAuthStateChanged(auth, (user) => {
        if (user === null && 'session' in store.getState()) void endSession();
      });
    },

    async signIn(customToken) {
      const { user } = await signInWithCustomToken(auth, customToken);
      const { claims } = await user.getIdTokenResult();
      await checkSubscription(sessionSchema.parse({ userId: user.uid, orgId: claims.orgId }));
    },
  };
}
