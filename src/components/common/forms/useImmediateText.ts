import { useState } from 'react';

/**
 * Returns the text that a controlled input must show, and a setter for each keystroke. In an overlay,
 * `value` arrives one commit after the keystroke. TextInput would write the old text back in between,
 * which moves the cursor and ends an input method's composition.
 */
export function useImmediateText(
  value: string | undefined,
): [text: string | undefined, setTypedText: (text: string) => void] {
  const [previousValue, setPreviousValue] = useState(value);
  const [text, setText] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }
  return [value === undefined ? undefined : text, setText];
}
