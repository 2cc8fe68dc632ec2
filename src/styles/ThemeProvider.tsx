import type { PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { useSettingsStore } from '../stores/settings';
import { darkTheme, lightTheme } from './theme';
import { ThemeContext } from './useTheme';

export function useIsDarkAppearance(): boolean {
  const appearance = useSettingsStore(state => state.appearance);
  const systemScheme = useColorScheme();
  return (appearance === 'system' ? systemScheme : appearance) === 'dark';
}

export function ThemeProvider({ children }: PropsWithChildren) {
  const isDark = useIsDarkAppearance();
  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
