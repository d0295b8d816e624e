import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { RowCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { OrderLineRow } from '../../../components/orders/OrderLineRow';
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

export function LineEditor({ products, lines, onChange }) {
  const { t } = useTranslation();

  async function addLine(product) {
    const line = await openOverlay(LineKeypadSheet, { product });
    if (line) {
      onChange([...lines, { ...line, id: createUuid() }]);
    }
  }

  async function editLine(initialLine) {
    const result = await openOverlay(LineKeypadSheet, {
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

  return (
    <>
      <ProductTiles
        products={products}
        selectedIds={lines.map(line => line.productId)}
        onSelect={addLine}
      />
      {lines.length === 0 ? (
        <EmptyState
          illustration="crate"
          title={t('sale.emptyTitle')}
          message={
            products.length > 0
              ? t('sale.emptyMessage')
              : t('sale.emptyCatalogueMessage')
          }
          isCompact
        />
      ) : (
        <RowCard>
          {lines.map(line => (
            <OrderLineRow
              key={line.id}
              line={line}
              category={findLineProduct(products, line).category}
              onPress={() => editLine(line)}
            />
          ))}
        </RowCard>
      )}
    </>
  );
}
