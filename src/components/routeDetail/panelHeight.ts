/** The share of the window that fits the report down to its first hazard, and the footer. */
const BASE_HEIGHT_RATIO = 0.62;
/** Leaves room for the route and the map's controls. */
const MAX_HEIGHT_RATIO = 0.68;

/** Returns the panel's height when Route Detail opens. Its notes take their height from the map. */
export function calculateDefaultPanelHeight(windowHeight: number, notesHeight = 0): number {
  return Math.round(
    Math.min(windowHeight * BASE_HEIGHT_RATIO + notesHeight, windowHeight * MAX_HEIGHT_RATIO),
  );
}
