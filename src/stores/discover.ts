import * as v from 'valibot';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Services } from '../services';
import type { CameraPosition } from '../services/mapCamera';
import { createPersistOptions, hydrateStore } from './persistence';
import { subscribeToAccountChange } from './session';

const discoverSchema = v.object({
  /** The last position of Discover's map; null before its first use. */
  position: v.nullable(
    v.object({ center: v.object({ lat: v.number(), lon: v.number() }), zoom: v.number() }),
  ),
});

type DiscoverState = v.InferOutput<typeof discoverSchema>;

const DEFAULT_STATE: DiscoverState = { position: null };

export const useDiscoverStore = create<DiscoverState>()(
  persist(() => DEFAULT_STATE, createPersistOptions('discover', 1)),
);

// The position is often the rider's home, so it does not outlast their session.
subscribeToAccountChange(() => useDiscoverStore.setState(DEFAULT_STATE));

export function hydrateDiscover({ keyValueStorage, crashReporter }: Services) {
  return hydrateStore<DiscoverState>(useDiscoverStore, {
    storage: keyValueStorage,
    crashReporter,
    schema: discoverSchema,
    defaultState: DEFAULT_STATE,
  });
}

export function setDiscoverPosition({ center, zoom }: CameraPosition) {
  useDiscoverStore.setState({ position: { center, zoom } });
}
