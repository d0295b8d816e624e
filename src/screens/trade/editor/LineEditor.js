import { MAX_ORDER_LINES } from '@dawnstall/domain/limits';
import {
  memo,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { updateProduct } from '../../../api/products';
import { Card, Divider } from '../../../components/Card';
import { createConsignedProduct } from '../../../components/consignments/consignedProducts';
import { OrderLineRow } from '../../../components/orders/OrderLineRow';
import { showMessage } from '../../../components/overlays/Dialog';
import { openOverlay } from '../../../components/overlays/overlayStore';
import { adjustDeposits } from './draftDeposits';
import {
  useActiveCrateTypes,
  useEditorConsignedProducts,
} from './editorQueries';
import { convertTareText } from './lineInput';
import { LineKeypadSheet } from './LineKeypadSheet';
import { NoLinesState } from './NoLinesState';
import { ProductTiles } from './ProductTiles';

/** A line can outlive its product or its open lot; it must stay editable, and keep its owner. */
export function getLineProduct(productsById, line) {
  if (line.consignedLotId) {
    const lot = { ...line, id: line.consignedLotId };
    return (
      productsById.get(lot.id) ??
      createConsignedProduct(lot, productsById.get(line.productId))
    );
  }
  return (
    productsById.get(line.productId) ?? {
      id: line.productId,
      name: line.productName,
      unit: line.unit,
      defaultPriceCents: 0,
      offInventory: true,
    }
  );
}

/** Stores a product's first tare. A failure must not interrupt the sale; the next line retries. */
function storeFirstTare(product, line) {
  if (line?.tare && !product.tare) {
    Promise.allSettled([
      updateProduct(line.productId, {
        tare: convertTareText(line.tare, line.unit, product.unit),
      }),
    ]);
  }
}

/** Appends `line`, or puts it in place of `previousLine`. A null `line` removes that. */
export function replaceLine(lines, { previousLine, line }) {
  const nextLines = line
    ? [{ ...line, id: previousLine?.id ?? createUuid() }]
    : [];
  return previousLine
    ? lines.flatMap(other => (other === previousLine ? nextLines : [other]))
    : [...lines, ...nextLines];
}

/** Finds the line by `lineId`, because the deferred row that opened the keypad may be stale. */
function applyLineEdit(draft, crateType, { lineId, line }) {
  const change = {
    previousLine: draft.lines.find(({ id }) => id === lineId),
    line,
  };
  return {
    lines: replaceLine(draft.lines, change),
    deposits: adjustDeposits(draft, crateType, change),
  };
}

/** Includes its divider, because `RowCard` would wrap every line again when one changes. */
const LineRow = memo(function LineRowContent({
  line,
  product,
  startsTracking,
  hasDivider,
  onEdit,
}) {
  return (
    <>
      {hasDivider && <Divider isInset />}
      <OrderLineRow
        line={startsTracking ? { ...line, offInventory: false } : line}
        category={product.category}
        onPress={() => onEdit(product, line)}
      />
    </>
  );
});

/**
 * Opens the keypad of `initialProductId` on mount. With `startsTracking`, saving will make every
 * product a stocked one. With `isPrefilled`, the lines to check come before the tiles.
 */
export const LineEditor = memo(function LineEditorContent({
  direction,
  draftId,
  counterparty,
  lines,
  canAddLine,
  updateDraft,
  products,
  initialProductId,
  isPrefilled,
  startsTracking,
}) {
  const { t } = useTranslation();
  const crateTypes = useActiveCrateTypes(direction);
  const consignedProducts = useEditorConsignedProducts(direction, draftId);
  const productsById = useMemo(
    () =>
      new Map(
        [...products, ...consignedProducts].map(product => [
          product.id,
          product,
        ]),
      ),
    [products, consignedProducts],
  );

  // A double tap on a slow phone would open two keypads, and could exceed MAX_ORDER_LINES.
  const isKeypadOpenRef = useRef(false);
  const editLine = useCallback(
    async (product, initialLine) => {
      if (isKeypadOpenRef.current) {
        return;
      }
      isKeypadOpenRef.current = true;
      const crateType = crateTypes.find(({ id }) => id === product.crateTypeId);
      const line = await openOverlay(LineKeypadSheet, {
        direction,
        counterparty,
        product,
        crateType,
        initialLine,
      });
      isKeypadOpenRef.current = false;
      if (line !== undefined) {
        updateDraft(draft =>
          applyLineEdit(draft, crateType, { lineId: initialLine?.id, line }),
        );
        storeFirstTare(product, line);
      }
    },
    [direction, counterparty, crateTypes, updateDraft],
  );

  function addLine(product) {
    return canAddLine
      ? editLine(product)
      : showMessage({
          title: t('sale.lineLimitTitle'),
          message: t('sale.lineLimitMessage', { maxCount: MAX_ORDER_LINES }),
        });
  }

  const addInitialLine = useEffectEvent(() => {
    if (productsById.has(initialProductId)) {
      addLine(productsById.get(initialProductId));
    }
  });
  useEffect(() => addInitialLine(), []);

  const lineCard = lines.length > 0 && (
    <Card isPadded={false} testID="order-lines">
      {lines.map((line, index) => (
        <LineRow
          key={line.id}
          line={line}
          product={getLineProduct(productsById, line)}
          startsTracking={startsTracking}
          hasDivider={index > 0}
          onEdit={editLine}
        />
      ))}
    </Card>
  );
  return (
    <>
      {isPrefilled && lineCard}
      <ProductTiles
        direction={direction}
        products={products}
        consignedProducts={consignedProducts}
        addsOffInventory={!startsTracking}
        selectedIds={lines.map(line => line.consignedLotId ?? line.productId)}
        onSelect={addLine}
      />
      {lines.length === 0 ? (
        <NoLinesState direction={direction} hasProducts={products.length > 0} />
      ) : (
        !isPrefilled && lineCard
      )}
    </>
  );
});
