import * as v from 'valibot';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { IncomingItem, Services } from '../services';
import { localFileSchema } from '../services/files';
import { createPersistOptions, hydrateStore } from './persistence';

const CODE_LIFETIME_MS = 10 * 60 * 1000;

const incomingItemSchema: v.GenericSchema<IncomingItem> = v.variant('kind', [
  v.object({ kind: v.literal('file'), file: localFileSchema }),
  v.object({ kind: v.literal('unreadableFile') }),
  v.object({ kind: v.literal('text'), text: v.string() }),
  v.object({ kind: v.literal('link'), url: v.string() }),
]);

const signInSchema = v.object({
  codeRequest: v.nullable(v.object({ email: v.string(), sentAtMs: v.number() })),
  /** What another app handed over, to be opened after sign-in. */
  deferredItem: v.nullable(incomingItemSchema),
});

type SignInState = v.InferOutput<typeof signInSchema>;

const DEFAULT_STATE: SignInState = { codeRequest: null, deferredItem: null };

/** Persisted, because the system may end the app while the rider reads the code in a mail app. */
const useSignInStore = create<SignInState>()(
  persist(() => DEFAULT_STATE, createPersistOptions('signIn', 1)),
);

export function hydrateSignIn({ keyValueStorage, crashReporter }: Services) {
  return hydrateStore<SignInState>(useSignInStore, {
    storage: keyValueStorage,
    crashReporter,
    schema: signInSchema,
    defaultState: DEFAULT_STATE,
  });
}

export function recordCodeRequest(email: string) {
  useSignInStore.setState({ codeRequest: { email, sentAtMs: Date.now() } });
}

export function clearCodeRequest() {
  useSignInStore.setState({ codeRequest: null });
}

/** Returns the address whose code is still to be entered, unless that code has expired. */
export function getPendingCodeEmail(): string | undefined {
  const { codeRequest } = useSignInStore.getState();
  const isValid = codeRequest && Date.now() - codeRequest.sentAtMs < CODE_LIFETIME_MS;
  return isValid ? codeRequest.email : undefined;
}

/** Replaces any earlier deferred item. */
export function deferIncomingItem(deferredItem: IncomingItem) {
  useSignInStore.setState({ deferredItem });
}

/** Returns the deferred item and removes it from the store. */
export function popDeferredItem(): IncomingItem | null {
  const { deferredItem } = useSignInStore.getState();
  if (deferredItem) {
    useSignInStore.setState({ deferredItem: null });
  }
  return deferredItem;
}
