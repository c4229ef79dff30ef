/** Shown for a figure that has not loaded or has no value. */
export const NO_FIGURE = '—';
