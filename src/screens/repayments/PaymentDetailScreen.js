import { MAX_NOTE_LENGTH } from '@dawnstall/domain/limits';
import { useTranslation } from 'react-i18next';
import { reversePayment, usePaymentQuery } from '../../api/repayments';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card, CardBody, Divider } from '../../components/Card';
import { CounterpartyBar } from '../../components/counterparties/CounterpartyBar';
import { TextPromptSheet } from '../../components/forms/TextPromptSheet';
import { KeyFigure } from '../../components/KeyFigure';
import { Footer, Screen, ScreenContent } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { SyncBanner } from '../../components/layout/SyncBanner';
import { DetailRow } from '../../components/lists/ListRow';
import {
  AccountActions,
  ReportActions,
} from '../../components/orders/RowActions';
import { showMessage } from '../../components/overlays/Dialog';
import { openOverlay } from '../../components/overlays/overlayStore';
import { showToast } from '../../components/overlays/Toast';
import { QueryView } from '../../components/QueryView';
import { useBusiness, useCapability } from '../../store/session';
import { formatInstant } from '../../utils/formatDates';
import { formatError } from '../../utils/formatError';
import {
  formatAccountName,
  formatCounterpartyName,
} from '../../utils/formatNames';
import { formatAmount } from '../../utils/formatNumbers';
import { PaymentAllocations, RefundSource } from './PaymentAllocations';

const STATUS_TONES = {
  pending: 'warning',
  succeeded: 'success',
  failed: 'error',
  reversed: 'neutral',
};

function getPaymentKind(payment) {
  return payment?.refundedPaymentId ? 'refund' : 'payment';
}

function isVoidPayment({ status }) {
  return status === 'failed' || status === 'reversed';
}

function PaymentCard({ payment }) {
  const { t } = useTranslation();
  const business = useBusiness();
  const { side, status, source, accountName, member, statusChangedAt } =
    payment;
  const details = [
    [t('payments.method'), t(`payments.methods.${payment.method}`)],
    [t('repayments.account'), formatAccountName(accountName)],
    [t('common.date'), formatInstant(payment.occurredAt, business)],
    [
      t('repayments.recordedBy'),
      member
        ? (member.name ?? t(`business.permissions.${member.permission}`))
        : payment.counterparty.name,
    ],
    [
      t('payments.statuses.reversed'),
      status === 'reversed' && formatInstant(statusChangedAt, business),
    ],
    [t('linkedTrades.reason'), payment.statusReason],
  ];
  return (
    <Card isPadded={false}>
      <CardBody>
        <KeyFigure
          label={t(
            `counterparties.sides.${side}.entries.${getPaymentKind(payment)}`,
          )}
          badge={
            <Badge
              tone={STATUS_TONES[status]}
              label={t(`payments.statuses.${status}`)}
            />
          }
          cents={Math.abs(payment.amountCents)}
          color={isVoidPayment(payment) ? 'textSecondary' : 'primary'}
        />
        <Divider />
        {details.map(
          ([label, value]) =>
            Boolean(value) && (
              <DetailRow key={label} label={label} value={value} />
            ),
        )}
      </CardBody>
      {status === 'pending' && source === 'report' && (
        <ReportActions payment={payment} />
      )}
      {status === 'succeeded' && !accountName && (
        <AccountActions payment={payment} />
      )}
    </Card>
  );
}

function ReversalFooter({ payment }) {
  const { t } = useTranslation();
  const { id, status, source, side, isMirrored, refundedCents } = payment;
  const keyPrefix = `repayments.kinds.${getPaymentKind(payment)}`;
  const label = t(`${keyPrefix}.reverse`);
  const canReverse =
    useCapability('manageRecords') &&
    status === 'succeeded' &&
    source !== 'provider' &&
    (side === 'receivable' || !isMirrored);

  function explainRefund() {
    showMessage({
      title: t('repayments.refundedTitle'),
      message: formatError({
        code: 'payment_has_refund',
        details: { refundedCents },
      }),
    });
  }

  function promptForReason() {
    openOverlay(TextPromptSheet, {
      title: label,
      caption: t(`${keyPrefix}.reverseCaption`, {
        amount: formatAmount(Math.abs(payment.amountCents)),
      }),
      label: t('linkedTrades.reason'),
      maxLength: MAX_NOTE_LENGTH,
      submitLabel: t('repayments.reverse'),
      async saveText(reason) {
        await reversePayment(id, reason);
        showToast(t(`payments.entries.${getPaymentKind(payment)}_reversal`));
      },
    });
  }

  return (
    canReverse && (
      <Footer>
        <Button
          label={label}
          variant="secondary"
          onPress={refundedCents > 0 ? explainRefund : promptForReason}
        />
      </Footer>
    )
  );
}

export function PaymentDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = usePaymentQuery(route.params.paymentId);
  const kind = getPaymentKind(query.data);
  const Breakdown = kind === 'refund' ? RefundSource : PaymentAllocations;
  return (
    <Screen>
      <StackHeader title={t(`repayments.kinds.${kind}.title`)} />
      <QueryView query={query}>
        {payment => (
          <>
            <CounterpartyBar
              name={formatCounterpartyName(payment.counterparty)}
            />
            <SyncBanner />
            <ScreenContent canRefresh>
              <PaymentCard payment={payment} />
              {!isVoidPayment(payment) && <Breakdown payment={payment} />}
            </ScreenContent>
            <ReversalFooter payment={payment} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
