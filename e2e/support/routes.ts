import type { AnalysisRequest, BikeType, Route, RouteSummary } from '../../src/lib/api.gen';
import { expect, type TestRider } from './fixtures';

interface UploadOptions {
  bikeType?: BikeType;
  name?: string;
  listId?: string;
}

/** Returns the GPX text of one of the dev server's sample routes, such as `arcalis.gpx`. */
export async function readSample({ api }: TestRider, fileName: string): Promise<string> {
  const response = await api.get(`dev/samples/${fileName}`);
  return response.text();
}

/** Creates a pending route through the API. */
export async function uploadGpx(
  { api }: TestRider,
  gpx: string,
  options: UploadOptions = {},
): Promise<Route> {
  const file = { name: 'route.gpx', mimeType: 'application/gpx+xml', buffer: Buffer.from(gpx) };
  const response = await api.post('routes', { multipart: { bikeType: 'road', ...options, file } });
  return response.json();
}

/** Resolves with the route once its new analysis has finished. */
export async function analyseRoute(
  rider: TestRider,
  routeId: string,
  request: AnalysisRequest = {},
): Promise<Route> {
  await rider.api.post(`routes/${routeId}/analyse`, { data: request });
  await expect.poll(async () => (await fetchRoute(rider, routeId)).status).toBe('analysed');
  return fetchRoute(rider, routeId);
}

export async function createAnalysedRoute(
  rider: TestRider,
  sampleFileName: string,
  options?: UploadOptions,
): Promise<Route> {
  const route = await uploadGpx(rider, await readSample(rider, sampleFileName), options);
  return analyseRoute(rider, route.id);
}

export async function fetchRoute({ api }: TestRider, routeId: string): Promise<Route> {
  return (await api.get(`routes/${routeId}`)).json();
}

/** Newest first. */
export async function listRoutes({ api }: TestRider): Promise<RouteSummary[]> {
  const response = await api.get('routes');
  return (await response.json()).items;
}
