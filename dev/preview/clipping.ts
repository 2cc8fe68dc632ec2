/**
 * A browser scrolls a clipping view to reveal a focused child, which displaces a sheet that is still
 * sliding in. On a phone such a view never scrolls.
 */
export function preventClippedScrolling() {
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden') {
        target.scrollTop = 0;
      }
    },
    { capture: true },
  );
}
