import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../test/support/renderWithProviders';
import { AppText } from '../AppText';
import { ErrorBoundary } from '../ErrorBoundary';

test('retrying after a crash renders the children again', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Child() {
    if (isBroken) throw new Error('render failed');
    return <AppText>Recovered</AppText>;
  }
  renderWithProviders(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );

  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
