import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useMemo } from 'react';

import { useSessionStore } from '../stores/session';
import { useTheme, type Theme } from '../styles';
import { navigationRef } from './navigationRef';
import { SignedInNavigator } from './SignedInNavigator';
import { getResumedSignInState, SignedOutNavigator } from './SignedOutNavigator';

export function AppNavigator() {
  const isSignedIn = useSessionStore(state => state.token !== null && state.user !== null);
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      initialState={isSignedIn ? undefined : getResumedSignInState()}
    >
      {isSignedIn ? <SignedInNavigator /> : <SignedOutNavigator />}
    </NavigationContainer>
  );
}

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}
