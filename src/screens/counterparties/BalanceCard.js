import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { useAgeing } from '../../api/ageing';
import { Badge } from '../../components/Badge';
import { Card, Divider } from '../../components/Card';
import {
  CounterpartyAvatar,
  getBalanceLabelKey,
} from '../../components/counterparties/CounterpartyRow';
import { FigureStrip } from '../../components/FigureStrip';
import { KeyFigure } from '../../components/KeyFigure';
import { ProgressPanel } from '../../components/ProgressPanel';
import { Column, Row } from '../../components/Stack';
import { SyncBadge } from '../../components/SyncBadge';
import { Caption, Text } from '../../components/Text';
import { sizes } from '../../theme';
import {
  formatCounterpartyName,
  formatPhone,
  joinCaption,
} from '../../utils/formatNames';
import { formatAmount } from '../../utils/formatNumbers';
import { ActionRow } from './ActionRow';
import { AgeingBar } from './AgeingBar';

function CreditLimitPanel({
  counterparty: { creditLimitCents, receivableCents },
}) {
  const { t } = useTranslation();
  const availableCents = creditLimitCents - receivableCents;
  const amount = formatAmount(Math.abs(availableCents));
  return (
    <ProgressPanel
      label={t('counterparties.creditLimitAmount', {
        amount: formatAmount(creditLimitCents),
      })}
      valueLabel={
        availableCents < 0
          ? t('counterparties.overLimit', { amount })
          : t('counterparties.belowLimit', { amount })
      }
      fraction={receivableCents / Math.max(creditLimitCents, 1)}
      tone={availableCents < 0 ? 'error' : 'info'}
    />
  );
}

export function BalanceCard({ counterparty }) {
  const { t } = useTranslation();
  const { phone, archived, queueItem, balanceCents, paymentTermDays } =
    counterparty;
  const ageing = useAgeing(counterparty);
  const hasBothSides =
    counterparty.receivableCents !== 0 && counterparty.payableCents !== 0;
  const caption = joinCaption(
    phone && formatPhone(phone),
    Number.isInteger(paymentTermDays) &&
      t('counterparties.termDays', { count: paymentTermDays }),
  );

  // A negative side is a prepayment.
  function createFigure(side, cents) {
    const label =
      cents < 0
        ? t(`counterparties.sides.${side}.prepayment`)
        : t(`counterparties.${side}`);
    return { label, cents: Math.abs(cents) };
  }

  return (
    <Card>
      <Row gap="md">
        <CounterpartyAvatar
          counterparty={counterparty}
          size={sizes.avatarLarge}
        />
        <Column gap="xxs" isFlexible>
          <Text variant="title">{formatCounterpartyName(counterparty)}</Text>
          {Boolean(caption) && <Caption selectable>{caption}</Caption>}
        </Column>
      </Row>
      <Divider />
      <KeyFigure
        label={
          balanceCents === 0
            ? t('counterparties.settled')
            : t(getBalanceLabelKey(balanceCents, counterparty))
        }
        badge={
          <SyncBadge queueItem={queueItem}>
            {archived ? (
              <Badge label={t('common.archived')} />
            ) : (
              ageing?.overdueCents > 0 && (
                <Badge
                  tone="error"
                  icon={Clock}
                  label={t('counterparties.overdueAmount', {
                    amount: formatAmount(ageing.overdueCents),
                  })}
                />
              )
            )}
          </SyncBadge>
        }
        cents={Math.abs(balanceCents)}
        color={balanceCents > 0 ? 'warning' : 'primary'}
      />
      {hasBothSides && (
        <FigureStrip
          figures={[
            createFigure('receivable', counterparty.receivableCents),
            createFigure('payable', counterparty.payableCents),
          ]}
        />
      )}
      {ageing && (
        <AgeingBar
          bucketCents={ageing.bucketCents}
          totalCents={
            balanceCents < 0
              ? counterparty.payableCents
              : counterparty.receivableCents
          }
        />
      )}
      {Number.isInteger(counterparty.creditLimitCents) && (
        <CreditLimitPanel counterparty={counterparty} />
      )}
      {!counterparty.isWalkIn && (
        <>
          <Divider />
          <ActionRow counterparty={counterparty} />
        </>
      )}
    </Card>
  );
}
