import { act } from '@testing-library/react-native';

import type { AnalysisProgress, ImportPreview, User } from '../src/lib/api.gen';
import { navigationRef } from '../src/navigation/navigationRef';
import type { IncomingItem } from '../src/services';
import { storeUser } from '../src/stores/session';
import { apiStub } from './apiStub';
import { buildRouteSummary, buildUser } from './builders';
import type { FakeServices } from './fakeServices';
import { advanceTime } from './render';
import { buildRoute } from './routeBuilders';

export const GPX_TEXT = '<gpx><trk><name>Volta de dissabte</name></trk></gpx>';
export const ANALYSE_PATH = '/routes/route-1/analyse';

export function buildProgress(overrides: Partial<AnalysisProgress> = {}): AnalysisProgress {
  return {
    routeId: 'route-1',
    status: 'analysing',
    roads: 'running',
    incidents: 'waiting',
    weather: 'waiting',
    ...overrides,
  };
}

export function buildImportPreview(overrides: Partial<ImportPreview> = {}): ImportPreview {
  const { name, source, distanceM, gainM, outlines } = buildRouteSummary();
  return { name, source, distanceM, gainM, outlines, ...overrides };
}

export function stubProgress(overrides?: Partial<AnalysisProgress>) {
  apiStub.onGet('/routes/route-1/progress').reply(200, buildProgress(overrides));
}

/** Answers every request from the preview of a file to the running analysis of `route-1`. */
export function stubImport() {
  apiStub.onPost('/imports/preview').reply(200, buildImportPreview());
  apiStub.onPost('/routes').reply(201, buildRoute());
  apiStub.onPost(ANALYSE_PATH).reply(202, buildProgress());
  apiStub.onGet('/routes/route-1').reply(200, buildRoute());
  stubProgress();
}

export async function receiveItem(services: FakeServices, item: IncomingItem) {
  await act(async () => services.incomingItems.emit(item));
  await advanceTime();
}

export async function leavePaywall(user: Partial<User>) {
  await act(async () => {
    storeUser(buildUser(user));
    navigationRef.goBack();
  });
  await advanceTime();
}
