import {
  MONEY_DECIMAL_PLACES,
  parseTypedAmount,
} from '@dawnstall/domain/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountPanel } from '../../components/AmountPanel';
import { Keypad } from '../../components/keypad/Keypad';
import { KeypadField } from '../../components/keypad/KeypadField';
import { useKeypadFields } from '../../components/keypad/useKeypadFields';
import { Sheet } from '../../components/overlays/Sheet';
import {
  PriceWarning,
  suggestPriceCents,
} from '../../components/products/PriceWarning';
import { ProductAvatar } from '../../components/products/ProductAvatar';
import { Row } from '../../components/Stack';
import { formatAmountInput, formatUnit } from '../../utils/formatNumbers';

/** Steps through `products`. Leaving one, also by closing the sheet, calls `onChange(product, cents)`. */
export function PriceKeypadSheet({
  products,
  getPriceCents,
  onChange,
  onClose,
}) {
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  const [product, nextProduct] = products.slice(index, index + 2);
  const keypad = useKeypadFields({
    price: formatAmountInput(getPriceCents(product)),
  });
  const [warnedPriceCents, setWarnedPriceCents] = useState(null);
  const priceCents = parseTypedAmount(keypad.texts.price || '0');
  const isWarningShown = warnedPriceCents === priceCents;

  function setPrice(cents) {
    keypad.setText('price', formatAmountInput(cents));
    keypad.focusField('price');
  }

  function leaveProduct({ shouldContinue }) {
    if (
      !isWarningShown &&
      suggestPriceCents(priceCents, product.defaultPriceCents)
    ) {
      setWarnedPriceCents(priceCents);
      keypad.focusField('price');
      return;
    }
    onChange(product, priceCents);
    if (shouldContinue && nextProduct) {
      setIndex(index + 1);
      setWarnedPriceCents(null);
      setPrice(getPriceCents(nextProduct));
    } else {
      onClose();
    }
  }

  const finishEditing = () => leaveProduct({ shouldContinue: false });
  const continueLabel = nextProduct ? t('common.next') : t('common.done');
  return (
    <Sheet
      title={product.name}
      caption={
        nextProduct && t('prices.nextProduct', { name: nextProduct.name })
      }
      leading={<ProductAvatar product={product} />}
      onDismiss={finishEditing}
      footer={
        <Keypad
          command={
            nextProduct && { label: t('common.done'), onPress: finishEditing }
          }
          onKey={key => keypad.pressKey(key, MONEY_DECIMAL_PLACES)}
          submitLabel={isWarningShown ? t('prices.keep') : continueLabel}
          onSubmit={() => leaveProduct({ shouldContinue: true })}
        />
      }
    >
      <Row>
        <KeypadField
          label={t('sale.pricePerUnit', { unit: formatUnit(product.unit) })}
          {...keypad.getFieldProps('price')}
        />
      </Row>
      {isWarningShown ? (
        <PriceWarning
          priceCents={priceCents}
          referenceCents={product.defaultPriceCents}
          onChange={setPrice}
        />
      ) : (
        <AmountPanel
          label={t('prices.current')}
          cents={product.defaultPriceCents}
        />
      )}
    </Sheet>
  );
}
