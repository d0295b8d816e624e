import { GOODS_CREDIT_KINDS } from '@dawnstall/domain/credit-notes';
import { MONEY_DECIMAL_PLACES } from '@dawnstall/domain/money';
import { getQtyDecimalPlaces, serializeQty } from '@dawnstall/domain/quantity';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountPanel } from '../../components/AmountPanel';
import { IconButton } from '../../components/Button';
import { Chip, ChoiceChips } from '../../components/Chips';
import { BarFontScale } from '../../components/fontScale';
import { tryParse } from '../../components/forms/schemas';
import { Keypad } from '../../components/keypad/Keypad';
import { KeypadField } from '../../components/keypad/KeypadField';
import { useKeypadFields } from '../../components/keypad/useKeypadFields';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/overlays/Sheet';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Row } from '../../components/Stack';
import { Caption } from '../../components/Text';
import {
  formatAmount,
  formatQty,
  formatUnit,
  trimDecimal,
} from '../../utils/formatNumbers';
import {
  calculateDraftRemainder,
  listEntryFields,
  valueDraft,
} from './creditDraft';

const ALLOWANCE_BASES = ['amount', 'unitPrice'];
const EMPTY_TEXTS = { qty: '', amount: '', unitPrice: '' };

function KindControls({ direction, mode: { kind, basis }, unit, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceChips
        label={t('creditNotes.kind')}
        options={GOODS_CREDIT_KINDS.map(value => ({
          value,
          label: t(`creditNotes.kindChoices.${value}`, { context: direction }),
        }))}
        value={kind}
        onChange={value => onChange({ kind: value, basis })}
        isStretched
      />
      {kind === 'allowance' ? (
        <Row>
          <SegmentedControl
            label={t('creditNotes.basis')}
            options={ALLOWANCE_BASES.map(value => ({
              value,
              label: t(`creditNotes.bases.${value}`, { unit }),
            }))}
            value={basis}
            onChange={value => onChange({ kind, basis: value })}
          />
        </Row>
      ) : (
        <Caption>
          {t(`creditNotes.kindHints.${kind}`, { context: direction })}
        </Caption>
      )}
    </>
  );
}

/**
 * Edits `initialEntry`, a credit on `line`, within what `otherEntries` leave. Closes with
 * `{ entry }`, where `entry` is null when it was removed or left at zero.
 */
export function CreditEntrySheet({
  order,
  line,
  initialEntry,
  otherEntries,
  onClose,
}) {
  const { t } = useTranslation();
  const [mode, setMode] = useState(initialEntry);
  // The keypad focuses the first text.
  const keypad = useKeypadFields({
    [listEntryFields(initialEntry)[0]]: '',
    ...(initialEntry.texts ?? EMPTY_TEXTS),
  });
  const entry = { ...initialEntry, ...mode, texts: keypad.texts };
  const fieldNames = listEntryFields(mode);
  const isZero = fieldNames.some(name => Number(keypad.texts[name]) === 0);
  const valueEntries = entries =>
    tryParse(() => valueDraft(order, { entries }).lines);
  const remainder = calculateDraftRemainder(
    order,
    line,
    valueEntries(otherEntries).value ?? [],
  );
  const remainingQty = trimDecimal(serializeQty(remainder.qtyMilli));
  const { value: credits, errorText } = isZero
    ? {}
    : valueEntries([...otherEntries, entry]);
  const unit = formatUnit(line.unit);

  function changeMode(nextMode) {
    const [fieldName] = listEntryFields(nextMode);
    setMode(nextMode);
    keypad.focusField(fieldName);
    if (fieldName === 'unitPrice' && !keypad.texts.qty) {
      keypad.setText('qty', remainingQty);
    }
  }

  return (
    <Sheet
      title={line.productName}
      caption={t('creditNotes.remainder', {
        qty: formatQty(remainingQty, line.unit),
        amount: formatAmount(remainder.amountCents),
      })}
      accessory={
        initialEntry.texts && (
          <IconButton
            label={t('common.delete')}
            icon={Trash}
            color="error"
            onPress={() => onClose({ entry: null })}
          />
        )
      }
      onDismiss={() => onClose()}
      footer={
        <Keypad
          onKey={key =>
            keypad.pressKey(
              key,
              keypad.activeName === 'qty'
                ? getQtyDecimalPlaces(line.unit)
                : MONEY_DECIMAL_PLACES,
            )
          }
          submitLabel={t('common.done')}
          onSubmit={() =>
            !errorText && onClose({ entry: isZero ? null : entry })
          }
        />
      }
    >
      <BarFontScale>
        <KindControls
          direction={order.direction}
          mode={mode}
          unit={unit}
          onChange={changeMode}
        />
        <Row>
          {fieldNames.map(name => (
            <KeypadField
              key={name}
              label={t(`creditNotes.fields.${name}`, { unit })}
              {...keypad.getFieldProps(name)}
            />
          ))}
          {mode.kind !== 'allowance' && (
            <Chip
              label={t('creditNotes.returnAll')}
              onPress={() => keypad.setText('qty', remainingQty)}
            />
          )}
        </Row>
        {errorText ? (
          <Notice tone="error" message={errorText} />
        ) : (
          <AmountPanel
            label={t('creditNotes.value')}
            cents={credits?.at(-1).amountCents ?? 0}
          />
        )}
      </BarFontScale>
    </Sheet>
  );
}
