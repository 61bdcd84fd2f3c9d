import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { renderWithProviders } from '../../../../test/support/renderWithProviders';
import { Button } from '../Button';
import { useConfirm } from '../overlays/ConfirmProvider';
import { Sheet } from '../overlays/Sheet';
import { useToast } from '../overlays/ToastProvider';

function SheetWithQuestion({ onAnswer = () => {} }: { onAnswer?: (isConfirmed: boolean) => void }) {
  const confirm = useConfirm();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsVisible(true)} />
      <Sheet isVisible={isVisible} onClose={() => setIsVisible(false)} title="Options">
        <Button
          label="Ask"
          onPress={() => confirm({ title: 'Sure?', confirmLabel: 'Yes' }).then(onAnswer)}
        />
      </Sheet>
    </>
  );
}

function UndoableAction({ onUndo }: { onUndo: () => void }) {
  const showToast = useToast();
  return <Button label="Remove" onPress={() => showToast({ message: 'Removed', onUndo })} />;
}

function pressButton(name: string): Promise<void> {
  const button = screen.getByRole('button', { name });
  return act(async () => {
    fireEvent.press(button);
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('a sheet hides the screen behind it from screen readers', async () => {
  renderWithProviders(<SheetWithQuestion />);

  await pressButton('Open');

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

test('a closed sheet is unmounted after its transition', async () => {
  renderWithProviders(<SheetWithQuestion />);
  await pressButton('Open');

  await pressButton('Close');
  act(() => jest.advanceTimersByTime(300));

  expect(screen.queryByText('Options', { includeHiddenElements: true })).toBeNull();
});

test.each([
  ['Yes', true],
  ['Cancel', false],
])('"%s" resolves a confirmation to %s', async (buttonName, expected) => {
  const onAnswer = jest.fn();
  renderWithProviders(<SheetWithQuestion onAnswer={onAnswer} />);
  await pressButton('Open');
  await pressButton('Ask');

  await pressButton(buttonName);

  expect(onAnswer).toHaveBeenCalledWith(expected);
});

test("Android's back button closes only the top sheet", async () => {
  renderWithProviders(<SheetWithQuestion />);
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressButton('Open');
  await pressButton('Ask');

  await act(async () =>
    addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }),
  );

  expect(screen.getByRole('button', { name: 'Ask' })).toBeOnTheScreen();
});

test("a toast's undo button calls onUndo", async () => {
  const onUndo = jest.fn();
  renderWithProviders(<UndoableAction onUndo={onUndo} />);
  await pressButton('Remove');

  await pressButton('Undo');

  expect(onUndo).toHaveBeenCalledTimes(1);
});
