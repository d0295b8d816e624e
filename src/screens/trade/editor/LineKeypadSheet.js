import { MAX_NAME_LENGTH } from '@dawnstall/domain/limits';
import { parseQty, serializeQty } from '@dawnstall/domain/quantity';
import {
  convertQty,
  convertUnitPrice,
  listCompatibleUnits,
} from '@dawnstall/domain/units';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLastPrice } from '../../../api/suggestions';
import { AmountPanel } from '../../../components/AmountPanel';
import { IconButton, TextButton } from '../../../components/Button';
import {
  createProductReference,
  formatConsignor,
  formatRemainingQty,
} from '../../../components/consignments/consignedProducts';
import { BarFontScale } from '../../../components/fontScale';
import { Input } from '../../../components/forms/Input';
import { createTextSchema } from '../../../components/forms/schemas';
import { Keypad } from '../../../components/keypad/Keypad';
import { useKeyboardVisible } from '../../../components/layout/useKeyboardVisible';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/overlays/Sheet';
import {
  PriceWarning,
  suggestPriceCents,
} from '../../../components/products/PriceWarning';
import { ProductAvatar } from '../../../components/products/ProductAvatar';
import { formatAvailability } from '../../../components/products/ProductPickerSheet';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Column, Row } from '../../../components/Stack';
import { Caption, Text } from '../../../components/Text';
import { sizes, spacing } from '../../../theme';
import {
  formatAmount,
  formatAmountInput,
  formatQty,
  formatUnit,
} from '../../../utils/formatNumbers';
import { LineFields } from './LineFields';
import { listTerms } from './lineInput';
import { useLineKeypad } from './useLineKeypad';

const MAX_VISIBLE_TERMS = 6;
const originSchema = createTextSchema({ emptyValue: undefined });

/** The unit control narrows the caption, so a consigned lot's quantity gets its own line. */
function formatCaption(product) {
  const { consignedLot } = product;
  return consignedLot
    ? `${formatRemainingQty(consignedLot)}\n${formatConsignor(consignedLot)}`
    : formatAvailability(product);
}

/** Formats a weight in both units, such as `251.5 jin (125.75 kg)`. */
function formatEquivalentQty(qty, unit, separator) {
  const otherUnit = listCompatibleUnits(unit).find(
    candidate => candidate !== unit,
  );
  return otherUnit
    ? `${formatQty(qty, unit)}${separator}(${formatQty(serializeQty(convertQty(parseQty(qty), unit, otherUnit)), otherUnit)})`
    : formatQty(qty, unit);
}

/** Formats the latest weighings, so that the one being typed is always visible. */
function formatTerms(qtyText) {
  const terms = qtyText.split('+');
  const prefix = terms.length > MAX_VISIBLE_TERMS ? '… ' : '';
  return terms.length > 1
    ? prefix + terms.slice(-MAX_VISIBLE_TERMS).join(' + ')
    : '';
}

/** Returns the counterparty's last price for each `unit`. Walk-in customers have none. */
function useLastPriceCents({ direction, counterparty, product }, unit) {
  const lastPrice = useLastPrice({
    direction,
    counterpartyId:
      counterparty?.isWalkIn === false ? counterparty.id : undefined,
    productId: createProductReference(product).productId,
  });
  return listCompatibleUnits(unit).includes(lastPrice?.unit)
    ? convertUnitPrice(lastPrice.unitPriceCents, lastPrice.unit, unit)
    : undefined;
}

