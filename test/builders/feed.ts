import type { FeedWorkout } from '../../src/api/api.generated';

export function buildFeedWorkout(fields: Partial<FeedWorkout> = {}): FeedWorkout {
  return {
    id: 'workout',
    author: { userId: 'maya', displayName: 'Maya' },
    name: 'Pull day',
    date: '2026-06-12',
    durationMs: 3_600_000,
    volumeKg: 7420,
    setCount: 18,
    heartCount: 2,
    hasOwnHeart: false,
    ...fields,
  };
}
