import { stripVTControlCharacters } from 'node:util';

// Zero-width spaces and direction marks, which text copied from contacts and chats carries.
const INVISIBLE_CHARACTER = /[\u200b\u2060\ufeff\p{Bidi_Control}]/gu;
// `="0123"` and `'0123` keep digits as text in a CSV file.
const TEXT_GUARD = /^="(.*)"$|^'([\d+-].*)$/;

/** Converts a cell to a number or to one line of NFC text. */
export function cleanCell(value) {
  if (typeof value === 'number') {
    return value;
  }
  if (value instanceof Date) {
    return value.toJSON()?.slice(0, 10) ?? '#NUM!';
  }
  return stripVTControlCharacters(String(value ?? ''))
    .toWellFormed()
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTER, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(TEXT_GUARD, '$1$2');
}

export function isFilled(cell) {
  return cell !== '' && cell !== undefined;
}
