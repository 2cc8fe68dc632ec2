import { createHmac, randomUUID } from 'node:crypto';

import { expect, type APIRequestContext, type Page } from '@playwright/test';
import { jwtDecode } from 'jwt-decode';

import type { Session } from '../../src/lib/api.gen';

const SECONDS_PER_DAY = 24 * 60 * 60;
/** Derived as the server does, by default from the value in server/dev/settings.go. */
const TOKEN_KEY = createHmac(
  'sha256',
  process.env.SECRET_KEY || 'secret-key-of-the-dev-server-on-loopback',
)
  .update('session-token')
  .digest();

/** Seeded by the dev server and shared by all tests, so a test that changes data uses a new rider. */
export const TEST_LOGINS = {
  new: 'new@voral.test',
  trial: 'trial@voral.test',
  free: 'free@voral.test',
  premium: 'premium@voral.test',
  moderator: 'moderator@voral.test',
};

export function createEmail(): string {
  return `rider-${randomUUID().slice(0, 8)}@voral.test`;
}

export async function readSignInCode(request: APIRequestContext, email: string): Promise<string> {
  const response = await request.get('/api/dev/mail', { params: { to: email } });
  const [newestMail] = await response.json();
  return newestMail.subject.match(/\d{6}/)[0];
}

export function createWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}

export async function createSession(request: APIRequestContext, email: string, language: string) {
  let session!: Session;
  // Another worker can replace a test login's code between these requests.
  await expect(async () => {
    await request.post('/api/auth/code', { data: { email, language }, failOnStatusCode: true });
    const code = await readSignInCode(request, email);
    const response = await request.post('/api/auth/verify', {
      data: { email, code },
      failOnStatusCode: true,
    });
    session = await response.json();
  }).toPass({ timeout: 20_000 });
  return session;
}

/** Returns the session that the dev server would have issued `ageDays` earlier. */
export function backdateSession({ token, user }: Session, ageDays: number): Session {
  const claims = jwtDecode<{ iat: number; exp: number }>(token);
  const ageS = ageDays * SECONDS_PER_DAY;
  const payload = JSON.stringify({ ...claims, iat: claims.iat - ageS, exp: claims.exp - ageS });
  const signedText = `${token.split('.')[0]}.${Buffer.from(payload).toString('base64url')}`;
  const signature = createHmac('sha256', TOKEN_KEY).update(signedText).digest('base64url');
  return { token: `${signedText}.${signature}`, user };
}

/** Stores `session` as the app does. It applies at the next page load. */
export async function storeSession(page: Page, session: Session) {
  // Any document of the preview's origin gives access to its storage.
  await page.goto('/favicon.svg');
  await page.evaluate(
    state => localStorage.setItem('secure:session', JSON.stringify({ state, version: 1 })),
    session,
  );
}

/** Starts on Welcome and ends on code entry. */
export async function requestCodeThroughUi(page: Page, email: string) {
  await page.getByTestId('sign-in-button').click();
  await page.getByTestId('email-input').fill(email);
  await page.getByTestId('send-code-button').click();
  await expect(page.getByTestId('code-entry-screen')).toBeVisible();
}

/** Starts on Welcome. A new rider's name prompt is skipped whenever it appears, by default. */
export async function signInThroughUi(page: Page, email: string, { skipsName = true } = {}) {
  if (skipsName) {
    await page.addLocatorHandler(page.getByTestId('sheet-skip'), button => button.click());
  }
  await requestCodeThroughUi(page, email);
  await page.getByTestId('code-input').fill(await readSignInCode(page.request, email));
  await expect(page.getByTestId('code-entry-screen')).toBeHidden();
}
