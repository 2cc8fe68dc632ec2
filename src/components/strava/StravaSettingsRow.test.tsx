import { fireEvent, screen } from '@testing-library/react-native';

import { apiStub } from '../../../jest/apiStub';
import { pressButton } from '../../../jest/interactions';
import { renderComponent } from '../../../jest/render';
import { StravaSettingsRow } from './StravaSettingsRow';

async function openDisconnectSheet(importedRouteCount) {
  apiStub.onGet('/strava/connection').reply(200, { isLinked: true, importedRouteCount });
  apiStub.onDelete('/strava/connection').reply(204);
  await renderComponent(<StravaSettingsRow />, { user: { stravaLinked: true } });
  await pressButton(/Strava/);
}

test('disconnecting keeps the imported routes by default', async () => {
  await openDisconnectSheet(2);

  await pressButton('Disconnect');

  expect(apiStub.history.delete[0].params).toEqual({ deleteRoutes: false });
});

test('disconnecting deletes the imported routes on request', async () => {
  await openDisconnectSheet(2);
  fireEvent.press(screen.getByRole('switch', { name: /Also delete the 2 routes/ }));

  await pressButton('Disconnect and delete');

  expect(apiStub.history.delete[0].params).toEqual({ deleteRoutes: true });
});

test('offers no deletion without imported routes', async () => {
  await openDisconnectSheet(0);

  expect(screen.queryByRole('switch')).toBeNull();
});
