import { buildUser } from '../../jest/builders';
import { setDiscoverPosition, useDiscoverStore } from './discover';
import { endSession, startSession, useSessionStore } from './session';

test('forgets the map position at sign-out', () => {
  useSessionStore.setState({ token: 'token', user: buildUser() });
  setDiscoverPosition({ center: { lat: 42.556, lon: 1.533 }, zoom: 11 });

  endSession();

  expect(useDiscoverStore.getState().position).toBeNull();
});

test('forgets the map position when another account follows an expired session', () => {
  useSessionStore.setState({ token: null, user: buildUser() });
  setDiscoverPosition({ center: { lat: 42.556, lon: 1.533 }, zoom: 11 });

  startSession({ token: 'token', user: buildUser({ id: 'user-2' }) });

  expect(useDiscoverStore.getState().position).toBeNull();
});
