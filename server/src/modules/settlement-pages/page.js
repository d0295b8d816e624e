import { html } from '@dawnstall/domain/html';
import { parseQty } from '@dawnstall/domain/quantity';
import {
  AWNING,
  renderHashes,
  renderRows,
} from '@dawnstall/domain/receipt-html';
import { RECEIPT_LABELS } from '@dawnstall/domain/receipt-labels';
import { formatQty } from '@dawnstall/domain/receipt-lines';
import {
  createRows,
  formatCents,
  formatCentsInCapitals,
} from '@dawnstall/domain/receipt-rows';
import { compact, mapValues, pick } from 'es-toolkit';
import chineseNumerals from 'nzh/cn';
import { parseSettlementToken } from '../consignments/settlement-token.js';
import { SETTLEMENT_LABELS, STATUSES } from './labels.js';
import { findPublicSettlement } from './service.js';

function formatCommission({ kind, basisPoints, rateCents, unit }, labels) {
  return kind === 'percentage'
    ? `${basisPoints / 100}%`
    : `${formatCents(rateCents)}/${labels.units[unit] ?? labels.packageUnit}`;
}

function renderLot(lot, labels) {
  const quantities = mapValues(labels.qtyLabels, (label, fieldName) => {
    const qtyMilli = parseQty(lot[fieldName]);
    return qtyMilli !== 0 && formatQty(qtyMilli, lot.unit, labels);
  });
  const amounts = {
    averagePrice:
      lot.averagePriceCents &&
      `${formatCents(lot.averagePriceCents)}/${labels.units[lot.unit]}`,
    salesCents: formatCents(lot.salesCents),
    creditCents: lot.creditCents && formatCents(-lot.creditCents),
  };
  return [
    renderRows('amounts balance', [
      { label: compact([lot.productName, lot.origin]).join(' · ') },
    ]),
    renderRows('amounts', [
      ...createRows(pick(lot, ['packageCount']), labels),
      ...createRows(quantities, labels.qtyLabels),
      ...createRows(amounts, labels),
    ]),
  ];
}

function renderTotals({ figures, changes, settlementIndex }, labels) {
  const { commission, charges, totals } = figures;
  const { amountCents } = changes;
  const deductions = compact([
    [
      `${labels.commission} · ${formatCommission(commission, labels)}`,
      totals.commissionCents,
    ],
    ...charges.map(charge => [labels.charges[charge.kind], charge.amountCents]),
    settlementIndex > 0 && [
      labels.settledEarlier,
      totals.amountCents - amountCents,
    ],
  ]);
  return [
    renderRows('amounts balance', [
      { label: labels.netSales, value: formatCents(totals.netSalesCents) },
    ]),
    renderRows(
      'amounts',
      deductions.map(([label, cents]) => ({
        label,
        value: formatCents(-cents),
      })),
    ),
    renderRows('total', [
      {
        label:
          amountCents < 0 ? labels.owedByConsignor : labels.owedToConsignor,
        value: formatCents(Math.abs(amountCents)),
      },
      {
        label: labels.totalInCapitals,
        value: formatCentsInCapitals(
          Math.abs(amountCents),
          chineseNumerals.toMoney,
        ),
      },
    ]),
  ];
}

function renderSettlement(
  { order, business, consignment, earlierHashes },
  language,
) {
  const labels = {
    ...RECEIPT_LABELS[language],
    ...SETTLEMENT_LABELS[language],
  };
  const { figures, settlementIndex } = order.settlement;
  const fields = {
    consignor: consignment.consignorName,
    number: order.number,
    consignment: compact([figures.consignmentNumber, consignment.plate]).join(
      ' · ',
    ),
    receivedDate: figures.receivedDate,
    settledDate: order.businessDate,
  };
  const issuerFields = {
    consignee: business.name,
    ...pick(business, ['market', 'stallNumber']),
  };
  return html`<article>
    ${AWNING}
    <div class="content">
      <header>
        <div>
          <h1>${business.name}</h1>
          <p>
            ${settlementIndex > 0 ? labels.supplementaryTitle : labels.title}
          </p>
        </div>
      </header>
      <section class="order">
        ${renderRows('fields', createRows(fields, labels))}
      </section>
      <section class="totals">
        ${figures.lots.map(lot => renderLot(lot, labels))}
        ${renderTotals(order.settlement, labels)}
      </section>
      <footer>
        <div class="issuer">
          ${renderRows('fields', createRows(issuerFields, labels))}
          ${renderHashes({ hash: order.hash, labels }, earlierHashes)}
        </div>
      </footer>
    </div>
  </article>`;
}

export const SETTLEMENT_PAGE = {
  name: 'settlement',
  statuses: STATUSES,
  getTitle: language => SETTLEMENT_LABELS[language].title,
  parseToken: parseSettlementToken,
  findRecord: findPublicSettlement,
  renderRecord: renderSettlement,
};
