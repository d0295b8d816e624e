import { hash } from 'node:crypto';
import { html } from '@dawnstall/domain/html';
import { createReceipt } from '@dawnstall/domain/receipt';
import { renderDocument, renderReceipt } from '@dawnstall/domain/receipt-html';
import {
  RECEIPT_LABELS,
  RECEIPT_LANGUAGES,
} from '@dawnstall/domain/receipt-labels';
import { RECEIPT_STYLESHEET } from '@dawnstall/domain/receipt-stylesheet';
import { parseReceiptToken } from '@dawnstall/domain/receipt-token';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import chineseNumerals from 'nzh/cn';
import { renderProvenance } from './certificates.js';
import { findPublicSale } from './service.js';
import { PAGE_LABELS, STATUSES } from './statuses.js';

export const PAGE_HEADERS = {
  'Content-Security-Policy': [
    "default-src 'none'",
    `style-src 'sha256-${hash('sha256', RECEIPT_STYLESHEET, 'base64')}'`,
    "img-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
  'Cache-Control': 'no-store',
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex, nofollow, noarchive',
};

const SHIELD_PATH = 'M12 2l8 3v7c0 5-3.5 8.5-8 10-4.5-1.5-8-5-8-10V5z';
const ICON_PATHS = {
  success: `${SHIELD_PATH}M8.5 12l2.5 2.5 4.5-5`,
  error: `${SHIELD_PATH}M12 7.5v5M12 16v.01`,
  warning: 'M12 2a10 10 0 1 0 .01 0zM12 7.5v5M12 16v.01',
};

function renderStatus(status, language) {
  const {
    tone,
    canRetry,
    [language]: [title, message],
  } = status;
  return html`<section class="status ${tone}">
    <svg
      viewBox="0 0 24 24"
      fill="none"
      stroke="currentColor"
      stroke-width="2"
      stroke-linecap="round"
      stroke-linejoin="round"
      aria-hidden="true"
    >
      <path d="${ICON_PATHS[tone]}" />
    </svg>
    <div>
      <h2>${title}</h2>
      <p>${message}</p>
      ${canRetry && html`<a href="?language=${language}">${PAGE_LABELS[language].retry}</a>`}
    </div>
  </section>`;
}

function renderSale(
  { order, business, earlierHashes, sources, token },
  language,
) {
  const receipt = createReceipt(
    { order, business, language, isPublic: true },
    {
      formatCapitals: chineseNumerals.toMoney,
      parsePhone: parsePhoneNumberFromString,
    },
  );
  return [
    renderReceipt(receipt, { earlierHashes }),
    sources.length > 0 && renderProvenance(sources, { token, language }),
  ];
}

export const RECEIPT_PAGE = {
  name: 'receipt',
  statuses: STATUSES,
  getTitle: language => RECEIPT_LABELS[language].titles.sale,
  parseToken: parseReceiptToken,
  findRecord: findPublicSale,
  renderRecord: renderSale,
};

function createPageResponse(page, record, language) {
  const { brand } = RECEIPT_LABELS[language];
  const status = page.statuses[record.status];
  const otherLanguage = RECEIPT_LANGUAGES.find(
    candidate => candidate !== language,
  );
  const body = html`<nav>
      <b>${brand}</b>
      <a href="?language=${otherLanguage}" lang="${otherLanguage}"
        >${PAGE_LABELS[otherLanguage].languageName}</a
      >
    </nav>
    <main>
      ${renderStatus(status, language)}
      ${record.order && page.renderRecord(record, language)}
    </main>`;
  return {
    status: status.httpStatus ?? 200,
    headers: PAGE_HEADERS,
    body: renderDocument({
      language,
      title: `${page.getTitle(language)} · ${brand}`,
      body,
    }),
  };
}

/** Returns the `status`, `headers` and `body` of a public page. Every failure is a page too. */
export async function getPublicPage(context, page, { token, language }) {
  const ids = page.parseToken(token);
  if (!ids) {
    return createPageResponse(page, { status: 'malformed' }, language);
  }
  try {
    const record = await page.findRecord(context, ids);
    return createPageResponse(
      page,
      record ? { ...record, token } : { status: 'not_found' },
      language,
    );
  } catch (error) {
    context.logger.error({ err: error }, `${page.name} page failed`);
    return createPageResponse(page, { status: 'unavailable' }, language);
  }
}
