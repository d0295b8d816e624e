import { MANUAL_PAYMENT_METHODS } from '@dawnstall/domain/payments';
import { t } from 'i18next';
import { z } from 'zod';
import { createRefund, fetchOpenItems } from '../../api/repayments';
import { formatError } from '../../utils/formatError';
import { formatAmount, formatAmountInput } from '../../utils/formatNumbers';
import { AmountField, ChoiceField } from '../forms/fields';
import { FormSheet } from '../forms/FormLayouts';
import { createAmountSchema } from '../forms/schemas';
import { useForm, useRecordId } from '../forms/useForm';
import { showMessage } from '../overlays/Dialog';
import { openOverlay } from '../overlays/overlayStore';
import { showToast } from '../overlays/Toast';

function RefundSheet({
  counterpartyId,
  side,
  prepaymentCents,
  dueCents,
  onClose,
}) {
  const id = useRecordId();
  const form = useForm({
    initialValues: {
      amountCents: formatAmountInput(Math.max(0, prepaymentCents - dueCents)),
      method: 'cash',
    },
    schema: z.looseObject({
      amountCents: createAmountSchema()
        .refine(
          cents => cents > 0,
          formatError({ code: 'number_not_positive' }),
        )
        .refine(
          cents => cents <= prepaymentCents,
          formatError({
            code: 'prepayment_exceeded',
            details: { prepaymentCents },
          }),
        ),
    }),
    async onSubmit(values) {
      await createRefund(counterpartyId, { id, side, ...values });
      showToast(
        t('repayments.refunded', { amount: formatAmount(values.amountCents) }),
      );
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('repayments.refundTitle')}
      caption={t(`repayments.sides.${side}.refundCaption`, {
        amount: formatAmount(prepaymentCents),
      })}
      submitLabel={t('repayments.saveRefund')}
      onClose={onClose}
    >
      <AmountField
        name="amountCents"
        label={t('repayments.refundAmount')}
        hint={
          dueCents > 0 &&
          t('repayments.refundDueHint', { amount: formatAmount(dueCents) })
        }
      />
      <ChoiceField
        name="method"
        label={t('payments.method')}
        options={MANUAL_PAYMENT_METHODS.map(value => ({
          value,
          label: t(`payments.methods.${value}`),
        }))}
        isStretched
      />
    </FormSheet>
  );
}

/** Asks how much of the prepayment on `side` to refund, or explains why none of it can be. */
export async function promptForRefund(counterpartyId, side) {
  const { prepaymentCents, refundableCents, dueCents } = await fetchOpenItems(
    counterpartyId,
    side,
  );
  if (refundableCents === 0) {
    return showMessage({
      title: t('repayments.nothingToRefund'),
      message:
        prepaymentCents > 0
          ? t('repayments.sellerRefunds')
          : t('repayments.prepaymentSpent'),
    });
  }
  return openOverlay(RefundSheet, {
    counterpartyId,
    side,
    prepaymentCents: refundableCents,
    dueCents,
  });
}
