import { MAX_NOTE_LENGTH } from '@dawnstall/domain/limits';
import { isSharedOrder } from '@dawnstall/domain/orders';
import { useNavigation } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createCreditNote } from '../../api/creditNotes';
import { useOrderQuery } from '../../api/orders';
import { CounterpartyBar } from '../../components/counterparties/CounterpartyBar';
import { TextField } from '../../components/forms/fields';
import { createTextSchema, tryParse } from '../../components/forms/schemas';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useForm, useRecordId } from '../../components/forms/useForm';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { SyncBanner } from '../../components/layout/SyncBanner';
import { SectionHeading } from '../../components/lists/ListRow';
import { showToast } from '../../components/overlays/Toast';
import { QueryView } from '../../components/QueryView';
import { formatCounterpartyName } from '../../utils/formatNames';
import { formatAmount } from '../../utils/formatNumbers';
import { CrateCreditsCard } from './CrateCreditsCard';
import {
  createCreditInput,
  EMPTY_DRAFT,
  listOrderCrates,
  valueDraft,
} from './creditDraft';
import { CreditNoteFooter } from './CreditNoteFooter';
import { LineCreditsCard } from './LineCreditsCard';

const formSchema = z.looseObject({
  note: createTextSchema({ maxLength: MAX_NOTE_LENGTH, emptyValue: undefined }),
});

/** Follows `latestOrder` until it includes the note `id`, which must not be valued twice. */
function useOrderBeforeCredit(latestOrder, id) {
  const [order, setOrder] = useState(latestOrder);
  const includesNote = latestOrder.creditNotes.some(note => note.id === id);
  if (order !== latestOrder && !includesNote) {
    setOrder(latestOrder);
  }
  return order;
}

function CreditNoteForm({ latestOrder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const id = useRecordId();
  const order = useOrderBeforeCredit(latestOrder, id);
  const form = useForm({
    initialValues: { ...EMPTY_DRAFT, note: '' },
    schema: formSchema,
    onSubmit: saveCreditNote,
  });
  const valuation = tryParse(() => valueDraft(order, form.values));
  useDiscardGuard(form.dirty && !form.submission.isRunning);

  async function saveCreditNote({ note, ...draft }) {
    const { totalCents } = await createCreditNote(order.id, {
      id,
      note,
      ...createCreditInput(order, draft),
    });
    showToast(t('creditNotes.saved', { amount: formatAmount(totalCents) }));
    navigation.goBack();
  }

  return (
    <FormikProvider value={form}>
      <CounterpartyBar
        name={formatCounterpartyName(order.counterparty)}
        note={order.number}
      />
      <SyncBanner />
      <ScreenContent>
        <SectionHeading title={t('creditNotes.goodsHeading')} />
        {order.lines.map(line => (
          <LineCreditsCard
            key={line.id}
            order={order}
            line={line}
            credits={valuation.value?.lines}
          />
        ))}
        {listOrderCrates(order).map(crates => (
          <CrateCreditsCard
            key={crates.crateTypeId}
            order={order}
            {...crates}
          />
        ))}
        <TextField
          name="note"
          maxLength={MAX_NOTE_LENGTH}
          label={t('creditNotes.note')}
          placeholder={t('common.optional')}
          hint={isSharedOrder(order) && t('creditNotes.sharedHint')}
        />
      </ScreenContent>
      <CreditNoteFooter
        order={order}
        valuation={valuation}
        submission={form.submission}
      />
    </FormikProvider>
  );
}

export function CreditNoteFormScreen({ route }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('creditNotes.title')} />
      <QueryView query={useOrderQuery(route.params.orderId)}>
        {order => <CreditNoteForm latestOrder={order} />}
      </QueryView>
    </Screen>
  );
}
