// A stand-in for the phone's text scaling, whose props react-native-web ignores.
import { Dimensions } from 'react-native';

const TEXT_SELECTOR = '[dir=auto], [dir=auto] span, input, textarea';
const phone = document.getElementById('phone');
const scaleSelect = document.getElementById('font-scale');

/** The props never reach the DOM, so they are read from the React fibers above `element`. */
function findProp(element, name) {
  const fiberKey = Object.keys(element).find(key =>
    key.startsWith('__reactFiber'),
  );
  const container = (element.closest('[dir=auto]') ?? element).parentElement;
  let fiber = element[fiberKey];
  while (fiber && fiber.stateNode !== container) {
    if (fiber.memoizedProps?.[name] !== undefined) {
      return fiber.memoizedProps[name];
    }
    fiber = fiber.return;
  }
  return undefined;
}

function measureText(element) {
  const { fontSize, lineHeight } = getComputedStyle(element);
  return { element, fontSize, lineHeight };
}

function scaleText({ element, fontSize, lineHeight }, scale) {
  element.toggleAttribute('data-scaled', true);
  element.style.setProperty('--font-size', `calc(${fontSize} * ${scale})`);
  element.style.setProperty(
    '--line-height',
    lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
  );
}

function shrinkToFit(element) {
  const { clientWidth, scrollWidth } = element;
  if (scrollWidth > clientWidth) {
    [element, ...element.querySelectorAll('span')]
      .map(measureText)
      .forEach(text => scaleText(text, (clientWidth - 2) / scrollWidth));
  }
}

function applyFontScale() {
  const fontScale = Number(scaleSelect.value);
  const elements = [...phone.querySelectorAll(TEXT_SELECTOR)];
  Dimensions.get('window').fontScale = fontScale;
  elements.forEach(element => element.removeAttribute('data-scaled'));
  const scalableTexts = elements
    .filter(
      element =>
        fontScale !== 1 && findProp(element, 'allowFontScaling') !== false,
    )
    .map(measureText);
  for (const text of scalableTexts) {
    const maxScale = findProp(text.element, 'maxFontSizeMultiplier');
    scaleText(text, Math.min(fontScale, maxScale ?? fontScale));
  }
  elements
    .filter(element => findProp(element, 'adjustsFontSizeToFit'))
    .forEach(shrinkToFit);
}

/** Applies the panel's "Text size", once it is chosen, to all present and later text. */
export function installTextScaling() {
  const observer = new MutationObserver(applyFontScale);
  scaleSelect.addEventListener('change', () => {
    observer.observe(phone, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    applyFontScale();
  });
}
