import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, I18nManager, ScrollView } from 'react-native';

import { activateLanguage } from '../../../i18n/i18n';
import { SegmentChips } from '../SegmentChips';

test('a right-to-left layout scrolls the selected chip to the center', () => {
  activateLanguage('ar');
  jest.replaceProperty(I18nManager, 'isRTL', true);
  Dimensions.set({ window: { width: 400, height: 800, scale: 2, fontScale: 1 } });
  render(<SegmentChips options={[{ value: 1, label: 'Legs' }]} value={1} onChange={() => {}} />);

  fireEvent(screen.getByRole('tab'), 'layout', { nativeEvent: { layout: { x: 450, width: 100 } } });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ x: 300 });
});
