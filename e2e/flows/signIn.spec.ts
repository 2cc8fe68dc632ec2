import {
  createEmail,
  createWrongCode,
  readSignInCode,
  requestCodeThroughUi,
  signInThroughUi,
} from '../support/accounts';
import { setOffline } from '../support/controls';
import { expect, test } from '../support/fixtures';

test('a new rider signs in with the emailed code and stays signed in after a restart', async ({
  page,
}) => {
  await page.goto('/');

  await signInThroughUi(page, createEmail());
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});

test('the right code still works after a wrong one', async ({ page, request }) => {
  const email = createEmail();
  await page.goto('/');
  await requestCodeThroughUi(page, email);
  const code = await readSignInCode(request, email);

  await page.keyboard.type(createWrongCode(code));
  await expect(page.getByRole('alert')).toContainText('4');
  await page.keyboard.type(code);

  await expect(page.getByTestId('library-screen')).toBeVisible();
});

test('the language chosen on Welcome reaches an existing account', async ({
  page,
  createRider,
}) => {
  const { user, api } = await createRider();
  await page.goto('/');

  await page.getByRole('radio', { name: 'Català' }).click();
  await signInThroughUi(page, user.email);

  await expect(page.getByRole('heading', { name: 'Biblioteca' })).toBeVisible();
  await expect.poll(async () => (await api.get('me')).json()).toMatchObject({ language: 'ca' });
});

test('requesting a code offline says so beside the field', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Sign in with email' }).click();
  await setOffline(page, true);

  await page.getByRole('textbox', { name: 'Email' }).fill(createEmail());
  await page.keyboard.press('Enter');

  await expect(page.getByRole('alert')).toHaveText("You're offline");
});

test('a restart offline opens the signed-in app', async ({ page, openApp }) => {
  await openApp();

  await setOffline(page, true);
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});
