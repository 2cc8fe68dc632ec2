import { act, fireEvent, screen } from '@testing-library/react-native';

import { apiStub, getRequestBodies } from '../../jest/apiStub';
import { PREMIUM_USER } from '../../jest/builders';
import { buildRider } from '../../jest/communityBuilders';
import { pressTestId } from '../../jest/interactions';
import { getCurrentRoute } from '../../jest/render';
import { renderSignedInApp } from '../../jest/renderApp';
import { useSettingsStore } from '../stores/settings';

async function openProfile(user = {}) {
  const { services } = await renderSignedInApp({ user });
  await pressTestId('tab-profile');
  return services;
}

test('shows the progress to the next level', async () => {
  await openProfile({ xp: 320, level: 3, levelStartXp: 200, nextLevelXp: 450 });

  expect(screen.getByRole('progressbar', { name: '130 XP to level 4' })).toHaveAccessibilityValue({
    now: 48,
  });
});

test.each([
  [{ entitlement: 'trial' }, /Premium trial9 days left/],
  [{ entitlement: 'free', analysesThisMonth: 1 }, /Free plan2 analyses left/],
  [{ entitlement: 'free', analysesThisMonth: 3 }, /No analyses left until 1 Jun/],
  [PREMIUM_USER, /Premium, annualActive until 6 May 2028/],
])('describes the subscription of %j', async (user, expected) => {
  await openProfile(user);

  expect(screen.getByTestId('subscription-card')).toHaveTextContent(expected);
});

test.each([
  ['rider', 0],
  ['moderator', 1],
])('a %s has %i Reports rows', async (role, expected) => {
  await openProfile({ role });

  expect(screen.queryAllByTestId('reports-row')).toHaveLength(expected);
});

test('saves an edited name', async () => {
  await openProfile();

  await pressTestId('profile-identity');
  fireEvent.changeText(screen.getByTestId('sheet-input'), ' Marta S. ');
  await pressTestId('sheet-submit');

  expect(getRequestBodies('patch', '/me')).toEqual([{ displayName: 'Marta S.' }]);
});

test('the public profile shows an edited name at once', async () => {
  apiStub.onGet('/riders/user-1').reply(200, buildRider({ id: 'user-1' }));
  await openProfile();
  await pressTestId('profile-identity');
  fireEvent.changeText(screen.getByTestId('sheet-input'), 'Marta S.');
  apiStub.onGet('/riders/user-1').reply(200, buildRider({ id: 'user-1', displayName: 'Marta S.' }));

  await pressTestId('sheet-submit', 'published-count');

  expect(screen.getByTestId('rider-screen')).toHaveTextContent(/Marta S\./);
});

test('changes the appearance', async () => {
  await openProfile();

  await pressTestId('appearance-row', 'option-dark');

  expect(useSettingsStore.getState().appearance).toBe('dark');
});

test("About opens the road data's licence", async () => {
  const { systemApps } = await openProfile();
  await pressTestId('about-row');

  await act(async () => fireEvent.press(screen.getByRole('link', { name: /OpenStreetMap/ })));

  expect(systemApps.openedUrls).toEqual(['https://www.openstreetmap.org/copyright']);
});

describe('speeds', () => {
  test.each([
    ['metric', 10],
    ['imperial', 16.09344],
  ])('a gravel speed of 10 in %s units is saved as %d km/h', async (units, expected) => {
    await openProfile({ units });

    await pressTestId('gravel-speed-row');
    fireEvent(screen.getByTestId('speed-slider'), 'valueChange', 10);
    await pressTestId('sheet-submit');

    expect(getRequestBodies('patch', '/me')).toEqual([
      { gravelSpeedKmh: expect.closeTo(expected) },
    ]);
  });

  test('a failed save keeps the chosen speed', async () => {
    await openProfile();
    apiStub.onPatch('/me').reply(500);

    await pressTestId('road-speed-row');
    fireEvent.press(screen.getByRole('button', { name: 'Faster' }));
    await pressTestId('sheet-submit');

    expect(screen.getByTestId('speed-value')).toHaveTextContent('26 km/h');
  });

  test('a free rider sees that the stored speed is not applied', async () => {
    await openProfile({ entitlement: 'free', roadSpeedKmh: 30 });

    expect(screen.getByTestId('road-speed-row')).toHaveTextContent(
      /25 km\/hYour 30 km\/h is kept for Premium/,
    );
  });

  test('a free rider is led to Paywall', async () => {
    await openProfile({ entitlement: 'free' });

    await pressTestId('road-speed-row');

    expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { feature: 'pace' } });
  });
});

describe('data download', () => {
  test("shares the server's document", async () => {
    apiStub.onGet('/me/export').reply(200, '{"routes":[]}');
    const { share } = await openProfile();

    await pressTestId('download-data-row');

    expect(share.sharedFiles).toEqual([
      { fileName: 'voral-2027-05-06.json', mimeType: 'application/json', text: '{"routes":[]}' },
    ]);
  });

  test('is disabled while offline', async () => {
    const { networkStatus } = await openProfile();

    await act(async () => networkStatus.setOnline(false));

    expect(screen.getByTestId('download-data-row')).toBeDisabled();
  });
});

describe('account deletion', () => {
  test('warns a subscriber that the store keeps charging', async () => {
    await openProfile(PREMIUM_USER);

    await pressTestId('delete-account-button');

    expect(screen.getByText("This doesn't cancel your subscription")).toBeOnTheScreen();
  });

  test.each(['cache/shared/voral.json', 'cache/incoming/ride.gpx'])('erases %s', async path => {
    apiStub.onDelete('/me').reply(204);
    const { files } = await openProfile();
    await files.writeText(path, 'private');

    await pressTestId('delete-account-button', 'sheet-confirm');

    expect(await files.exists(path)).toBe(false);
  });

  test('keeps the session when the request fails', async () => {
    apiStub.onDelete('/me').reply(500);
    await openProfile();

    await pressTestId('delete-account-button', 'sheet-confirm');

    expect(screen.getByTestId('toast')).toHaveTextContent(/Something went wrong/);
    expect(getCurrentRoute().name).toBe('Profile');
  });
});
