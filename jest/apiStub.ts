import MockAdapter from 'axios-mock-adapter';

import { apiClient } from '../src/lib/client';
import { useSessionStore } from '../src/stores/session';
import { buildPage } from './builders';

/**
 * Answers the real client's requests. A handler for the same method and path replaces the default
 * one, and a request without a handler gets 404.
 */
export const apiStub = new MockAdapter(apiClient);

beforeEach(() => {
  const getUser = () => useSessionStore.getState().user;
  apiStub.reset();
  apiStub.onGet('/healthz').reply(200);
  apiStub.onGet('/me').reply(() => [200, getUser()]);
  apiStub.onPatch('/me').reply(({ data }) => [200, { ...getUser(), ...JSON.parse(data) }]);
  apiStub.onGet('/routes').reply(200, buildPage([]));
  apiStub.onGet('/lists').reply(200, buildPage([]));
});

/** Returns the JSON bodies sent so far with `method` to `path`. */
export function getRequestBodies(method: 'post' | 'put' | 'patch', path: string): unknown[] {
  return apiStub.history[method]
    .filter(request => request.url === path)
    .map(request => request.data && JSON.parse(request.data));
}

export function listPosts(path: string) {
  return apiStub.history.post.filter(request => request.url === path);
}

export function listIdempotencyKeys(path: string) {
  return listPosts(path).map(request => request.headers?.['Idempotency-Key']);
}
