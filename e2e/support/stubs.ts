import type { Page } from '@playwright/test';

/** Replaces the server's reply, for a state that passes too quickly or that it can't be put in. */
export function stubReply(page: Page, path: string, json: object, status = 200) {
  return page.route(`**/${path}`, route => route.fulfill({ status, json }));
}
