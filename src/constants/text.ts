/** Stands in for a figure that cannot be computed. */
export const MISSING_VALUE = '—';
