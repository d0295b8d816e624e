import { useTranslation } from 'react-i18next';
import { Amount } from '../../../components/Amount';
import { IconAvatar } from '../../../components/Avatar';
import { CardBody, RowCard } from '../../../components/Card';
import { formatCrateCount } from '../../../components/crates/formatCrateCount';
import { ListRow, SectionHeading } from '../../../components/lists/ListRow';
import {
  CREDIT_KIND_AVATARS,
  formatCreditKind,
} from '../../../components/orders/creditKinds';
import { Caption } from '../../../components/Text';
import { useBusiness } from '../../../store/session';
import { formatInstant } from '../../../utils/formatDates';
import { joinCaption } from '../../../utils/formatNames';
import { formatQty } from '../../../utils/formatNumbers';

function CreditRow({
  order,
  credit: { kind, lineId, qty, count, amountCents },
}) {
  const line = order.lines.find(({ id }) => id === lineId);
  const deposit = order.deposits.find(({ id }) => id === lineId);
  return (
    <ListRow
      leading={<IconAvatar {...CREDIT_KIND_AVATARS[kind]} />}
      title={formatCreditKind(kind, order)}
      caption={joinCaption(
        line?.productName,
        line && qty && formatQty(qty, line.unit),
        deposit && formatCrateCount({ ...deposit, count }),
      )}
    >
      <Amount cents={-amountCents} />
    </ListRow>
  );
}

export function CreditNoteCards({ order }) {
  const { t } = useTranslation();
  const business = useBusiness();
  return (
    order.creditNotes?.length > 0 && (
      <>
        <SectionHeading title={t('creditNotes.listTitle')} />
        {order.creditNotes.map(({ id, lines, occurredAt, note }) => (
          <RowCard key={id}>
            {lines.map((credit, index) => (
              <CreditRow key={index} order={order} credit={credit} />
            ))}
            <CardBody>
              <Caption>
                {joinCaption(
                  formatInstant(occurredAt, business, 'monthDayTime'),
                  note,
                )}
              </Caption>
            </CardBody>
          </RowCard>
        ))}
      </>
    )
  );
}
