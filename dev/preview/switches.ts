import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Coordinate } from '../../src/services';
import type { BillingOutcome } from '../billing.fake';
import type { LocationOutcome, StoreStatus } from './controls.types';

interface Switches {
  isOffline: boolean;
  billingOutcome: BillingOutcome;
  storeStatus: StoreStatus;
  locationOutcome: LocationOutcome;
  wasLocationRequested: boolean;
  position: Coordinate;
}

const ORDINO = { lat: 42.5562, lon: 1.5332 };

export const useSwitches = create<Switches>()(
  persist(
    (): Switches => ({
      isOffline: false,
      billingOutcome: 'success',
      storeStatus: 'available',
      locationOutcome: 'granted',
      wasLocationRequested: false,
      position: ORDINO,
    }),
    { name: 'preview:switches' },
  ),
);

// The dev panel and the app run in different windows.
window.addEventListener('storage', () => useSwitches.persist.rehydrate());
