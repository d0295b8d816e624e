import { t } from 'i18next';
import { sendConsignmentCommand } from '../../../api/consignments';
import { formatRemainingQty } from '../../../components/consignments/consignedProducts';
import { DetailRow } from '../../../components/lists/ListRow';
import { confirmAction } from '../../../components/overlays/Dialog';
import { showToast } from '../../../components/overlays/Toast';

const DESTRUCTIVE_COMMANDS = ['void', 'block'];

function renderRemainingQty(lot) {
  return (
    <DetailRow
      key={lot.id}
      label={lot.productName}
      value={formatRemainingQty(lot)}
    />
  );
}

/** Sends `command` once the user has confirmed its consequence. Resolves to whether it was sent. */
export async function confirmAndSendCommand(
  { id, counterpartyName: name, lots },
  command,
) {
  const translate = key =>
    t(`consignments.commands.${command}.${key}`, { name });
  const isConfirmed = await confirmAction({
    title: translate('title'),
    message: translate('message'),
    confirmLabel: translate('label'),
    isDestructive: DESTRUCTIVE_COMMANDS.includes(command),
    content: command === 'close' && lots.map(renderRemainingQty),
  });
  if (isConfirmed) {
    await sendConsignmentCommand(id, command);
    showToast(translate('result'));
  }
  return isConfirmed;
}
