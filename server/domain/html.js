class HtmlFragment {
  constructor(markup) {
    this.markup = markup;
  }
}

/** Marks `markup` as safe to insert unescaped. It must contain no user text. */
export function trustMarkup(markup) {
  return new HtmlFragment(markup);
}

function serializeValue(value) {
  if (value instanceof HtmlFragment) {
    return value.markup;
  }
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  return String(value === false ? '' : (value ?? '')).replace(
    /[&<>"']/g,
    character => `&#${character.charCodeAt(0)};`,
  );
}

/**
 * A template tag that escapes every value except its own results. An array is concatenated, and
 * `false`, `null` and `undefined` are omitted. The result's `markup` is the HTML string.
 */
export function html(strings, ...values) {
  return new HtmlFragment(
    strings.map((text, index) => text + serializeValue(values[index])).join(''),
  );
}
