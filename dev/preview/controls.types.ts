import type { Coordinate } from '../../src/services/map';
import type { BillingOutcome } from '../billing.fake';

/** What the permission prompt answers; `noFix` grants it but finds no position. */
export type LocationOutcome = 'granted' | 'denied' | 'blocked' | 'noFix';

/** `unavailable` is the release's store. `pending` and `error` concern the list of plans. */
export type StoreStatus = 'available' | 'unavailable' | 'pending' | 'error';

/** Drives the stand-ins, from the dev panel and from end-to-end tests. Switches survive a reload. */
export interface PreviewControls {
  setOffline(isOffline: boolean): void;
  setBillingOutcome(outcome: BillingOutcome): void;
  setStoreStatus(status: StoreStatus): void;
  setLocationOutcome(outcome: LocationOutcome): void;
  setPosition(position: Coordinate): void;
  shareFile(name: string, content: BlobPart): Promise<void>;
  shareText(text: string): void;
  openLink(url: string): void;
  /** Skips Route Detail, which would first load the route and check the entitlement. */
  openRouteScreen(name: 'Alternatives' | 'RideThrough', routeId: string): void;
}

declare global {
  interface Window {
    voralPreview: PreviewControls;
  }
}
