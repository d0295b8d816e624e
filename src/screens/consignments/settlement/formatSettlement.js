import { t } from 'i18next';
import { getSettlementUrl } from '../../../api/consignments';
import {
  formatAmountInCapitals,
  formatIssuerLocation,
} from '../../../components/sharing/formatDocument';
import { formatPlate } from '../../../components/vehicles/formatPlate';
import { formatDate } from '../../../utils/formatDates';
import { joinCaption } from '../../../utils/formatNames';
import { formatAmount, formatQty } from '../../../utils/formatNumbers';
import {
  formatAmountLabel,
  formatPackageCount,
  listAmountRows,
  listLotParts,
  listLotSalesRows,
} from '../formatConsignments';

export function formatSettlementTitle({ settlementIndex }) {
  return settlementIndex > 0
    ? t('consignments.settlement.supplementTitle')
    : t('consignments.settlement.title');
}

/** Returns the rows that add up to what a settlement or its preview posts. */
export function listSettlementRows(figures) {
  return listAmountRows(
    figures,
    figures.totals.amountCents - figures.changes.amountCents,
  );
}

function listLotRows(lot) {
  const parts = [
    { ...lot, label: t('consignments.parts.received') },
    ...listLotParts(lot, true),
  ];
  return [
    ...parts.map(({ label, qty, packageCount }) => ({
      label,
      value: joinCaption(
        formatPackageCount(packageCount),
        formatQty(qty, lot.unit),
      ),
    })),
    ...listLotSalesRows(lot),
  ];
}

/** Returns the texts of a shared settlement, which read the same whichever party shares it. */
export function formatSettlementTexts(settlement, business) {
  const { role, counterpartyName, plate, changes } = settlement;
  const isConsignee = role === 'consignee';
  return {
    title: formatSettlementTitle(settlement),
    issuerName: isConsignee ? business.name : counterpartyName,
    issuerLocation: isConsignee ? formatIssuerLocation(business) : '',
    consignorName: isConsignee ? counterpartyName : business.name,
    consignment: joinCaption(
      plate && formatPlate(plate),
      t('consignments.settlement.arrivedOn', {
        date: formatDate(settlement.receivedDate),
      }),
    ),
    amountLabel: formatAmountLabel(changes.amountCents, 'consignee'),
    amount: formatAmount(Math.abs(changes.amountCents)),
    amountInCapitals: formatAmountInCapitals(changes.amountCents),
    amountRows: listSettlementRows(settlement),
    lots: settlement.lots.map(lot => ({
      id: lot.id,
      name: joinCaption(lot.productName, lot.origin),
      rows: listLotRows(lot),
    })),
    url: getSettlementUrl(settlement),
    footnote: joinCaption(
      t('common.appName'),
      settlement.consigneeNumber,
      formatDate(settlement.businessDate),
    ),
  };
}
