import { useState } from 'react';
import { Keyboard } from 'react-native';

const MAX_WHOLE_DIGITS = 8;

/** Returns `text` after a key press. A key that would make it an invalid number is ignored. */
export function applyKey(text, key, decimalPlaces) {
  if (key === 'clear' || key === 'backspace') {
    return key === 'clear' ? '' : text.slice(0, -1);
  }
  const nextText = `${text}${key}`.replace(/^\./, '0.').replace(/^0(?=\d)/, '');
  const [whole, fraction, ...extraParts] = nextText.split('.');
  const isValidFraction =
    fraction === undefined ||
    (decimalPlaces > 0 && fraction.length <= decimalPlaces);
  return whole.length <= MAX_WHOLE_DIGITS &&
    isValidFraction &&
    extraParts.length === 0
    ? nextText
    : text;
}

/** The texts that a keypad edits. The first digit after focusing a field replaces its text. */
export function useKeypadFields(initialTexts) {
  const [state, setState] = useState({
    texts: initialTexts,
    activeName: Object.keys(initialTexts)[0],
    isTextSelected: true,
  });

  function pressKey(key, decimalPlaces) {
    setState(({ texts, activeName, isTextSelected }) => {
      const text =
        isTextSelected && key !== 'backspace' ? '' : texts[activeName];
      return {
        texts: { ...texts, [activeName]: applyKey(text, key, decimalPlaces) },
        activeName,
        isTextSelected: false,
      };
    });
  }

  function focusField(activeName) {
    Keyboard.dismiss();
    setState(current => ({ ...current, activeName, isTextSelected: true }));
  }

  return {
    texts: state.texts,
    activeName: state.activeName,
    pressKey,
    focusField,
    setText: (name, text) =>
      setState(current => ({
        ...current,
        texts: { ...current.texts, [name]: text },
      })),
    getFieldProps: name => ({
      text: state.texts[name],
      isActive: state.activeName === name,
      onPress: () => focusField(name),
    }),
  };
}