/** Edits `initialLine`, or a new line of `product`. Closes with the line, or null to remove it. */
export function LineKeypadSheet({ onClose, ...props }) {
  const { t } = useTranslation();
  const { direction, product, crateType, initialLine } = props;
  const isKeyboardVisible = useKeyboardVisible();
  const keypad = useLineKeypad(props);
  const { texts, activeName, unit, line, isWeighed } = keypad;
  const lastPriceCents = useLastPriceCents(props, unit);
  const [originText, setOriginText] = useState(initialLine?.origin ?? '');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [warnedPriceCents, setWarnedPriceCents] = useState(
    initialLine?.unitPriceCents,
  );
  const referenceCents = keypad.defaultPriceCents || lastPriceCents;
  const isPriceSuspicious = Boolean(
    suggestPriceCents(line?.unitPriceCents, referenceCents),
  );
  const isWarningShown =
    isPriceSuspicious && warnedPriceCents === line.unitPriceCents;
  const isQtyMissing = listTerms(texts.qty).length === 0;
  const isPriceMissing = texts.price === '';
  const nextName =
    activeName === 'qty' ? isPriceMissing && 'price' : isQtyMissing && 'qty';
  const missingText = isQtyMissing
    ? t('sale.enterQty')
    : isPriceMissing && t('sale.enterPrice', { context: direction });
  // A gross weight is below the tare until enough of its digits are typed.
  const isTypingGross = isWeighed && activeName === 'qty' && !wasSubmitted;
  const errorText =
    (!isTypingGross && keypad.errorText) || (wasSubmitted && missingText);
  const units = listCompatibleUnits(unit);
  // An existing line's remove button leaves room for one unit a row.
  const qtyLabel = formatEquivalentQty(
    line?.qty ?? '0',
    unit,
    initialLine ? '\n' : ' ',
  );
  const setPrice = cents => keypad.setText('price', formatAmountInput(cents));

  function pressKey(key) {
    setWasSubmitted(false);
    keypad.pressKey(key);
  }

  function submitLine() {
    if (nextName) {
      keypad.focusField(nextName);
    } else if (missingText || !line) {
      setWasSubmitted(true);
      keypad.focusField(isPriceMissing ? 'price' : activeName);
    } else if (isPriceSuspicious && !isWarningShown) {
      setWarnedPriceCents(line.unitPriceCents);
      keypad.focusField('price');
    } else {
      onClose({
        ...line,
        ...createProductReference(product),
        productName: product.name,
        offInventory: product.offInventory,
        origin: originSchema.parse(originText),
      });
    }
  }

  function renderResult() {
    if (errorText) {
      return <Notice tone="error" message={errorText} />;
    }
    return isWarningShown ? (
      <PriceWarning
        priceCents={line.unitPriceCents}
        referenceCents={referenceCents}
        onChange={setPrice}
      />
    ) : (
      <AmountPanel
        label={isWeighed ? t('sale.net', { qty: qtyLabel }) : qtyLabel}
        cents={line?.lineCents ?? 0}
      />
    );
  }

  const doneLabel = isWarningShown ? t('prices.keep') : t('common.done');
  return (
    <Sheet
      title={product.name}
      caption={formatCaption(product)}
      leading={<ProductAvatar product={product} />}
      accessory={
        units.length > 1 && (
          <SegmentedControl
            label={t('products.unit')}
            options={units.map(value => ({ value, label: formatUnit(value) }))}
            value={unit}
            onChange={keypad.changeUnit}
          />
        )
      }
      onDismiss={onClose}
      footer={
        !isKeyboardVisible && (
          <Keypad
            onKey={pressKey}
            command={
              isWeighed && activeName === 'qty'
                ? {
                    label: t('sale.addWeighing'),
                    icon: Plus,
                    onPress: () => pressKey('+'),
                  }
                : undefined
            }
            submitLabel={nextName ? t('common.next') : doneLabel}
            onSubmit={submitLine}
          />
        )
      }
    >
      <BarFontScale>
        <LineFields
          keypad={keypad}
          direction={direction}
          hasCrateType={Boolean(crateType)}
        />
        {(texts.qty.includes('+') || lastPriceCents > 0) && (
          <Row isSpread style={styles.hints}>
            <Column isFlexible>
              <Caption>{formatTerms(texts.qty)}</Caption>
            </Column>
            {lastPriceCents > 0 && (
              <TextButton
                label={t('sale.lastPrice', {
                  context: direction,
                  amount: formatAmount(lastPriceCents),
                })}
                onPress={() => setPrice(lastPriceCents)}
              />
            )}
          </Row>
        )}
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
        <Row>
          <Column isFlexible>{renderResult()}</Column>
          {initialLine && (
            <IconButton
              label={t('sale.removeLine')}
              icon={Trash}
              color="error"
              onPress={() => onClose(null)}
            />
          )}
        </Row>
      </BarFontScale>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hints: { minHeight: sizes.target, marginVertical: -spacing.md },
});
