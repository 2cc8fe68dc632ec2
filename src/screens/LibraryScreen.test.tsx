import { act, fireEvent, screen } from '@testing-library/react-native';

import { apiStub, getRequestBodies } from '../../jest/apiStub';
import { buildUser } from '../../jest/builders';
import { pressButton, pullToRefresh } from '../../jest/interactions';
import { buildRouteList, stubLibrary } from '../../jest/libraryStub';
import { advanceTime, renderComponent } from '../../jest/render';
import { renderSignedInApp } from '../../jest/renderApp';
import { buildRoute } from '../../jest/routeBuilders';
import { useSessionStore } from '../stores/session';
import { LibraryScreen } from './LibraryScreen';

const ROUTE = buildRoute({ name: 'La Rabassa' });
const UNANALYSED_ROUTE = { ...ROUTE, status: 'pending', score: null, analysisSummary: undefined };
const LISTS = [buildRouteList(), buildRouteList({ id: 'list-2', name: 'Gravel' })];

function renderLibrary(library, options) {
  stubLibrary(library);
  return renderComponent(<LibraryScreen />, options);
}

async function submitName(name) {
  fireEvent.changeText(screen.getByTestId('sheet-input'), name);
  fireEvent.press(screen.getByTestId('sheet-submit'));
  await advanceTime();
}

test('shows one Import button when the library is empty', async () => {
  await renderLibrary({});

  expect(screen.getByText('No routes yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Import' })).toBeVisible();
});

test("shows the server's message when the library cannot be loaded", async () => {
  apiStub.onGet('/routes').reply(429, { code: 'rate_limited', message: 'Wait a moment.' });

  await renderComponent(<LibraryScreen />);

  expect(screen.getByTestId('error-state')).toHaveTextContent(/Wait a moment/);
});

test('a matching card stays mounted when a search applies', async () => {
  await renderLibrary({ routes: [ROUTE] });
  const card = screen.getByTestId('route-card');

  fireEvent.changeText(screen.getByTestId('library-search'), 'Rabassa');
  await advanceTime(1000);

  expect(card).toBeOnTheScreen();
});

test('a failed refresh keeps the routes and says why', async () => {
  await renderLibrary({ routes: [ROUTE] });
  apiStub.onGet('/routes').reply(503, { code: 'service_unavailable', message: 'Back soon.' });

  await pullToRefresh();

  expect(screen.getByText('Back soon.')).toBeVisible();
  expect(screen.getByText('La Rabassa')).toBeVisible();
});

test('a card that is being analysed gets its score by itself', async () => {
  await renderLibrary({ routes: [{ ...UNANALYSED_ROUTE, status: 'analysing' }] });
  expect(screen.getByText('Analysing…')).toBeVisible();
  stubLibrary({ routes: [ROUTE] });

  await advanceTime(2100);

  expect(screen.getByLabelText('Score 3 out of 5, Moderate risk')).toBeVisible();
});

test('an analysis that fails in the background returns its quota', async () => {
  stubLibrary({ routes: [{ ...UNANALYSED_ROUTE, status: 'analysing' }] });
  await renderSignedInApp({ user: { entitlement: 'free', analysesThisMonth: 3 } });

  stubLibrary({ routes: [{ ...UNANALYSED_ROUTE, status: 'failed' }] });
  apiStub.onGet('/me').reply(200, buildUser({ entitlement: 'free', analysesThisMonth: 2 }));
  await advanceTime(2100);
  await advanceTime();

  expect(useSessionStore.getState().user.analysesThisMonth).toBe(2);
});

test('a pending card gives the date on which a used quota resets', async () => {
  const user = { entitlement: 'free', analysesThisMonth: 3 };

  await renderLibrary({ routes: [UNANALYSED_ROUTE] }, { user });

  expect(screen.getByText('No free analyses left until 1 Jun')).toBeVisible();
});

test('a failed re-analysis dates the score that is still shown', async () => {
  await renderLibrary({ routes: [{ ...ROUTE, status: 'failed' }] });

  expect(screen.getByText('Last result: 6 May')).toBeVisible();
});

test('requests the chosen order', async () => {
  await renderLibrary({ routes: [ROUTE] });

  await pressButton('Sort routes: Newest first');
  fireEvent.press(screen.getByText('Most climbing'));
  await advanceTime();

  expect(apiStub.history.get.at(-1).params).toEqual({ sort: 'gain' });
});

test('a refused list name stays in the field, beside the reason', async () => {
  apiStub.onPost('/lists').reply(409, { code: 'list_name_in_use', message: 'That name is taken.' });
  await renderLibrary({ routes: [ROUTE] });

  await pressButton('New list');
  await submitName('Gravel');

  expect(screen.getByText('That name is taken.')).toBeOnTheScreen();
  expect(screen.getByTestId('sheet-input')).toHaveDisplayValue('Gravel');
});

test('moves a route into a list created for it', async () => {
  apiStub.onPost('/lists').reply(201, LISTS[1]);
  apiStub.onPut('/routes/route-1/list').reply(204);
  await renderLibrary({ routes: [ROUTE] });

  await pressButton('More options', /Move to a list/, 'New list');
  await submitName('Gravel');

  expect(getRequestBodies('put', '/routes/route-1/list')).toEqual([{ listId: 'list-2' }]);
});

test('restores the order of the lists when saving it fails', async () => {
  apiStub.onPut('/lists/order').networkError();
  await renderLibrary({ routes: [ROUTE], lists: LISTS });

  await pressButton(/Edit lists/, 'Move Gravel up');

  expect(getRequestBodies('put', '/lists/order')).toEqual([{ ids: ['list-2', 'list-1'] }]);
  expect(screen.getByRole('button', { name: 'Move Club rides up' })).toBeDisabled();
});

test('warns that deleting a published route deletes its public copy', async () => {
  await renderLibrary({ routes: [{ ...ROUTE, publicCopy: { id: 'copy-1' } }] });

  await pressButton('More options', /Delete route/);

  expect(screen.getByText(/the copy you shared/)).toBeOnTheScreen();
});

test('deleting a route that is already gone succeeds', async () => {
  apiStub.onDelete('/routes/route-1').reply(404, { code: 'not_found', message: 'Not found' });
  await renderLibrary({ routes: [ROUTE] });
  stubLibrary({});

  await pressButton('More options', /Delete route/, 'Delete route');

  expect(screen.getByText('Route deleted')).toBeOnTheScreen();
});

test.each(['reanalyse', 'rename', 'move', 'delete'])(
  'offline, %s is disabled with the reason',
  async action => {
    const { services } = await renderLibrary({ routes: [ROUTE] });
    await act(async () => services.networkStatus.setOnline(false));

    await pressButton('More options');

    expect(screen.getByTestId(`route-action-${action}`)).toBeDisabled();
    expect(screen.getByTestId(`route-action-${action}`)).toHaveTextContent(/You're offline/);
  },
);
