import { MAX_NAME_LENGTH } from '@dawnstall/domain/limits';
import {
  assertAmountInRange,
  MONEY_DECIMAL_PLACES,
  parseTypedAmount,
  serializeAmount,
} from '@dawnstall/domain/money';
import { calculateLineCents } from '@dawnstall/domain/orders';
import {
  getQtyDecimalPlaces,
  parseQty,
  parseTypedQty,
  serializeQty,
} from '@dawnstall/domain/quantity';
import {
  convertQty,
  convertUnitPrice,
  listCompatibleUnits,
} from '@dawnstall/domain/units';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountPanel } from '../../../components/AmountPanel';
import { IconButton } from '../../../components/Button';
import { Input } from '../../../components/forms/Input';
import { createTextSchema, tryParse } from '../../../components/forms/schemas';
import { Keypad } from '../../../components/keypad/Keypad';
import { KeypadField } from '../../../components/keypad/KeypadField';
import { useKeypadFields } from '../../../components/keypad/useKeypadFields';
import { useKeyboardVisible } from '../../../components/layout/useKeyboardVisible';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/overlays/Sheet';
import { ProductAvatar } from '../../../components/products/ProductAvatar';
import { formatAvailability } from '../../../components/products/ProductPickerSheet';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import {
  formatAmountInput,
  formatQty,
  formatUnit,
  trimDecimal,
} from '../../../utils/formatNumbers';

const originSchema = createTextSchema({ emptyValue: undefined });

function parseLine(texts, unit) {
  const line = {
    qty: serializeQty(parseTypedQty(texts.qty || '0', unit)),
    unit,
    unitPriceCents: parseTypedAmount(texts.price || '0'),
  };
  const lineCents = calculateLineCents(line);
  assertAmountInRange('lineCents', lineCents);
  return { ...line, lineCents };
}

/** Formats a weight in both units, such as `251.5 jin (125.75 kg)`. */
function formatEquivalentQty({ qty, unit }) {
  const otherUnit = listCompatibleUnits(unit).find(
    candidate => candidate !== unit,
  );
  return otherUnit
    ? `${formatQty(qty, unit)} (${formatQty(serializeQty(convertQty(parseQty(qty), unit, otherUnit)), otherUnit)})`
    : formatQty(qty, unit);
}

/** Edits `initialLine`, or a new line of `product`. Closes with the line, or null to remove it. */
export function LineKeypadSheet({ direction, product, initialLine, onClose }) {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardVisible();
  // The product's default price is its selling price, so a purchase starts without one.
  const defaultPriceCents =
    direction === 'sale' ? product.defaultPriceCents : 0;
  const [originText, setOriginText] = useState(initialLine?.origin ?? '');
  const [unit, setUnit] = useState(initialLine?.unit ?? product.unit);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const keypad = useKeypadFields(
    initialLine
      ? {
          qty: trimDecimal(initialLine.qty),
          price: serializeAmount(initialLine.unitPriceCents),
        }
      : { qty: '', price: formatAmountInput(defaultPriceCents) },
  );
  const { value: line, errorText } = tryParse(() =>
    parseLine(keypad.texts, unit),
  );
  const isQtyMissing = Number(keypad.texts.qty) === 0;
  const isPriceMissing = keypad.texts.price === '';
  const isPriceNext = isPriceMissing && keypad.activeName === 'qty';
  const missingText =
    wasSubmitted &&
    (isQtyMissing
      ? t('sale.enterQty')
      : isPriceMissing && t('sale.enterPrice', { context: direction }));
  const units = listCompatibleUnits(unit);

  function changeUnit(nextUnit) {
    const priceCents = parseTypedAmount(keypad.texts.price || '0');
    // Halving an odd price rounds it, so converting back must restore the original.
    const isDefaultPrice =
      priceCents === convertUnitPrice(defaultPriceCents, product.unit, unit);
    const nextPriceCents = isDefaultPrice
      ? convertUnitPrice(defaultPriceCents, product.unit, nextUnit)
      : convertUnitPrice(priceCents, unit, nextUnit);
    keypad.setText('price', formatAmountInput(nextPriceCents));
    setUnit(nextUnit);
  }

  function submitLine() {
    if (isPriceNext) {
      keypad.focusField('price');
    } else if (isQtyMissing || isPriceMissing) {
      setWasSubmitted(true);
      keypad.focusField(isQtyMissing ? 'qty' : 'price');
    } else if (line) {
      onClose({
        ...line,
        productId: product.id,
        productName: product.name,
        offInventory: product.offInventory,
        origin: originSchema.parse(originText),
      });
    }
  }

  const decimalPlaces =
    keypad.activeName === 'qty'
      ? getQtyDecimalPlaces(unit)
      : MONEY_DECIMAL_PLACES;
  return (
    <Sheet
      title={product.name}
      caption={formatAvailability(product)}
      leading={<ProductAvatar product={product} />}
      accessory={
        units.length > 1 && (
          <SegmentedControl
            label={t('products.unit')}
            options={units.map(value => ({ value, label: formatUnit(value) }))}
            value={unit}
            onChange={changeUnit}
          />
        )
      }
      onDismiss={onClose}
      footer={
        !isKeyboardVisible && (
          <Keypad
            onKey={key => keypad.pressKey(key, decimalPlaces)}
            submitLabel={isPriceNext ? t('common.next') : t('common.done')}
            onSubmit={submitLine}
          />
        )
      }
    >
      <Row>
        <KeypadField
          label={t('products.qty')}
          {...keypad.getFieldProps('qty')}
        />
        <KeypadField
          label={t('sale.pricePerUnit', {
            context: direction,
            unit: formatUnit(unit),
          })}
          {...keypad.getFieldProps('price')}
        />
        {initialLine && (
          <IconButton
            label={t('sale.removeLine')}
            icon={Trash}
            color="error"
            onPress={() => onClose(null)}
          />
        )}
      </Row>
      {direction === 'purchase' && (
        <Input
          aria-label={t('purchases.origin')}
          leading={<Text color="textSecondary">{t('purchases.origin')}</Text>}
          placeholder={t('common.optional')}
          maxLength={MAX_NAME_LENGTH}
          enterKeyHint="done"
          value={originText}
          onChangeText={setOriginText}
        />
      )}
      {errorText || missingText ? (
        <Notice tone="error" message={errorText || missingText} />
      ) : (
        <AmountPanel label={formatEquivalentQty(line)} cents={line.lineCents} />
      )}
    </Sheet>
  );
}
