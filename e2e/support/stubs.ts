import type { Page } from '@playwright/test';

/** Replaces the server's reply, for a state that passes too quickly or that it can't be put in. */
export function stubReply(page: Page, path: string, json: object, status = 200) {
  return page.route(`**/${path}`, route => route.fulfill({ status, json }));
}

/** Delays the requests to `url`. Resolves with the function that passes them on. */
export async function holdRequests(page: Page, url: string | RegExp) {
  let releaseRequests!: () => void;
  const release = new Promise<void>(resolve => (releaseRequests = resolve));
  await page.route(url, request => release.then(() => request.fallback()));
  return releaseRequests;
}

/** Passes each of the server's JSON replies to `url` through `transformBody`. */
export function transformReplies<Body>(
  page: Page,
  url: string | RegExp,
  transformBody: (body: Body) => object,
) {
  return page.route(url, async request => {
    const response = await request.fetch();
    await request.fulfill({ json: transformBody(await response.json()) });
  });
}
