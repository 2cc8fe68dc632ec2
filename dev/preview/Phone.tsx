import { useEffect } from 'react';
import { TextInput } from 'react-native';

import { App } from '../../src/App';
import { useIsDarkAppearance } from '../../src/styles/ThemeProvider';
import { previewControls } from './controls';
import './phone.css';
import { previewServices } from './services';
import { SystemOverlay } from './services/SystemOverlay';

// BottomSheetTextInput calls this on blur, and react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

window.voralPreview = previewControls;

// A phone has its fonts before the first layout.
await Promise.all([...document.fonts].map(font => font.load()));

export function Phone() {
  const isDark = useIsDarkAppearance();
  useEffect(() => {
    document.documentElement.classList.toggle('dark-appearance', isDark);
  }, [isDark]);

  return (
    <>
      <App services={previewServices} />
      <SystemOverlay />
    </>
  );
}
