import { createContext, useContext, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { findNextField, type FieldAddress } from '../../../domain/draft/progress';
import { selectDraft, type DraftKind } from '../../../store/activeWorkout/selectors';
import { useAppStore } from '../../../store/hooks';

export interface FocusControls {
  registerInput(address: FieldAddress, input: TextInput | null): void;
  getInput(address: FieldAddress): TextInput | undefined;
  reportFocus(address: FieldAddress): void;
  focusField(address: FieldAddress): void;
  /** Moves from weight to reps to the next set, and closes the keyboard after the last one. */
  focusNextField(address: FieldAddress): void;
  dismissKeyboard(): void;
}

export const FocusControlsContext = createContext<FocusControls | null>(null);

export function useFocusControls(): FocusControls {
  const controls = useContext(FocusControlsContext);
  if (!controls) throw new Error('useFocusControls must be called inside a FocusControlsContext');
  return controls;
}

function toInputKey({ setKey, field }: FieldAddress): string {
  return `${setKey}:${field}`;
}

/** Tracks the set field that is being typed into. `controls` keeps its identity. */
export function useFieldFocus(kind: DraftKind): {
  focusedAddress: FieldAddress | null;
  controls: FocusControls;
} {
  const store = useAppStore();
  const inputsRef = useRef(new Map<string, TextInput>());
  const [focusedAddress, setFocusedAddress] = useState<FieldAddress | null>(null);

  // A blur does not clear the address: it also occurs on the way to the next field.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => setFocusedAddress(null));
    return () => subscription.remove();
  }, []);

  const controls = useMemo<FocusControls>(() => {
    function getInput(address: FieldAddress): TextInput | undefined {
      return inputsRef.current.get(toInputKey(address));
    }
    function dismissKeyboard(): void {
      Keyboard.dismiss();
      setFocusedAddress(null);
    }
    return {
      getInput,
      dismissKeyboard,
      reportFocus: setFocusedAddress,
      focusField: (address) => getInput(address)?.focus(),
      registerInput(address, input) {
        if (input) inputsRef.current.set(toInputKey(address), input);
        else inputsRef.current.delete(toInputKey(address));
      },
      focusNextField(address) {
        const draft = selectDraft(store.getState(), kind);
        const nextAddress = draft && findNextField(draft, address);
        if (nextAddress) getInput(nextAddress)?.focus();
        else dismissKeyboard();
      },
    };
  }, [kind, store]);

  return { focusedAddress, controls };
}
