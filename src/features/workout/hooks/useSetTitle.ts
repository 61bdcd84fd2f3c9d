import { useTranslation } from 'react-i18next';

/** Returns a function that names a set: `Set 2` or `Warm-up 1`. */
export function useSetTitle(): (isWarmup: boolean, number: number) => string {
  const { t } = useTranslation();
  return (isWarmup, number) =>
    t(isWarmup ? 'workout.set.warmupTitle' : 'workout.set.title', { number });
}
