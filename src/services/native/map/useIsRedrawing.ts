import { useEffect, useState } from 'react';

const REDRAW_DURATION_MS = 500;

/**
 * Returns true for a moment after `appearanceKey` changes. Google turns a marker into a bitmap on
 * every frame while `tracksViewChanges` is on, so it is on only until the content has rendered.
 */
export function useIsRedrawing(appearanceKey: string): boolean {
  const [drawnKey, setDrawnKey] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setDrawnKey(appearanceKey), REDRAW_DURATION_MS);
    return () => {
      clearTimeout(timer);
      setDrawnKey(null);
    };
  }, [appearanceKey]);

  return drawnKey !== appearanceKey;
}
