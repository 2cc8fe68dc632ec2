import * as v from 'valibot';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

import type { CrashReporter, KeyValueStorage } from '../services';

interface PersistedStore<State> {
  persist: {
    setOptions(options: Partial<PersistOptions<State>>): void;
    rehydrate(): Promise<void> | void;
  };
}

interface HydrationOptions<State> {
  storage: KeyValueStorage;
  crashReporter: CrashReporter;
  schema: v.GenericSchema<unknown, State>;
  /** Applies when nothing is stored or the stored state fails `schema`. */
  defaultState: State;
}

/**
 * A store is created before the services exist, so it persists nothing until `hydrateStore`.
 * Raising `version` requires zustand's `migrate` option.
 */
export function createPersistOptions<State>(name: string, version: number): PersistOptions<State> {
  return {
    name,
    version,
    skipHydration: true,
    storage: { getItem: () => null, setItem: () => {}, removeItem: () => {} },
  };
}

export async function hydrateStore<State>(
  store: PersistedStore<State>,
  { storage, crashReporter, schema, defaultState }: HydrationOptions<State>,
): Promise<void> {
  store.persist.setOptions({
    storage: createJSONStorage(() => storage),
    merge: storedState => {
      const result = v.safeParse(schema, storedState);
      return result.success ? result.output : defaultState;
    },
    onRehydrateStorage: () => (_state, error) => {
      if (error) {
        crashReporter.captureError(error);
      }
    },
  });
  await store.persist.rehydrate();
}
