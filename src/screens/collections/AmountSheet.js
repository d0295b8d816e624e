import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AmountField } from '../../components/forms/fields';
import { FormSheet } from '../../components/forms/FormLayouts';
import { createAmountSchema } from '../../components/forms/schemas';
import { useForm } from '../../components/forms/useForm';
import { formatAmount, formatAmountInput } from '../../utils/formatNumbers';

/** Resolves to an amount from 1 to `payableCents`. */
export function AmountSheet({ amountCents, payableCents, onClose }) {
  const { t } = useTranslation();
  const rangeText = t('collections.amountRange', {
    amount: formatAmount(payableCents),
  });
  const form = useForm({
    initialValues: { amount: formatAmountInput(amountCents) },
    schema: z.object({
      amount: createAmountSchema().refine(
        cents => cents > 0 && cents <= payableCents,
        rangeText,
      ),
    }),
    onSubmit: ({ amount }) => onClose(amount),
  });
  return (
    <FormSheet
      form={form}
      title={t('collections.changeAmount')}
      submitLabel={t('common.done')}
      onClose={onClose}
    >
      <AmountField
        name="amount"
        label={t('collections.amount')}
        hint={rangeText}
        autoFocus
        selectTextOnFocus
      />
    </FormSheet>
  );
}
