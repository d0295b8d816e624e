import {
  MONEY_DECIMAL_PLACES,
  parseTypedAmount,
} from '@dawnstall/domain/money';
import { getQtyDecimalPlaces } from '@dawnstall/domain/quantity';
import { convertUnitPrice } from '@dawnstall/domain/units';
import { useState } from 'react';
import { tryParse } from '../../../components/forms/schemas';
import { useKeypadFields } from '../../../components/keypad/useKeypadFields';
import { isWeightUnit } from '../../../components/products/PackagingFields';
import { useBusiness } from '../../../store/session';
import { formatAmountInput } from '../../../utils/formatNumbers';
import {
  convertTareText,
  formatLineTexts,
  listTerms,
  parseLine,
} from './lineInput';

/** The state of a line's keypad. `line` is undefined while the texts have an `errorText`. */
export function useLineKeypad({ direction, product, crateType, initialLine }) {
  const { usesWeighing } = useBusiness();
  const [unit, setUnit] = useState(initialLine?.unit ?? product.unit);
  const isWeighed =
    isWeightUnit(unit) && Boolean(usesWeighing || initialLine?.grossWeights);
  const hasCount =
    isWeighed ||
    Boolean(initialLine?.packageCount || (crateType && isWeightUnit(unit)));
  const isPackaged = hasCount && Boolean(product.tare || crateType);
  // The product's default price is its selling price, so a purchase starts without one.
  const defaultPriceCents =
    direction === 'sale' ? product.defaultPriceCents : 0;
  const productTare = convertTareText(product.tare ?? '', product.unit, unit);
  const keypad = useKeypadFields(
    initialLine
      ? {
          ...formatLineTexts(initialLine),
          ...(!initialLine.packageCount && { tare: productTare }),
          ...(initialLine.unconfirmedField === 'price' && { price: '' }),
        }
      : {
          qty: '',
          count: '',
          tare: productTare,
          price: formatAmountInput(defaultPriceCents),
        },
    isPackaged && !initialLine
      ? 'count'
      : (initialLine?.unconfirmedField ?? 'qty'),
  );
  // Until a count is typed, each of several weighings of a packaged product is one package.
  const isCountImplied =
    isPackaged &&
    !initialLine &&
    keypad.texts.count === '' &&
    keypad.texts.qty.includes('+');
  const texts = isCountImplied
    ? { ...keypad.texts, count: String(listTerms(keypad.texts.qty).length) }
    : keypad.texts;
  const { value: line, errorText } = tryParse(() =>
    parseLine(texts, { unit, isWeighed }),
  );

  function changeUnit(nextUnit) {
    const priceCents = tryParse(() => parseTypedAmount(texts.price)).value ?? 0;
    // Halving an odd price rounds it, so converting back must restore the original.
    const isDefaultPrice =
      priceCents === convertUnitPrice(defaultPriceCents, product.unit, unit);
    const nextPriceCents = isDefaultPrice
      ? convertUnitPrice(defaultPriceCents, product.unit, nextUnit)
      : convertUnitPrice(priceCents, unit, nextUnit);
    keypad.setText('price', formatAmountInput(nextPriceCents));
    keypad.setText('tare', convertTareText(texts.tare, unit, nextUnit));
    setUnit(nextUnit);
  }

  const decimalPlaces =
    { count: 0, price: MONEY_DECIMAL_PLACES }[keypad.activeName] ??
    getQtyDecimalPlaces(unit);
  return {
    ...keypad,
    texts,
    unit,
    isWeighed,
    hasCount,
    line,
    errorText,
    defaultPriceCents: convertUnitPrice(defaultPriceCents, product.unit, unit),
    changeUnit,
    pressKey: key => keypad.pressKey(key, decimalPlaces),
  };
}
