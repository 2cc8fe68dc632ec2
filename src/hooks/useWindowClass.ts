import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH = 360;
const SHORT_WINDOW_HEIGHT = 740;

/** Whether the window is a small phone's, where decoration gives way to content. */
export function useWindowClass() {
  const { width, height } = useWindowDimensions();
  return { isNarrow: width < NARROW_WINDOW_WIDTH, isShort: height < SHORT_WINDOW_HEIGHT };
}
