import { calculateLineRemainder } from '@dawnstall/domain/credit-notes';
import { serializeQty } from '@dawnstall/domain/quantity';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { useProductsQuery } from '../../api/products';
import { useFormField } from '../../components/forms/fields';
import { formatCreditKind } from '../../components/orders/creditKinds';
import { openOverlay } from '../../components/overlays/overlayStore';
import { ProductAvatar } from '../../components/products/ProductAvatar';
import { joinCaption } from '../../utils/formatNames';
import { formatQty, formatUnitPrice } from '../../utils/formatNumbers';
import { CreditEntrySheet } from './CreditEntrySheet';
import { CreditTargetCard, DraftCreditRow } from './CreditTargetCard';

/** One goods line with its entries. `credits` holds the value of each entry of the draft. */
export function LineCreditsCard({ order, line, credits }) {
  const { t } = useTranslation();
  const { value: entries, setValue: setEntries } = useFormField('entries');
  const product = useProductsQuery().data?.find(
    ({ id }) => id === line.productId,
  );
  const { qtyMilli, amountCents } = calculateLineRemainder(order, line);
  const isCreditable = qtyMilli > 0 || amountCents > 0;

  // The sheet values its entry after the others, so the draft keeps it last too.
  async function editEntry(initialEntry) {
    const otherEntries = entries.filter(({ id }) => id !== initialEntry.id);
    const result = await openOverlay(CreditEntrySheet, {
      order,
      line,
      initialEntry,
      otherEntries,
    });
    if (result) {
      setEntries([...otherEntries, result.entry].filter(Boolean));
    }
  }

  function addEntry() {
    return editEntry({
      id: createUuid(),
      lineId: line.id,
      kind: 'return_to_stock',
      basis: 'amount',
    });
  }

  return (
    <CreditTargetCard
      leading={
        <ProductAvatar
          product={{ name: line.productName, category: product?.category }}
        />
      }
      title={line.productName}
      caption={
        isCreditable
          ? joinCaption(
              formatQty(serializeQty(qtyMilli), line.unit),
              formatUnitPrice(line.unitPriceCents, line.unit),
            )
          : t('creditNotes.fullyReturned')
      }
      onPress={isCreditable ? addEntry : undefined}
    >
      {entries.map(
        (entry, index) =>
          entry.lineId === line.id && (
            <DraftCreditRow
              key={entry.id}
              label={joinCaption(
                formatCreditKind(entry.kind, order),
                entry.kind !== 'allowance' &&
                  formatQty(entry.texts.qty, line.unit),
              )}
              cents={credits?.[index].amountCents}
              onPress={() => editEntry(entry)}
            />
          ),
      )}
    </CreditTargetCard>
  );
}
