import { countDaysBetween } from '@dawnstall/domain/dates';
import { parseQty } from '@dawnstall/domain/quantity';
import { isLotAgeing } from '@dawnstall/domain/stock';
import { useTranslation } from 'react-i18next';
import { QuantityWithValue } from '../../../components/products/QuantityWithValue';
import { SyncBadge } from '../../../components/SyncBadge';
import { Caption } from '../../../components/Text';
import { useBusiness, useToday } from '../../../store/session';
import { formatInstant } from '../../../utils/formatDates';
import {
  formatCounterpartyName,
  joinCaption,
} from '../../../utils/formatNames';
import { formatQty } from '../../../utils/formatNumbers';
import { formatLotName, formatUnitCost } from '../formatStock';
import { RecordLink } from '../RecordLink';
import { AgeingBadge } from '../StockBadges';

const TONES_BY_KIND = {
  receipt: 'success',
  count_gain: 'success',
  sale: 'info',
  loss: 'error',
};

export function LotRow({ lot, category }) {
  const { t } = useTranslation();
  const today = useToday();
  const isAgeing = isLotAgeing(category, lot.businessDate, today);
  const ageText = t('stock.age', {
    count: countDaysBetween(lot.businessDate, today),
  });
  return (
    <RecordLink
      recordType="lot"
      recordId={lot.id}
      tone={isAgeing ? 'warning' : 'neutral'}
      title={formatLotName(lot, useBusiness())}
      caption={joinCaption(lot.supplierName, lot.origin, !isAgeing && ageText)}
      badge={isAgeing && <AgeingBadge lotDate={lot.businessDate} />}
    >
      <QuantityWithValue qty={lot.remainingQty} unit={lot.unit} />
      {lot.costCents !== undefined && (
        <Caption>{formatUnitCost(lot.costCents, lot.qty, lot.unit)}</Caption>
      )}
    </RecordLink>
  );
}

export function MovementRow({ movement, unit }) {
  const { t } = useTranslation();
  const { kind, qty, counterparty, lossReason, queueItem } = movement;
  const isCurrentYear =
    movement.businessDate.slice(0, 4) === useToday().slice(0, 4);
  return (
    <RecordLink
      recordType={movement.recordType}
      recordId={movement.recordId}
      tone={TONES_BY_KIND[kind]}
      title={joinCaption(
        t([`stock.movementKinds.${kind}`, 'stock.movementKinds.adjustment']),
        counterparty && formatCounterpartyName(counterparty),
        lossReason && t(`losses.reasons.${lossReason}`),
      )}
      caption={formatInstant(
        movement.occurredAt,
        useBusiness(),
        isCurrentYear ? 'monthDayTime' : 'dateTime',
      )}
      badge={queueItem && <SyncBadge queueItem={queueItem} />}
    >
      <QuantityWithValue
        qty={qty}
        unit={unit}
        color={parseQty(qty) > 0 ? 'success' : 'text'}
        hasPlusSign
      />
      <Caption>
        {t('stock.remaining', { qty: formatQty(movement.balanceQty, unit) })}
      </Caption>
    </RecordLink>
  );
}
