// The HTML of a receipt model, for the PDF and the public page, and the parts that a statement shares.
import { html, trustMarkup } from './html.js';
import { RECEIPT_STYLESHEET } from './receipt-stylesheet.js';

const AWNING_STRIPES = 'h20v7a10 7 0 0 1-20 0zm40 0'.repeat(11);
export const AWNING = html`<svg viewBox="0 0 420 14" aria-hidden="true">
  <path fill="#233E55" d="M0 0${AWNING_STRIPES}" />
  <path fill="#9DB7CC" d="M20 0${AWNING_STRIPES}" />
</svg>`;

// A content security policy allows the stylesheet by its hash, so no whitespace may surround it.
const STYLE_ELEMENT = trustMarkup(`<style>${RECEIPT_STYLESHEET}</style>`);

export function renderRows(className, rows) {
  return html`<dl class="${className}">
    ${rows.map(
      ({ label, note, value }) =>
        html`<div>
          <dt>${label}${note && html`<small>${note}</small>`}</dt>
          <dd>${value}</dd>
        </div>`,
    )}
  </dl>`;
}

/** Each item of `bodies` holds the rows of one `tbody`. */
export function renderTable(className, headings, bodies) {
  return html`<table class="${className}">
    <thead>
      <tr>
        ${headings.map(heading => html`<th>${heading}</th>`)}
      </tr>
    </thead>
    ${bodies.map(
      rows =>
        html`<tbody>
          ${rows}
        </tbody>`,
    )}
  </table>`;
}

function renderCell([text, ...secondaryTexts]) {
  return html`<td>
    ${text}${secondaryTexts.map(secondaryText => html`<small>${secondaryText}</small>`)}
  </td>`;
}

function renderLine({ name, details, quantities, unitPrices, amount }) {
  const cells = [
    [
      html`<b>${name}</b>`,
      ...details.map(({ label, value }) => `${label} ${value}`),
    ],
    quantities,
    unitPrices,
    [html`<b>${amount}</b>`],
  ];
  return html`<tr>
    ${cells.map(renderCell)}
  </tr>`;
}

function renderLines({ lines, labels }) {
  const headings = [
    labels.product,
    labels.qty,
    labels.unitPrice,
    labels.amount,
  ];
  return renderTable('lines', headings, [lines.map(renderLine)]);
}

function renderTotals({ labels, ...receipt }) {
  return html`<section class="totals">
    ${renderRows('amounts', receipt.adjustmentRows)}
    ${renderRows('total', [
      { label: labels.total, value: receipt.total },
      { label: labels.totalInCapitals, value: receipt.totalInCapitals },
    ])}
    ${renderRows('amounts', [...receipt.creditRows, ...receipt.paymentRows])}
    ${renderRows('amounts balance', receipt.balanceRows)}
  </section>`;
}

export function renderHashes({ hash, labels }, earlierHashes) {
  return html`<div class="hash">
    <small>${labels.hash}</small>
    ${hash ? html`<code>${hash}</code>` : labels.hashPending}
    ${
      earlierHashes.length > 0 &&
      html`<details>
        <summary>${labels.earlierHashes}</summary>
        ${earlierHashes.map(earlierHash => html`<code>${earlierHash}</code>`)}
      </details>`
    }
  </div>`;
}

function renderQrCode({ labels }, qrCodeSvg) {
  return html`<figure>
    ${trustMarkup(qrCodeSvg)}
    <figcaption>
      <b>${labels.brand} · ${labels.scanTitle}</b
      ><small>${labels.scanHint}</small>
    </figcaption>
  </figure>`;
}

/**
 * Renders `receipt` as a fragment. `qrCodeSvg` is the SVG markup of its `url`, and `earlierHashes`
 * are those that copies printed before the order's later revisions carry.
 */
export function renderReceipt(receipt, { qrCodeSvg, earlierHashes = [] }) {
  const { labels, stamp } = receipt;
  return html`<article>
    ${AWNING}
    <div class="content">
      <header>
        <div>
          <h1>${receipt.issuerName}</h1>
          <p>${receipt.title}</p>
        </div>
        <div class="reference">
          <small>${labels.reference}</small><b>${receipt.reference}</b>
        </div>
      </header>
      <section class="order">
        ${renderRows('fields', receipt.orderRows)}
        ${stamp && html`<p class="stamp ${stamp.kind}">${stamp.text}</p>`}
      </section>
      ${renderLines(receipt)} ${renderTotals(receipt)}
      <footer>
        <div class="issuer">
          ${renderRows('fields', receipt.issuerRows)}
          ${renderHashes(receipt, earlierHashes)}
          ${receipt.printNote && html`<small>${receipt.printNote}</small>`}
        </div>
        ${qrCodeSvg && renderQrCode(receipt, qrCodeSvg)}
      </footer>
    </div>
  </article>`;
}

/** Returns a self-contained HTML document around the fragment `body`. */
export function renderDocument({ language, title, body }) {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${STYLE_ELEMENT}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}
