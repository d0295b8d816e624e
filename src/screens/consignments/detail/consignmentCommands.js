import { t } from 'i18next';
import {
  sendConsignmentCommand,
  useConsignmentQuery,
} from '../../../api/consignments';
import { formatRemainingQty } from '../../../components/consignments/consignedProducts';
import { DetailRow } from '../../../components/lists/ListRow';
import { confirmAction } from '../../../components/overlays/Dialog';
import { showToast } from '../../../components/overlays/Toast';

const DESTRUCTIVE_COMMANDS = ['void', 'block'];

/** Follows the query, because a sale or a refetch can change the lots while the dialog is open. */
function RemainingQtyRows({ consignmentId }) {
  return useConsignmentQuery(consignmentId).data?.lots.map(lot => (
    <DetailRow
      key={lot.id}
      label={lot.productName}
      value={formatRemainingQty(lot)}
    />
  ));
}

/** Sends `command` once the user has confirmed its consequence. Resolves to whether it was sent. */
export async function confirmAndSendCommand(
  { id, counterpartyName: name },
  command,
) {
  const translate = key =>
    t(`consignments.commands.${command}.${key}`, { name });
  const isConfirmed = await confirmAction({
    title: translate('title'),
    message: translate('message'),
    confirmLabel: translate('label'),
    isDestructive: DESTRUCTIVE_COMMANDS.includes(command),
    content: command === 'close' && <RemainingQtyRows consignmentId={id} />,
  });
  if (isConfirmed) {
    await sendConsignmentCommand(id, command);
    showToast(translate('result'));
  }
  return isConfirmed;
}
