import { t } from 'i18next';
import { z } from 'zod';
import { createCounterparty } from '../../api/counterparties';
import { fetchOpenItems, setOpeningBalance } from '../../api/repayments';
import { useToday } from '../../store/session';
import { formatAmount, formatAmountInput } from '../../utils/formatNumbers';
import { DateField } from '../forms/DateField';
import { AmountField } from '../forms/fields';
import { FormSheet } from '../forms/FormLayouts';
import { createAmountSchema } from '../forms/schemas';
import { useForm, useRecordId } from '../forms/useForm';
import { openOverlay } from '../overlays/overlayStore';
import { showToast } from '../overlays/Toast';
import {
  CounterpartyFields,
  useCounterpartySchema,
} from './CounterpartyFields';

function OpeningBalanceSheet({ counterparty, side, openingBalance, onClose }) {
  const today = useToday();
  const id = useRecordId(counterparty?.id);
  const counterpartySchema = useCounterpartySchema(id);
  const settledCents = openingBalance
    ? openingBalance.amountCents - openingBalance.dueCents
    : 0;
  const form = useForm({
    initialValues: {
      name: counterparty?.name ?? '',
      phone: '',
      amountCents: formatAmountInput(openingBalance?.amountCents),
      businessDate: openingBalance?.businessDate ?? today,
    },
    schema: z.looseObject({
      ...(!counterparty && counterpartySchema.shape),
      amountCents: createAmountSchema(),
    }),
    async onSubmit({ name, phone, ...values }) {
      if (!counterparty) {
        await createCounterparty({ id, name, phone });
      }
      await setOpeningBalance(id, { side, ...values });
      showToast(t('common.savedRecord', { name }));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('repayments.openingBalance')}
      caption={counterparty?.name}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      {!counterparty && <CounterpartyFields shouldFocus />}
      <AmountField
        name="amountCents"
        label={t(`repayments.sides.${side}.openingAmount`)}
        hint={
          settledCents > 0
            ? t('repayments.openingSettledHint', {
                amount: formatAmount(settledCents),
              })
            : t(`repayments.sides.${side}.openingHint`)
        }
        autoFocus={Boolean(counterparty)}
      />
      <DateField
        name="businessDate"
        label={t('repayments.openingDate')}
        maxDate={today}
      />
    </FormSheet>
  );
}

/** Asks for the opening balance of `counterparty`, or adds a counterparty with one. */
export async function promptForOpeningBalance(side, counterparty) {
  const openItems =
    counterparty && (await fetchOpenItems(counterparty.id, side));
  return openOverlay(OpeningBalanceSheet, {
    counterparty,
    side,
    openingBalance: openItems?.openingBalance,
  });
}
