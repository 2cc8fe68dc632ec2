import { createRoot } from 'react-dom/client';

import { preventClippedScrolling } from './clipping';
import './fonts.css';

const MIN_DESKTOP_WIDTH = 760;

// The desktop page frames this same page, so the app always has a window of a phone's size.
const Root =
  window.innerWidth >= MIN_DESKTOP_WIDTH
    ? (await import('./desktop/Desktop')).Desktop
    : (await import('./Phone')).Phone;

preventClippedScrolling();
createRoot(document.getElementById('root')!).render(<Root />);
