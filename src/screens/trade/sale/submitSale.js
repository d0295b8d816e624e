import { listShortages } from '@dawnstall/domain/shortages';
import { t } from 'i18next';
import { confirmAction } from '../../../components/overlays/Dialog';
import { Column } from '../../../components/Stack';
import { Caption, Text } from '../../../components/Text';
import { submitRecord } from '../../../sync/submitRecord';
import { formatQty } from '../../../utils/formatNumbers';

function confirmShortages(shortages) {
  return confirmAction({
    title: t('sale.shortageTitle'),
    message: t('sale.shortageMessage'),
    confirmLabel: t('sale.sellAnyway'),
    cancelLabel: t('common.goBack'),
    content: shortages.map(
      ({ productId, name, unit, requestedQty, onHand }) => (
        <Column key={productId}>
          <Text variant="name">{name}</Text>
          <Caption>
            {t('sale.shortageLine', {
              requestedQty: formatQty(requestedQty, unit),
              onHand: formatQty(onHand, unit),
            })}
          </Caption>
        </Column>
      ),
    ),
  });
}

async function submitWithShortages(request, shortages) {
  if (!(await confirmShortages(shortages))) {
    return null;
  }
  return submitRecord({
    ...request,
    body: { ...request.body, allowNegativeStock: true },
  });
}

/**
 * Queues the sale, first asking for consent to a shortage that the device or the server finds.
 * Resolves to `{ isSynced }`, or to null when the user declines.
 */
export async function submitSale(request, productsById) {
  const knownShortages = listShortages(request.body.lines, productsById);
  if (knownShortages.length > 0) {
    return submitWithShortages(request, knownShortages);
  }
  try {
    return await submitRecord(request);
  } catch (error) {
    if (error.code === 'stock_shortage') {
      return submitWithShortages(request, error.details.shortages);
    }
    throw error;
  }
}
