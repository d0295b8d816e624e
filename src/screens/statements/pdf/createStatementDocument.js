import { html } from '@dawnstall/domain/html';
import { renderRows, renderTable } from '@dawnstall/domain/receipt-html';
import { t } from 'i18next';
import { fetchAllStatementEntries } from '../../../api/statements';
import {
  createPdfDocument,
  renderTableRow,
} from '../../../components/sharing/createPdfDocument';
import { formatDate } from '../../../utils/formatDates';
import { joinCaption } from '../../../utils/formatNames';
import { formatAmount } from '../../../utils/formatNumbers';
import {
  formatEntryReference,
  formatEntryTitle,
  listEntryDetails,
} from '../formatEntries';
import {
  createSubtotalTable,
  formatDocumentTexts,
  formatSignedAmount,
  getBalanceState,
  getClosingDate,
  isWithinOneYear,
  listCrateRows,
  listTotalRows,
} from '../formatStatement';

// About 150 pages. A longer statement has subtotals instead.
const MAX_ITEMISED_ENTRY_COUNT = 2000;

function renderSummary(statement, texts) {
  return html`<section class="summary">
    <div>
      <h2>${statement.counterpartyName}</h2>
      <small>${texts.period}</small>
      <p class="closing ${getBalanceState(statement)}">
        ${texts.closingLabel}<b>${texts.closingAmount}</b>
        <small>${texts.closingInCapitals}</small>
      </p>
      ${
        statement.crates.length > 0 && [
          html`<h3>${t('statements.cratesOut')}</h3>`,
          renderRows('amounts', listCrateRows(statement)),
        ]
      }
    </div>
    <div>
      ${renderRows('amounts', listTotalRows(statement))}
      ${renderRows('amounts balance', [{ label: t('statements.closingBalance'), value: texts.closingBalance }])}
    </div>
  </section>`;
}

function renderEntryRows(entry, dateFormatName) {
  const cells = [
    formatDate(entry.businessDate, dateFormatName),
    html`<b>${formatEntryTitle(entry)}</b>
      <span>${formatEntryReference(entry)}</span>`,
    html`<b>${formatSignedAmount(entry.amountCents)}</b>`,
    formatAmount(entry.balanceCents),
  ];
  return [
    renderTableRow(cells, entry.amountCents < 0 && 'deduction'),
    listEntryDetails(entry).map(({ name, description, amount }) =>
      renderTableRow(
        ['', html`${name} <span>${description}</span>`, amount, ''],
        'detail',
      ),
    ),
  ];
}

function renderEntries(statement, entries) {
  const dateFormatName = isWithinOneYear(statement) ? 'monthDay' : 'date';
  return renderTable(
    'entries',
    ['date', 'details', 'amount', 'balance'].map(name =>
      t(`statements.columns.${name}`),
    ),
    [
      renderTableRow([
        formatDate(statement.startDate, dateFormatName),
        t('statements.broughtForward'),
        '',
        formatAmount(statement.broughtForwardCents),
      ]),
      ...entries.map(entry => renderEntryRows(entry, dateFormatName)),
    ],
  );
}

function renderSubtotals(statement) {
  const { headings, rows } = createSubtotalTable(statement);
  return renderTable('subtotals', headings, [
    rows.map(cells => renderTableRow(cells)),
  ]);
}

/** The signatures may fall on a page of their own, so the amount is repeated above them. */
function renderStatement(statement, texts, table) {
  return html`${renderSummary(statement, texts)} ${table}
    <section class="sign-off">
      <small>${joinCaption(statement.counterpartyName, texts.period)}</small>
      <h3>${texts.closingLabel} ${texts.closingAmount}</h3>
      ${texts.notes.map(note => html`<p>${note}</p>`)}
      <div class="signatures">
        ${[statement.issuer.name, statement.counterpartyName].map(
          name => html`<small>${t('statements.signature', { name })}</small>`,
        )}
      </div>
      <small>${texts.generatedNote}</small>
    </section>`;
}

/** Resolves to the `{ html, fileName, title }` of the PDF service. It fetches any entries not loaded. */
export async function createStatementDocument(business, request, statement) {
  const table =
    statement.entryCount > MAX_ITEMISED_ENTRY_COUNT
      ? renderSubtotals(statement)
      : renderEntries(
          statement,
          await fetchAllStatementEntries(business.id, request, statement),
        );
  const texts = formatDocumentTexts(statement, business);
  return createPdfDocument({
    heading: t('statements.title'),
    subject: `${statement.counterpartyName} ${getClosingDate(statement, business)}`,
    issuerName: statement.issuer.name,
    issuerLocation: texts.issuerLocation,
    content: renderStatement(statement, texts, table),
  });
}
