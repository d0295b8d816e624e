// A consigned product is a product with the `consignedLot` that a sale or a loss draws from.
import { parseQty } from '@dawnstall/domain/quantity';
import { compact } from 'es-toolkit';
import { t } from 'i18next';
import { useMemo } from 'react';
import { useConsignedLotsQuery } from '../../api/consignments';
import { useCounterpartiesQuery } from '../../api/counterparties';
import { useProductsQuery } from '../../api/products';
import { formatQty } from '../../utils/formatNumbers';
import { formatPlate } from '../vehicles/formatPlate';

const NO_RECORDS = [];

/** Returns one consigned product for each open lot. Its `id` is the lot's, and `productId` the product's. */
export function useConsignedProducts({ excludedRecordId } = {}) {
  const { data: lots = NO_RECORDS } = useConsignedLotsQuery({
    excludedRecordId,
  });
  const { data: products = NO_RECORDS } = useProductsQuery();
  const { data: counterparties = NO_RECORDS } = useCounterpartiesQuery();
  return useMemo(
    () =>
      lots.map(lot => {
        const product = products.find(({ id }) => id === lot.productId);
        const consignor = counterparties.find(
          ({ name }) => name === lot.consignorName,
        );
        return {
          ...createConsignedProduct(lot, product),
          searchKey: compact([
            product?.searchKey,
            consignor?.searchKey,
            lot.consignorName.toLowerCase().replace(/\s/g, ''),
          ]).join(' '),
        };
      }),
    [lots, products, counterparties],
  );
}

/** The `consignedLot` of a closed consignment has no `remainingQty`. `product` may be unknown. */
export function createConsignedProduct(consignedLot, product) {
  return {
    name: consignedLot.productName,
    unit: consignedLot.unit,
    defaultPriceCents: 0,
    ...product,
    id: consignedLot.id,
    productId: consignedLot.productId,
    archived: false,
    consignedLot,
  };
}

/** Returns the fields by which a line or a loss names `product`, consigned or not. */
export function createProductReference({ id, productId = id, consignedLot }) {
  return {
    productId,
    consignedLotId: consignedLot?.id,
    consignorName: consignedLot?.consignorName,
  };
}

export function formatConsignor({ consignorName }) {
  return consignorName
    ? t('consignments.consignedBy', { name: consignorName })
    : t('consignments.consigned');
}

export function formatRemainingQty({ remainingQty, unit }) {
  if (remainingQty === undefined) {
    return t('consignments.consignmentClosed');
  }
  return parseQty(remainingQty) > 0
    ? t('consignments.qtyLeft', { qty: formatQty(remainingQty, unit) })
    : t('consignments.soldOut');
}

/** Distinguishes two consignments of one consignor. */
export function formatConsignmentName({ plate, consignmentNumber }) {
  return plate ? formatPlate(plate) : consignmentNumber;
}
