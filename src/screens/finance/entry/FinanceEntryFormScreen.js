import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordId } from '../../../components/forms/useForm';
import { showToast } from '../../../components/overlays/Toast';
import { findQueueItem } from '../../../store/offlineQueue';
import { useToday } from '../../../store/session';
import { submitRecord } from '../../../sync/submitRecord';
import { formatAmount } from '../../../utils/formatNumbers';
import { BookkeepingForm } from './BookkeepingForm';
import { TransferForm } from './TransferForm';

/** Takes the params `kind` and `fromAccountId` for a new entry, or the `recordId` of a rejected one. */
export function FinanceEntryFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { recordId, kind = 'expense', fromAccountId } = route.params ?? {};
  const id = useRecordId(recordId);
  const today = useToday();
  const [draft] = useState(() => {
    const { body, images } = findQueueItem(id) ?? {};
    const date = body?.date < today ? body.date : today;
    return {
      kind,
      fromAccountId,
      occurredAt: new Date().toISOString(),
      ...body,
      date,
      images,
    };
  });

  async function saveEntry({ images, ...fields }, labels) {
    const { isSynced } = await submitRecord({
      type: 'financeEntry',
      body: { id, occurredAt: draft.occurredAt, ...fields },
      labels,
      images,
    });
    showToast(
      isSynced
        ? t(`finance.saved.${fields.kind}`, {
            amount: formatAmount(fields.amountCents),
          })
        : t('sync.savedOnPhone'),
    );
    navigation.goBack();
  }

  const Form = draft.kind === 'transfer' ? TransferForm : BookkeepingForm;
  return <Form draft={draft} saveEntry={saveEntry} />;
}
