import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../test/support/renderWithProviders';
import { calculateWeekProgress } from '../../../domain/streak';
import { ConsistencySummary } from '../components/ConsistencySummary';

const SATURDAY = '2026-06-20';

function renderWeekWithOneWorkout(hasStreak: boolean): void {
  const targets = [{ weekStart: '2026-01-05', dayCount: 3 }];
  const week = calculateWeekProgress([{ date: '2026-06-16' }], targets, SATURDAY);
  renderWithProviders(<ConsistencySummary week={week} hasStreak={hasStreak} />);
}

describe('ConsistencySummary', () => {
  it('gives the missing and the remaining days', () => {
    renderWeekWithOneWorkout(true);

    expect(screen.getByText('Train on 2 more days. 2 days left this week.')).toBeOnTheScreen();
  });

  it('warns when the streak needs every remaining day', () => {
    renderWeekWithOneWorkout(true);

    expect(screen.getByText('Streak at risk')).toBeOnTheScreen();
  });

  it('does not warn about a streak that does not exist', () => {
    renderWeekWithOneWorkout(false);

    expect(screen.queryByText('Streak at risk')).toBeNull();
  });
});
