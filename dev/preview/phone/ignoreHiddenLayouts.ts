/**
 * On a phone, a covered screen keeps its layout. In a browser it has `display: none`, and the
 * resulting zero-size layout events would move its sheets and resize its maps.
 */
export function ignoreHiddenLayouts(): void {
  window.ResizeObserver = class extends ResizeObserver {
    constructor(callback: ResizeObserverCallback) {
      super((entries, observer) => {
        const shownEntries = entries.filter(({ target }) => target.getClientRects().length > 0);
        if (shownEntries.length > 0) callback(shownEntries, observer);
      });
    }
  };
}
