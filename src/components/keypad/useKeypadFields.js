import { useState } from 'react';
import { Keyboard } from 'react-native';

const MAX_WHOLE_DIGITS = 8;

function appendCharacter(text, key, decimalPlaces) {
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

/** Returns `text`, a number or a sum of numbers, after a key press. An invalid key is ignored. */
export function applyKey(text, key, decimalPlaces) {
  if (key === 'clear' || key === 'backspace') {
    return key === 'clear' ? '' : text.slice(0, -1);
  }
  const termIndex = text.lastIndexOf('+') + 1;
  const term = text.slice(termIndex);
  if (key === '+') {
    return Number(term) > 0 ? `${text}+` : text;
  }
  return text.slice(0, termIndex) + appendCharacter(term, key, decimalPlaces);
}

/** The texts that a keypad edits. The first digit after focusing a field replaces its last number. */
export function useKeypadFields(
  initialTexts,
  initialName = Object.keys(initialTexts)[0],
) {
  const [state, setState] = useState({
    texts: initialTexts,
    activeName: initialName,
    isTextSelected: true,
  });

  function pressKey(key, decimalPlaces) {
    setState(({ texts, activeName, isTextSelected }) => {
      const text =
        isTextSelected && /[\d.]/.test(key)
          ? texts[activeName].replace(/[^+]*$/, '')
          : texts[activeName];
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
