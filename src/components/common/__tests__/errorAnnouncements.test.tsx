import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TextField } from '../forms/TextField';
import { Notice } from '../Notice';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

beforeEach(() => announce.mockClear());

test("VoiceOver announces a field's error", () => {
  render(<TextField label="Weight" error="Enter a number." />);

  expect(announce.mock.lastCall?.[0]).toBe('Enter a number.');
});

test("a field's error is a live region for TalkBack", () => {
  render(<TextField label="Weight" error="Enter a number." />);

  expect(screen.getByRole('alert')).toHaveProp('accessibilityLiveRegion', 'polite');
});

test('VoiceOver announces an error notice', () => {
  render(<Notice tone="error" message="Wrong password." />);

  expect(announce.mock.lastCall?.[0]).toBe('Wrong password.');
});

test('VoiceOver does not announce other notices', () => {
  render(<Notice message="Saved." />);

  expect(announce).not.toHaveBeenCalled();
});
