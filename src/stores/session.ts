import * as v from 'valibot';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Session, User } from '../lib/api.gen';
import type { Services } from '../services';
import { createPersistOptions, hydrateStore } from './persistence';
import { applyAccountUnits } from './settings';
import { userSchema } from './userSchema';

/** A user without a token is a session that the server rejected; the user's data is kept. */
const sessionSchema = v.object({
  token: v.nullable(v.string()),
  user: v.nullable(userSchema),
});

type SessionState = v.InferOutput<typeof sessionSchema>;

const SIGNED_OUT_STATE: SessionState = { token: null, user: null };

export const useSessionStore = create<SessionState>()(
  persist(() => SIGNED_OUT_STATE, createPersistOptions('session', 1)),
);

/** Ignores the token's expiry: only the server ends a session, so the app opens offline. */
export function hydrateSession({ secureStorage, crashReporter }: Services) {
  return hydrateStore(useSessionStore, {
    storage: secureStorage,
    crashReporter,
    schema: sessionSchema,
    defaultState: SIGNED_OUT_STATE,
  });
}

export function startSession({ token, user }: Session) {
  useSessionStore.setState({ token, user });
  applyAccountUnits(user.units);
}

/** Stores a newer copy of the signed-in user. A late reply for another account is ignored. */
export function storeUser(user: User) {
  if (useSessionStore.getState().user?.id === user.id) {
    useSessionStore.setState({ user });
    applyAccountUnits(user.units);
  }
}

/** Has no effect when `previousToken` is no longer the session's token. */
export function replaceToken(previousToken: string, token: string | null) {
  if (useSessionStore.getState().token === previousToken) {
    useSessionStore.setState({ token });
  }
}

export function endSession() {
  useSessionStore.setState(SIGNED_OUT_STATE);
}

/** Calls `listener` at sign-out, and when another account follows an expired session. */
export function subscribeToAccountChange(listener: () => void) {
  useSessionStore.subscribe((session, previousSession) => {
    if (previousSession.user && previousSession.user.id !== session.user?.id) {
      listener();
    }
  });
}
