import {
  MONEY_DECIMAL_PLACES,
  parseTypedAmount,
} from '@dawnstall/domain/money';
import {
  assertOrderAcceptsPayment,
  calculatePayableCents,
} from '@dawnstall/domain/orders';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount, formatAmountInput } from '../../utils/formatNumbers';
import { AmountPanel } from '../AmountPanel';
import { ChoiceChips } from '../Chips';
import { BarFontScale } from '../fontScale';
import { requirePositive } from '../forms/schemas';
import { Keypad } from '../keypad/Keypad';
import { KeypadField } from '../keypad/KeypadField';
import { useKeypadFields } from '../keypad/useKeypadFields';
import { ErrorNotice } from '../Notice';
import { Sheet } from '../overlays/Sheet';
import { Row } from '../Stack';
import { useAsyncAction } from '../useAsyncAction';

/**
 * Asks for a tender (`{ amountCents, method }`) of at most what is due on `order`. Closes with the
 * result of `saveTender`, which by default is the tender itself.
 */
export function PaymentSheet({
  title,
  order,
  methods,
  initialTender,
  saveTender = tender => tender,
  onClose,
}) {
  const { t } = useTranslation();
  const dueCents = calculatePayableCents(order);
  const [method, setMethod] = useState(initialTender.method);
  const keypad = useKeypadFields({
    amount: formatAmountInput(initialTender.amountCents),
  });
  const amountCents = parseTypedAmount(keypad.texts.amount || '0');
  const submission = useAsyncAction(async () => {
    assertOrderAcceptsPayment(order, requirePositive(amountCents));
    onClose(await saveTender({ amountCents, method }));
  });

  return (
    <Sheet
      title={title}
      caption={t('orders.amountDue', { amount: formatAmount(dueCents) })}
      onDismiss={() => !submission.isRunning && onClose()}
      footer={
        <Keypad
          onKey={key => keypad.pressKey(key, MONEY_DECIMAL_PLACES)}
          submitLabel={t('common.done')}
          isBusy={submission.isRunning}
          onSubmit={submission.run}
        />
      }
    >
      <BarFontScale>
        <ErrorNotice error={submission.error} />
        <ChoiceChips
          label={t('payments.method')}
          options={methods.map(value => ({
            value,
            label: t(`payments.methods.${value}`),
          }))}
          value={method}
          onChange={setMethod}
          isStretched
        />
        <Row>
          <KeypadField
            label={t('payments.amount')}
            {...keypad.getFieldProps('amount')}
          />
        </Row>
        <AmountPanel
          label={
            amountCents > dueCents
              ? t('payments.excess')
              : t('payments.remainingDue')
          }
          cents={Math.abs(dueCents - amountCents)}
        />
      </BarFontScale>
    </Sheet>
  );
}
