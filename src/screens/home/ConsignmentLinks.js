import { useTranslation } from 'react-i18next';
import {
  ReceivedConsignmentsLink,
  SentConsignmentsLink,
} from '../../components/consignments/ConsignmentsLink';
import { useBusiness } from '../../store/session';
import { formatAmount } from '../../utils/formatNumbers';

/** A business that does not consign sees neither link. */
export function ConsignmentLinks({ summary: { days } }) {
  const { t } = useTranslation();
  const { role } = useBusiness();
  const { saleCents, consignedSaleCents } = days.at(-1);
  const caption = consignedSaleCents
    ? t('consignments.salesSplit', {
        consignedAmount: formatAmount(consignedSaleCents),
        ownAmount: formatAmount(saleCents - consignedSaleCents),
      })
    : undefined;
  return (
    <>
      <ReceivedConsignmentsLink
        isPinned={days.some(day => day.consignedSaleCents)}
        caption={caption}
      />
      {role === 'supplier' && <SentConsignmentsLink />}
    </>
  );
}
