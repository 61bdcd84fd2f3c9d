import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../test/support/renderWithProviders';
import type { PartnerSummary } from '../../../api/api.generated';
import { PartnerCard } from '../components/PartnerCard';

const PARTNER: PartnerSummary = {
  userId: 'maya',
  displayName: 'Maya',
  tier: 'advanced',
  compatibility: 94,
  distance: { km: 3, cityName: null },
};

test('an unknown compatibility shows a dash', () => {
  renderWithProviders(<PartnerCard partner={{ ...PARTNER, compatibility: null }} />);

  expect(screen.getByText('—')).toBeOnTheScreen();
});

test('a compatibility of zero shows 0%', () => {
  renderWithProviders(<PartnerCard partner={{ ...PARTNER, compatibility: 0 }} />);

  expect(screen.getByText('0%')).toBeOnTheScreen();
});

test('a distance from a city names it and is marked approximate', () => {
  renderWithProviders(
    <PartnerCard partner={{ ...PARTNER, distance: { km: 3, cityName: 'Lisbon' } }} />,
  );

  expect(screen.getByText('Advanced · Lisbon, about 3 km')).toBeOnTheScreen();
});
