import { CommonActions } from '@react-navigation/native';
import { act, renderAsync, screen } from '@testing-library/react-native';

import { App } from '../src/App';
import { navigationRef } from '../src/navigation/navigationRef';
import type { SignedInParamList } from '../src/navigation/types';
import { createIncomingQueue } from '../src/services/incoming';
import { createFakeServices, type FakeServices } from './fakeServices';
import { advanceTime, createSignedInServices, type SignedInOptions } from './render';

/** Renders the whole app with whatever `services` has stored; new services are signed out. */
export async function renderApp(services = createFakeServices()) {
  await renderAsync(<App services={services} />);
  await advanceTime();
  return { services };
}

export async function renderSignedInApp(options?: SignedInOptions) {
  return renderApp(await createSignedInServices(options));
}

export async function restartApp(services: FakeServices) {
  await screen.unmountAsync();
  // The queue is in memory, so it ends with the process.
  services.incomingItems = createIncomingQueue();
  await renderApp(services);
}

export async function navigateTo<Name extends keyof SignedInParamList>(
  name: Name,
  params?: SignedInParamList[Name],
) {
  await act(async () => navigationRef.dispatch(CommonActions.navigate(name, params)));
  await advanceTime();
}
