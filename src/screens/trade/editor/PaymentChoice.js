import Calculator from 'lucide-react-native/icons/calculator';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextButton } from '../../../components/Button';
import { ChoiceChips } from '../../../components/Chips';
import { useScaledWidth } from '../../../components/fontScale';
import { memoizeControl } from '../../../components/memoizeControl';
import { openOverlay } from '../../../components/overlays/overlayStore';
import { Row } from '../../../components/Stack';
import { spacing } from '../../../theme';
import { formatAmount } from '../../../utils/formatNumbers';
import {
  calculateDraftFigures,
  getPaymentMode,
  getTenders,
} from './orderDraft';
import { listRoundingOptions, RoundingChips } from './RoundingChips';
import { TenderSheet } from './TenderSheet';

// A narrower window has room for three method chips; the others stay in the tender sheet.
const MIN_WIDTH_FOR_ALL_METHODS = 375;

const PaymentModeChips = memoizeControl(function PaymentModeChipsContent({
  methods,
  isWalkIn,
  ...props
}) {
  const { t } = useTranslation();
  const chipMethods =
    useScaledWidth() < MIN_WIDTH_FOR_ALL_METHODS
      ? methods.slice(0, 3)
      : methods;
  const options = [
    {
      value: 'credit',
      label: isWalkIn ? t('sale.toCollect') : t('sale.credit'),
    },
    ...chipMethods.map(value => ({
      value,
      label: t(`payments.methods.${value}`),
    })),
    { value: 'part', label: t('sale.part') },
  ];
  return <ChoiceChips options={options} isStretched {...props} />;
});

/** The round-off and the ways to pay the draft, whose `figures` come from `calculateDraftFigures`. */
export function PaymentChoice({
  editor: { direction, draft, updateDraft },
  figures,
  methods,
}) {
  const { t } = useTranslation();
  const title = t('sale.paidNow', { context: direction });
  const paymentMode = getPaymentMode(draft);
  // Deferred, so that a new total is drawn before its round-off options.
  const roundingOptions = listRoundingOptions(useDeferredValue(draft));
  const hasPrepayment = draft.prepaymentBalanceCents > 0;
  const offersChange =
    direction === 'sale' &&
    figures.paidCents > 0 &&
    (paymentMode === 'cash' || figures.changeCents > 0);
  // Paying for an order that the prepayment covers means that the prepayment is to be kept.
  const skipsPrepayment =
    draft.skipsPrepayment ||
    (figures.prepaymentCents > 0 && figures.payableCents === 0);

  async function editTenders() {
    const { payableCents } = calculateDraftFigures({
      ...draft,
      skipsPrepayment,
    });
    const tenders = await openOverlay(TenderSheet, {
      title,
      payableCents,
      methods,
      initialTenders: getTenders(draft),
    });
    if (tenders?.length > 0) {
      const isPaidInCash = tenders.every(
        ({ method, amountCents }) =>
          method === 'cash' && amountCents >= payableCents,
      );
      updateDraft({
        paymentMode: isPaidInCash ? 'cash' : 'part',
        tenders,
        skipsPrepayment,
      });
    } else if (tenders) {
      updateDraft({
        paymentMode: paymentMode === 'part' ? 'credit' : draft.paymentMode,
        tenders,
      });
    }
  }

  function selectPaymentMode(nextMode) {
    if (nextMode === 'part') {
      editTenders();
    } else {
      updateDraft({
        paymentMode: nextMode,
        tenders: [],
        ...(nextMode !== 'credit' && { skipsPrepayment }),
      });
    }
  }

  return (
    <>
      {(roundingOptions.length > 0 || hasPrepayment || offersChange) && (
        <Row isSpread canWrap style={styles.shortcuts}>
          {roundingOptions.length > 0 && (
            <RoundingChips
              options={roundingOptions}
              updateDraft={updateDraft}
            />
          )}
          {hasPrepayment && (
            <TextButton
              role="checkbox"
              aria-checked={!draft.skipsPrepayment}
              label={t('sale.usePrepayment', {
                context: direction,
                amount: formatAmount(draft.prepaymentBalanceCents),
              })}
              icon={draft.skipsPrepayment ? Square : SquareCheck}
              color="success"
              onPress={() =>
                updateDraft({ skipsPrepayment: !draft.skipsPrepayment })
              }
            />
          )}
          {offersChange && (
            <TextButton
              label={
                figures.changeCents > 0
                  ? t('sale.changeAmount', {
                      amount: formatAmount(figures.changeCents),
                    })
                  : t('sale.calculateChange')
              }
              icon={Calculator}
              onPress={editTenders}
            />
          )}
        </Row>
      )}
      <PaymentModeChips
        label={title}
        methods={methods}
        isWalkIn={draft.counterparty?.isWalkIn}
        value={paymentMode}
        onChange={selectPaymentMode}
      />
    </>
  );
}

const styles = StyleSheet.create({
  shortcuts: { marginVertical: -spacing.xs, rowGap: 0 },
});
