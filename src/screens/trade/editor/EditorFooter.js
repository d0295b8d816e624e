import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Amount } from '../../../components/Amount';
import { Button } from '../../../components/Button';
import { ChoiceChips } from '../../../components/Chips';
import { Footer } from '../../../components/layout/Screen';
import { useKeyboardVisible } from '../../../components/layout/useKeyboardVisible';
import { ErrorNotice } from '../../../components/Notice';
import { PaymentSheet } from '../../../components/orders/PaymentSheet';
import { openOverlay } from '../../../components/overlays/overlayStore';
import { Column, Row } from '../../../components/Stack';
import { Caption } from '../../../components/Text';
import { joinCaption } from '../../../utils/formatNames';
import { formatAmount } from '../../../utils/formatNumbers';
import { calculateDraftFigures, getPaymentMode } from './orderDraft';

// A narrower window has room for three method chips; the others stay in the part-payment sheet.
const MIN_WIDTH_FOR_ALL_METHODS = 375;

/** The payment choice, total and submit button. Empty `methods` hide the payment choice. */
export function EditorFooter({
  editor: { direction, draft, updateDraft },
  methods,
  submitLabel,
  submission,
}) {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardVisible();
  const { totalCents, paidCents } = calculateDraftFigures(draft);
  const paidNowLabel = t('sale.paidNow', { context: direction });
  const paymentMode = getPaymentMode(draft);
  const chipMethods =
    useWindowDimensions().width < MIN_WIDTH_FOR_ALL_METHODS
      ? methods.slice(0, 3)
      : methods;
  const options = [
    { value: 'credit', label: t('sale.credit') },
    ...chipMethods.map(value => ({
      value,
      label: t(`payments.methods.${value}`),
    })),
    { value: 'part', label: t('sale.part') },
  ];

  async function selectPaymentMode(nextMode) {
    if (nextMode !== 'part') {
      updateDraft({ paymentMode: nextMode });
      return;
    }
    const partTender = await openOverlay(PaymentSheet, {
      title: paidNowLabel,
      order: { totalCents, paidCents: 0 },
      methods,
      initialTender: draft.partTender ?? { method: 'cash', amountCents: 0 },
    });
    if (partTender) {
      updateDraft({ paymentMode: nextMode, partTender });
    }
  }

  return (
    <Footer>
      <ErrorNotice error={submission.error} />
      {methods.length > 0 && !isKeyboardVisible && (
        <ChoiceChips
          label={paidNowLabel}
          options={options}
          value={paymentMode}
          onChange={selectPaymentMode}
          isStretched
        />
      )}
      <Row canWrap>
        <Column style={styles.total}>
          <Caption>
            {joinCaption(
              t('orders.total'),
              paymentMode === 'part' &&
                t('sale.amountPaidNow', { amount: formatAmount(paidCents) }),
            )}
          </Caption>
          <Amount
            role="status"
            cents={totalCents}
            variant="total"
            color="primary"
            hasSmallCents
          />
        </Column>
        <Button
          label={submitLabel}
          isDisabled={draft.lines.length === 0}
          isBusy={submission.isRunning}
          onPress={submission.run}
          style={styles.save}
        />
      </Row>
    </Footer>
  );
}

const styles = StyleSheet.create({
  total: { minWidth: '48%' },
  save: { flexGrow: 1 },
});
