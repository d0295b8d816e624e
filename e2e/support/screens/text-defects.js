/** Runs in the page. Describes each visible text that is untranslated, overflows or loses digits. */
export function listTextDefects() {
  const UNTRANSLATED =
    /\b[a-z]\w+\.[a-z]\w+|\{\{|\b(undefined|null|NaN)\b|[a-z]_[a-z]/;
  const AMOUNT_OR_WORD =
    /[−+]?¥[\d,.]*\d|\b\d[\d,.]{3,}\d\b|\b[A-Za-z][a-z]{2,}\b/g;
  const TOLERANCE_PX = 1.5;
  const phone = document.getElementById('phone');

  function isOutside(inner, outer) {
    return (
      inner.left < outer.left - TOLERANCE_PX ||
      inner.right > outer.right + TOLERANCE_PX
    );
  }

  function overflowsAncestor(element) {
    const box = element.getBoundingClientRect();
    // An axis label is positioned outside its column.
    let ancestor =
      getComputedStyle(element).position === 'absolute'
        ? phone
        : element.parentElement;
    while (
      phone.contains(ancestor) &&
      getComputedStyle(ancestor).overflowX !== 'auto'
    ) {
      const ancestorBox = ancestor.getBoundingClientRect();
      if (ancestorBox.width > 0 && isOutside(box, ancestorBox)) {
        return true;
      }
      ancestor = ancestor.parentElement;
    }
    return false;
  }

  function findTokenDefect(node, element, { 0: token, index }) {
    const range = new Range();
    range.setStart(node, index);
    range.setEnd(node, index + token.length);
    const lineTops = [...range.getClientRects()].map(line => line.top);
    if (new Set(lineTops).size > 1) {
      return `"${token}" is split across lines`;
    }
    const tokenBox = range.getBoundingClientRect();
    const box = element.getBoundingClientRect();
    const isHidden =
      isOutside(tokenBox, box) || tokenBox.top >= box.bottom - TOLERANCE_PX;
    return token.includes('¥') && isHidden && `"${token}" is truncated`;
  }

  function listNodeDefects(node) {
    const element = node.parentElement.closest('[dir]');
    if (
      !element?.checkVisibility({ opacityProperty: true }) ||
      element.closest('[aria-hidden=true]')
    ) {
      return [];
    }
    return [
      UNTRANSLATED.test(node.data) && 'untranslated',
      overflowsAncestor(element) && 'overflows its container',
      ...[...node.data.matchAll(AMOUNT_OR_WORD)].map(match =>
        findTokenDefect(node, element, match),
      ),
    ]
      .filter(Boolean)
      .map(defect => `${defect}: ${element.textContent}`);
  }

  const defects = new Set();
  const walker = document.createTreeWalker(phone, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    listNodeDefects(walker.currentNode).forEach(defect => defects.add(defect));
  }
  return phone.textContent ? [...defects] : ['the screen is blank'];
}
