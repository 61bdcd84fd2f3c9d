/** Product names, which are the same in every language. */
export const FORMAT_NAMES = {
  strong: 'Strong',
  hevy: 'Hevy',
  fitnotes: 'FitNotes',
  ironline: 'Ironline',
} as const;
