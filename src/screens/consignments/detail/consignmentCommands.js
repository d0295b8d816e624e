import { t } from 'i18next';
import { sendConsignmentCommand } from '../../../api/consignments';
import { formatRemainingQty } from '../../../components/consignments/consignedProducts';
import { DetailRow } from '../../../components/lists/ListRow';
import { confirmAction } from '../../../components/overlays/Dialog';
import { showToast } from '../../../components/overlays/Toast';

const DESTRUCTIVE_COMMANDS = ['void', 'block'];

/** Sends `command` once the user has confirmed its consequence, beneath which `content` appears. */
export async function confirmAndSendCommand(
  { id, counterpartyName: name },
  command,
  content,
) {
  const translate = key =>
    t(`consignments.commands.${command}.${key}`, { name });
  const isConfirmed = await confirmAction({
    title: translate('title'),
    message: translate('message'),
    confirmLabel: translate('label'),
    isDestructive: DESTRUCTIVE_COMMANDS.includes(command),
    content,
  });
  if (isConfirmed) {
    await sendConsignmentCommand(id, command);
    showToast(translate('result'));
  }
  return isConfirmed;
}

export function confirmAndClose(consignment) {
  return confirmAndSendCommand(
    consignment,
    'close',
    consignment.lots.map(lot => (
      <DetailRow
        key={lot.id}
        label={lot.productName}
        value={formatRemainingQty(lot)}
      />
    )),
  );
}
