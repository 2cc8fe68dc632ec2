import type { AnalysisRequest, BikeType, Route } from '../../src/lib/api.gen';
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
  { api }: TestRider,
  routeId: string,
  request: AnalysisRequest = {},
): Promise<Route> {
  const fetchRoute = async (): Promise<Route> => (await api.get(`routes/${routeId}`)).json();
  await api.post(`routes/${routeId}/analyse`, { data: request });
  await expect.poll(async () => (await fetchRoute()).status).toBe('analysed');
  return fetchRoute();
}

export async function createAnalysedRoute(
  rider: TestRider,
  sampleFileName: string,
  options?: UploadOptions,
): Promise<Route> {
  const route = await uploadGpx(rider, await readSample(rider, sampleFileName), options);
  return analyseRoute(rider, route.id);
}
