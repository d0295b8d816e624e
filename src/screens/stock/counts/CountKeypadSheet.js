import {
  getQtyDecimalPlaces,
  parseTypedQty,
  serializeQty,
} from '@dawnstall/domain/quantity';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProductsQuery } from '../../../api/products';
import { FieldError } from '../../../components/forms/fields';
import { tryParse } from '../../../components/forms/schemas';
import { Keypad } from '../../../components/keypad/Keypad';
import { KeypadField } from '../../../components/keypad/KeypadField';
import { useKeypadFields } from '../../../components/keypad/useKeypadFields';
import { Sheet } from '../../../components/overlays/Sheet';
import { ProductAvatar } from '../../../components/products/ProductAvatar';
import { Row } from '../../../components/Stack';
import { Caption, Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import {
  formatQty,
  formatUnit,
  trimDecimal,
} from '../../../utils/formatNumbers';
import { MISSING_FIGURE } from '../formatStock';
import { DifferenceBadge } from './DifferenceBadge';

function parseLine(qtyText, { id, unit, onHand }) {
  if (qtyText === '') {
    return undefined;
  }
  return {
    productId: id,
    countedQty: serializeQty(parseTypedQty(qtyText, unit)),
    expectedQty: onHand,
  };
}

/**
 * Steps through `products` from `initialIndex`. Leaving a product, also by closing the sheet, calls
 * `onChangeLine(productId, line)`, where `line` is undefined for a product that was not counted.
 */
export function CountKeypadSheet({
  products,
  initialIndex,
  linesByProductId,
  onChangeLine,
  onClose,
}) {
  const { t } = useTranslation();
  const [index, setIndex] = useState(initialIndex);
  const catalogue = useProductsQuery().data;
  // Other members keep selling while the sheet is open.
  const [product, nextProduct] = products
    .slice(index, index + 2)
    .map(listed => catalogue?.find(({ id }) => id === listed.id) ?? listed);
  const keypad = useKeypadFields({ qty: getInitialText(product) });
  const { value: line, errorText } = tryParse(() =>
    parseLine(keypad.texts.qty, product),
  );

  /** A count from before the stock last moved must be typed again. */
  function getInitialText({ id, onHand }) {
    const savedLine = linesByProductId[id];
    return savedLine?.expectedQty === onHand
      ? trimDecimal(savedLine.countedQty)
      : '';
  }

  function saveAndClose() {
    if (!errorText) {
      onChangeLine(product.id, line);
    }
    onClose();
  }

  function saveAndContinue() {
    if (errorText) {
      return;
    }
    onChangeLine(product.id, line);
    if (nextProduct) {
      setIndex(index + 1);
      keypad.setText('qty', getInitialText(nextProduct));
      keypad.focusField('qty');
    } else {
      onClose();
    }
  }

  return (
    <Sheet
      title={product.name}
      caption={t('stock.count.position', {
        number: index + 1,
        total: products.length,
      })}
      leading={<ProductAvatar product={product} />}
      onDismiss={saveAndClose}
      footer={
        <Keypad
          onKey={key => keypad.pressKey(key, getQtyDecimalPlaces(product.unit))}
          submitLabel={nextProduct ? t('common.next') : t('common.done')}
          onSubmit={saveAndContinue}
        />
      }
    >
      <Row>
        <KeypadField
          label={t('stock.count.countedQty', {
            unit: formatUnit(product.unit, 2),
          })}
          {...keypad.getFieldProps('qty')}
          text={keypad.texts.qty || MISSING_FIGURE}
        />
      </Row>
      <Row isSpread canWrap style={styles.comparison}>
        <Text>
          {t('stock.count.expectedQty', {
            qty: formatQty(product.onHand, product.unit),
          })}
        </Text>
        {line ? (
          <DifferenceBadge line={line} unit={product.unit} />
        ) : (
          <Caption>{t('stock.count.skipHint')}</Caption>
        )}
      </Row>
      <FieldError message={errorText} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  comparison: { minHeight: spacing.xl },
});
