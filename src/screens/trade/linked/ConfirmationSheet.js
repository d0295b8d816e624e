import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmOrder } from '../../../api/linkedTrades';
import { AmountPanel } from '../../../components/AmountPanel';
import { Button, TextButton } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { RadioRow } from '../../../components/forms/RadioCardField';
import { ListRow, SectionHeading } from '../../../components/lists/ListRow';
import { ErrorNotice, Notice } from '../../../components/Notice';
import { openOverlay } from '../../../components/overlays/overlayStore';
import { Sheet } from '../../../components/overlays/Sheet';
import { ProductAvatar } from '../../../components/products/ProductAvatar';
import { ProductPickerSheet } from '../../../components/products/ProductPickerSheet';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useBusiness } from '../../../store/session';
import { formatInstant } from '../../../utils/formatDates';
import {
  formatCounterpartyName,
  joinCaption,
} from '../../../utils/formatNames';
import { formatAmount } from '../../../utils/formatNumbers';

/** `value` is the purchase to replace, null for none, or undefined until the user has chosen. */
function ReplacementField({ orders, value, onChange }) {
  const { t } = useTranslation();
  const business = useBusiness();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleOrders = orders.filter(order => isExpanded || order.isLikely);
  const label = t('linkedTrades.alreadyEntered');
  return (
    <>
      {visibleOrders.length > 0 && (
        <>
          <SectionHeading title={label} />
          <RowCard role="radiogroup" aria-label={label}>
            {visibleOrders.map(order => (
              <RadioRow
                key={order.id}
                title={t('linkedTrades.replaceOrder', { number: order.number })}
                caption={joinCaption(
                  formatAmount(order.totalCents),
                  formatCounterpartyName(order.counterparty),
                  formatInstant(order.occurredAt, business, 'monthDayTime'),
                )}
                isChecked={order === value}
                onPress={() => onChange(order)}
              />
            ))}
            <RadioRow
              title={t('linkedTrades.newDelivery')}
              isChecked={value === null}
              onPress={() => onChange(null)}
            />
          </RowCard>
        </>
      )}
      {visibleOrders.length < orders.length && (
        <TextButton
          label={
            visibleOrders.length > 0 ? t('linkedTrades.otherPurchases') : label
          }
          onPress={() => setIsExpanded(true)}
        />
      )}
      {Boolean(value) && (
        <Notice
          message={
            value.paidCents > 0
              ? t('linkedTrades.replacePaidHint')
              : t('linkedTrades.replaceHint')
          }
        />
      )}
    </>
  );
}

function ProductMappingRow({ sellerProductName, product, onChange }) {
  const { t } = useTranslation();
  const { role } = useBusiness();

  async function changeProduct() {
    const selection = await openOverlay(ProductPickerSheet, {
      offInventory: role === 'buyer',
    });
    if (selection) {
      onChange(selection);
    }
  }

  return (
    <ListRow
      leading={<ProductAvatar product={{ name: sellerProductName }} />}
      title={sellerProductName}
      caption={
        product
          ? t('linkedTrades.mappedProduct', { name: product.name })
          : t('linkedTrades.newProduct')
      }
      onPress={changeProduct}
      hasChevron
    />
  );
}

/** Confirms the incoming `order`, and closes with the purchase. `preview` is its `ConfirmationPreview`. */
export function ConfirmationSheet({
  order,
  preview: { products, replaceableOrders },
  onClose,
}) {
  const { t } = useTranslation();
  const [replacedOrder, setReplacedOrder] = useState(
    replaceableOrders.some(({ isLikely }) => isLikely) ? undefined : null,
  );
  const [productsBySellerId, setProductsBySellerId] = useState({});
  const submission = useAsyncAction(async () => {
    const productMappings = Object.entries(productsBySellerId).map(
      ([sellerProductId, { id }]) => ({ sellerProductId, productId: id }),
    );
    onClose(
      await confirmOrder(order.id, {
        replacesOrderId: replacedOrder?.id,
        productMappings,
      }),
    );
  });

  return (
    <Sheet
      title={t('linkedTrades.confirmTitle')}
      caption={joinCaption(order.counterparty.name, order.number)}
      onDismiss={() => !submission.isRunning && onClose()}
      footer={
        <>
          <ErrorNotice error={submission.error} />
          <AmountPanel
            label={t('linkedTrades.amountOwed')}
            cents={order.dueCents}
          />
          <Button
            label={t('linkedTrades.confirmPurchase')}
            isBusy={submission.isRunning}
            isDisabled={replacedOrder === undefined}
            onPress={submission.run}
          />
        </>
      }
    >
      <ReplacementField
        orders={replaceableOrders}
        value={replacedOrder}
        onChange={setReplacedOrder}
      />
      <RowCard>
        {products.map(({ sellerProductId, sellerProductName, product }) => (
          <ProductMappingRow
            key={sellerProductId}
            sellerProductName={sellerProductName}
            product={productsBySellerId[sellerProductId] ?? product}
            onChange={selection =>
              setProductsBySellerId({
                ...productsBySellerId,
                [sellerProductId]: selection,
              })
            }
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
