import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Card, Divider } from '../../components/Card';
import { CounterpartyAvatar } from '../../components/counterparties/CounterpartyRow';
import { FigureStrip } from '../../components/FigureStrip';
import { KeyFigure } from '../../components/KeyFigure';
import { Column, Row } from '../../components/Stack';
import { SyncBadge } from '../../components/SyncBadge';
import { Caption, Text } from '../../components/Text';
import { sizes } from '../../theme';
import { formatCounterpartyName, formatPhone } from '../../utils/formatNames';

const LABEL_KEYS_BY_SIGN = {
  [-1]: 'counterparties.youOwe',
  0: 'counterparties.settled',
  1: 'counterparties.owesYou',
};

export function BalanceCard({ counterparty }) {
  const { t } = useTranslation();
  const { phone, archived, queueItem, balanceCents } = counterparty;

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
          {Boolean(phone) && <Caption selectable>{formatPhone(phone)}</Caption>}
        </Column>
      </Row>
      <Divider />
      <KeyFigure
        label={t(LABEL_KEYS_BY_SIGN[Math.sign(balanceCents)])}
        badge={
          <SyncBadge queueItem={queueItem}>
            {archived && <Badge label={t('common.archived')} />}
          </SyncBadge>
        }
        cents={Math.abs(balanceCents)}
        color={balanceCents > 0 ? 'warning' : 'primary'}
      />
      <FigureStrip
        figures={[
          createFigure('receivable', counterparty.receivableCents),
          createFigure('payable', counterparty.payableCents),
        ]}
      />
    </Card>
  );
}
