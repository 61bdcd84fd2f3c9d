import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { buildSet, buildWorkout } from '../../../../test/builders/rows';
import { createTestStore } from '../../../../test/support/createTestStore';
import { renderWithProviders } from '../../../../test/support/renderWithProviders';
import type { WorkoutSession } from '../../../domain/types';
import { DotsSegment } from '../components/dots/DotsSegment';
import { MusclesSegment } from '../components/muscles/MusclesSegment';
import { PowerSegment } from '../components/power/PowerSegment';

const BENCH_WORKOUTS = [
  buildWorkout('2026-01-05', { bench_press: [buildSet(100, 3)] }),
  buildWorkout('2026-01-12', { bench_press: [buildSet(110, 3)] }),
];

function renderSegment(segment: ReactElement, workouts: WorkoutSession[], today = '2026-01-12') {
  renderWithProviders(segment, { store: createTestStore({ rows: { workout: workouts }, today }) });
}

describe('Power', () => {
  test('a badge says when it rests on fewer than 6 points', () => {
    renderSegment(<PowerSegment />, BENCH_WORKOUTS);

    expect(screen.getByTestId('lift-bench')).toHaveTextContent(/Up.*Based on 2 days/);
  });

  test('a badge says when it includes a deload', () => {
    const deload = buildWorkout('2026-01-12', undefined, { plan: 'deload' });
    renderSegment(<PowerSegment />, [BENCH_WORKOUTS[0]!, deload]);

    expect(screen.getByTestId('lift-bench')).toHaveTextContent(/Includes a deload/);
  });

  test('a stale lift shows when it was last trained', () => {
    renderSegment(<PowerSegment />, BENCH_WORKOUTS, '2026-03-01');

    expect(screen.getByTestId('lift-bench')).toHaveTextContent(/Last trained: Jan 12/);
  });

  test('the chart has a summary for screen readers', () => {
    renderSegment(<PowerSegment />, BENCH_WORKOUTS);

    expect(screen.getByTestId('power-chart')).toHaveAccessibleName(
      'Push: from 110.0 kg on Jan 5, 2026 to 113.3 kg on Jan 12, 2026.',
    );
  });

  test('tapping a lift charts it alone', () => {
    renderSegment(<PowerSegment />, BENCH_WORKOUTS);

    fireEvent.press(screen.getByTestId('lift-bench'));

    expect(screen.getByTestId('power-chart')).toHaveAccessibleName(/^Bench press:/);
  });

  test('a range without two points says so and keeps its chips', () => {
    renderSegment(<PowerSegment />, BENCH_WORKOUTS, '2026-03-01');

    fireEvent.press(screen.getByRole('radio', { name: '1 month' }));

    expect(screen.getByText('Too little in this period. Choose a longer one.')).toBeVisible();
    expect(screen.getByRole('radio', { name: 'All time' })).toBeVisible();
  });
});

test('DOTS lists only the missing lifts as missing', () => {
  renderSegment(<DotsSegment />, BENCH_WORKOUTS);

  expect(screen.getAllByText('Missing: 1–12 reps in the last 90 days')).toHaveLength(2);
});

test('a muscle score says what would raise its confidence', () => {
  renderSegment(<MusclesSegment />, BENCH_WORKOUTS);

  expect(screen.getByTestId('muscle-chest')).toHaveTextContent(
    /For medium confidence, add: 1 exercise · 8 sets/,
  );
});
