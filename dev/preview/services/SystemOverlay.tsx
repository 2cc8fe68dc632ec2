import type { ReactNode } from 'react';
import { create } from 'zustand';

interface Overlay {
  title: string;
  content: ReactNode;
  dismissLabel: string;
  onDismiss?: () => void;
}

const useOverlay = create<{ overlay: Overlay | null }>(() => ({ overlay: null }));

export function openOverlay(overlay: Overlay): void {
  useOverlay.setState({ overlay });
}

export function closeOverlay(): void {
  useOverlay.setState({ overlay: null });
}

/** Stands in for the system screens that cover an app: picker, browser and settings. */
export function SystemOverlay() {
  const { overlay } = useOverlay();
  if (!overlay) {
    return null;
  }

  function dismissOverlay() {
    closeOverlay();
    overlay?.onDismiss?.();
  }

  return (
    <div className="system-overlay">
      <section role="dialog" aria-label={overlay.title}>
        <header>
          {overlay.title}
          <button onClick={dismissOverlay}>{overlay.dismissLabel}</button>
        </header>
        {overlay.content}
      </section>
    </div>
  );
}
