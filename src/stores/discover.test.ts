import { buildUser } from '../../jest/builders';
import { setDiscoverPosition, useDiscoverStore } from './discover';
import { endSession, useSessionStore } from './session';

test('forgets the map position at sign-out', () => {
  useSessionStore.setState({ token: 'token', user: buildUser() });
  setDiscoverPosition({ center: { lat: 42.556, lon: 1.533 }, zoom: 11 });

  endSession();

  expect(useDiscoverStore.getState().position).toBeNull();
});
