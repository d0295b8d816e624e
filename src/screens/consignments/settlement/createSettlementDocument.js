import { html } from '@dawnstall/domain/html';
import { renderRows } from '@dawnstall/domain/receipt-html';
import { t } from 'i18next';
import { createPdfDocument } from '../../../components/sharing/createPdfDocument';
import { formatSettlementTexts } from './formatSettlement';

/** The public page shows the consignee's chain, so a consignor's own hash would not match it. */
function renderHash({ role, hash }) {
  return (
    role === 'consignee' &&
    html`<small>${t('verification.hash')}</small> <code>${hash}</code>`
  );
}

/** Returns the `{ html, fileName, title }` of the PDF service. */
export function createSettlementDocument(settlement, business) {
  const texts = formatSettlementTexts(settlement, business);
  return createPdfDocument({
    heading: texts.title,
    subject: `${texts.consignorName} ${settlement.consigneeNumber}`,
    issuerName: texts.issuerName,
    issuerLocation: texts.issuerLocation,
    content: html`<section class="summary">
        <div>
          <h2>${texts.consignorName}</h2>
          <small>${texts.consignment}</small>
          <p class="closing">
            ${texts.amountLabel}<b>${texts.amount}</b>
            <small>${texts.amountInCapitals}</small>
          </p>
        </div>
        <div>${renderRows('amounts', texts.amountRows)}</div>
      </section>
      ${texts.lots.map(
        ({ name, rows }) =>
          html`<section class="sign-off">
            <h3>${name}</h3>
            ${renderRows('amounts', rows)}
          </section>`,
      )}
      <section class="sign-off">
        <div class="hash">
          <small>${t('consignments.settlement.verifyAt')}</small>
          <a href="${texts.url}"><code>${texts.url}</code></a>
          ${renderHash(settlement)}
        </div>
        <div class="signatures">
          ${[texts.issuerName, texts.consignorName].map(name => html`<small>${t('statements.signature', { name })}</small>`)}
        </div>
        <small>${texts.footnote}</small>
      </section>`,
  });
}
