import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderAsync } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppProviders } from '../src/AppProviders';
import { SheetHost } from '../src/components/common';
import type { User } from '../src/lib/api.gen';
import { navigationRef } from '../src/navigation/navigationRef';
import { hideToast } from '../src/stores/toast';
import './apiStub';
import { buildToken, buildUser, NOW } from './builders';
import { createFakeServices, type FakeServices } from './fakeServices';

export interface SignedInOptions {
  user?: Partial<User>;
  token?: string;
  services?: FakeServices;
}

const Stack = createNativeStackNavigator();

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  hideToast();
});

/** Advances the fake clock, and applies the replies and renders that become due. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}

export async function createSignedInServices({
  user,
  token = buildToken(),
  services = createFakeServices(),
}: SignedInOptions = {}) {
  const state = { token, user: buildUser(user) };
  await services.secureStorage.setItem('session', JSON.stringify({ state, version: 1 }));
  return services;
}

/** Renders `element` as the only screen of a signed-in app, with an empty Paywall to navigate to. */
export async function renderComponent(element: ReactElement, options?: SignedInOptions) {
  const services = await createSignedInServices(options);
  await renderAsync(
    <AppProviders services={services}>
      <NavigationContainer ref={navigationRef}>
        <SheetHost>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Subject">{() => element}</Stack.Screen>
            <Stack.Screen name="Paywall">{() => <View />}</Stack.Screen>
          </Stack.Navigator>
        </SheetHost>
      </NavigationContainer>
    </AppProviders>,
  );
  await advanceTime();
  return { services };
}

export function listStackScreens() {
  return navigationRef.getRootState().routes.map(route => route.name);
}
