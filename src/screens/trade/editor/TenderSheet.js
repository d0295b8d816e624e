import {
  MONEY_DECIMAL_PLACES,
  parseTypedAmount,
} from '@dawnstall/domain/money';
import { useTranslation } from 'react-i18next';
import { AmountPanel } from '../../../components/AmountPanel';
import { Keypad } from '../../../components/keypad/Keypad';
import { KeypadField } from '../../../components/keypad/KeypadField';
import { useKeypadFields } from '../../../components/keypad/useKeypadFields';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/overlays/Sheet';
import { Row } from '../../../components/Stack';
import {
  formatAmount,
  formatAmountInput,
  trimDecimal,
} from '../../../utils/formatNumbers';
import { applyTenders } from './orderDraft';

const formatTenderText = cents => trimDecimal(formatAmountInput(cents));

/** Asks how much is handed over by each of `methods`. Closes with the non-zero tenders. */
export function TenderSheet({
  title,
  payableCents,
  methods,
  initialTenders,
  onClose,
}) {
  const { t } = useTranslation();
  const keypad = useKeypadFields(
    Object.fromEntries([
      ...methods.map(method => [method, '']),
      ...initialTenders.map(({ method, amountCents }) => [
        method,
        formatTenderText(amountCents),
      ]),
    ]),
  );
  const tenders = methods
    .map(method => ({
      method,
      amountCents: parseTypedAmount(keypad.texts[method] || '0'),
    }))
    .filter(tender => tender.amountCents > 0);
  const { paidCents, changeCents } = applyTenders(tenders, payableCents);
  const isOverpaid = paidCents > payableCents;

  function fillRemainder() {
    const otherTenders = tenders.filter(
      ({ method }) => method !== keypad.activeName,
    );
    const remainingCents =
      payableCents - applyTenders(otherTenders, payableCents).paidCents;
    keypad.setText(
      keypad.activeName,
      formatTenderText(Math.max(remainingCents, 0)),
    );
  }

  return (
    <Sheet
      title={title}
      caption={t('orders.amountDue', { amount: formatAmount(payableCents) })}
      onDismiss={onClose}
      footer={
        <Keypad
          command={{ label: t('sale.remainder'), onPress: fillRemainder }}
          onKey={key => keypad.pressKey(key, MONEY_DECIMAL_PLACES)}
          submitLabel={t('common.done')}
          onSubmit={() => !isOverpaid && onClose(tenders)}
        />
      }
    >
      <Row gap="xs">
        {methods.map(method => (
          <KeypadField
            key={method}
            label={t(`payments.methods.${method}`)}
            isCompact
            {...keypad.getFieldProps(method)}
          />
        ))}
      </Row>
      {isOverpaid ? (
        <Notice
          tone="error"
          message={t('sale.overpaid', {
            amount: formatAmount(paidCents - payableCents),
          })}
        />
      ) : (
        <AmountPanel
          label={
            changeCents > 0 ? t('sale.changeDue') : t('payments.remainingDue')
          }
          cents={changeCents || payableCents - paidCents}
        />
      )}
    </Sheet>
  );
}
