import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { StatStrip } from '../StatStrip';

const STATS = [
  { value: '45', label: 'Workouts', testID: 'first-stat' },
  { value: '10,505', label: 'Best' },
  { value: '5,765', label: 'Latest' },
];

function renderAtFontScale(fontScale: number): void {
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale } });
  render(<StatStrip stats={STATS} />);
}

test('each stat is a column at the default text size', () => {
  renderAtFontScale(1);

  expect(screen.getByTestId('first-stat')).toHaveStyle({ flex: 1 });
});

test('each stat is a row at 200% text', () => {
  renderAtFontScale(2);

  expect(screen.getByTestId('first-stat')).toHaveStyle({ flexDirection: 'row' });
});
