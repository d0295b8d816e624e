import { MAX_ORDER_LINES } from '@dawnstall/domain/limits';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { RowCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { OrderLineRow } from '../../../components/orders/OrderLineRow';
import { showMessage } from '../../../components/overlays/Dialog';
import { openOverlay } from '../../../components/overlays/overlayStore';
import { LineKeypadSheet } from './LineKeypadSheet';
import { ProductTiles } from './ProductTiles';

/** A line can outlive its product when another member deletes it; it must stay removable. */
function findLineProduct(products, line) {
  return (
    products.find(({ id }) => id === line.productId) ?? {
      id: line.productId,
      name: line.productName,
      unit: line.unit,
      defaultPriceCents: 0,
      offInventory: true,
    }
  );
}

/**
 * Opens the keypad of `initialProductId` on mount. With `startsTracking`, saving will make every
 * product a stocked one.
 */
export function LineEditor({
  direction,
  products,
  lines,
  initialProductId,
  startsTracking,
  onChange,
}) {
  const { t } = useTranslation();

  async function addLine(product) {
    if (lines.length >= MAX_ORDER_LINES) {
      await showMessage({
        title: t('sale.lineLimitTitle'),
        message: t('sale.lineLimitMessage', { maxCount: MAX_ORDER_LINES }),
      });
      return;
    }
    const line = await openOverlay(LineKeypadSheet, { direction, product });
    if (line) {
      onChange([...lines, { ...line, id: createUuid() }]);
    }
  }

  async function editLine(initialLine) {
    const result = await openOverlay(LineKeypadSheet, {
      direction,
      product: findLineProduct(products, initialLine),
      initialLine,
    });
    if (result === null) {
      onChange(lines.filter(line => line !== initialLine));
    } else if (result) {
      onChange(
        lines.map(line =>
          line === initialLine ? { ...line, ...result } : line,
        ),
      );
    }
  }

  const addInitialLine = useEffectEvent(() => {
    const product = products.find(({ id }) => id === initialProductId);
    if (product) {
      addLine(product);
    }
  });
  useEffect(() => addInitialLine(), []);

  return (
    <>
      <ProductTiles
        direction={direction}
        products={products}
        addsOffInventory={!startsTracking}
        selectedIds={lines.map(line => line.productId)}
        onSelect={addLine}
      />
      {lines.length === 0 ? (
        <EmptyState
          illustration="crate"
          title={t('sale.emptyTitle')}
          message={
            products.length > 0
              ? t('sale.emptyMessage', { context: direction })
              : t('sale.emptyCatalogueMessage', { context: direction })
          }
          isCompact
        />
      ) : (
        <RowCard>
          {lines.map(line => (
            <OrderLineRow
              key={line.id}
              line={startsTracking ? { ...line, offInventory: false } : line}
              category={findLineProduct(products, line).category}
              onPress={() => editLine(line)}
            />
          ))}
        </RowCard>
      )}
    </>
  );
}
