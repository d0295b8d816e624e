import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount';
import { Button } from '../../components/Button';
import { Footer } from '../../components/layout/Screen';
import { useKeyboardVisible } from '../../components/layout/useKeyboardVisible';
import { DetailRow } from '../../components/lists/ListRow';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Column } from '../../components/Stack';
import { formatAmount } from '../../utils/formatNumbers';

function CreditEffect({ order, creditNote: { totalCents, excessCents } }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs" role="status" accessible>
      <DetailRow label={t('creditNotes.total')}>
        <Amount cents={totalCents} variant="heading" color="primary" />
      </DetailRow>
      <DetailRow
        label={t('creditNotes.remainingDue')}
        value={formatAmount(order.dueCents - totalCents + excessCents)}
      />
      {excessCents > 0 && (
        <DetailRow
          label={t('creditNotes.excess', { context: order.direction })}
        >
          <Amount cents={excessCents} color="success" />
        </DetailRow>
      )}
    </Column>
  );
}

/** `valuation` is the `tryParse` result of valuing the draft. */
export function CreditNoteFooter({
  order,
  valuation: { value: creditNote, errorText },
  submission,
}) {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardVisible();
  return (
    <Footer>
      {errorText ? (
        <Notice tone="error" message={errorText} />
      ) : (
        <>
          {!isKeyboardVisible && (
            <CreditEffect order={order} creditNote={creditNote} />
          )}
          <ErrorNotice error={submission.error} />
        </>
      )}
      <Button
        label={t('creditNotes.save')}
        isBusy={submission.isRunning}
        isDisabled={!creditNote?.lines.length}
        onPress={submission.run}
      />
    </Footer>
  );
}
