import { escapeRegExp } from 'es-toolkit';

/** Matches a control's label alone, or followed by its caption as in a menu. */
export function createLabelPattern(label) {
  return typeof label === 'string'
    ? new RegExp(`^${escapeRegExp(label)}($| · )`)
    : label;
}
