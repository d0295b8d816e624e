import { html, trustMarkup } from '@dawnstall/domain/html';
import { AWNING, renderDocument } from '@dawnstall/domain/receipt-html';
import i18next from 'i18next';
import { STATEMENT_STYLESHEET } from './stylesheet';

const UNSAFE_FILE_NAME_CHARACTERS = /[^\w\u4e00-\u9fff]+/g;

export function renderTableRow(cells, className) {
  return html`<tr class="${className}">
    ${cells.map(cell => html`<td>${cell}</td>`)}
  </tr>`;
}

/** Puts `content` on the issuer's letterhead. Returns the `{ html, fileName, title }` of the PDF service. */
export function createPdfDocument({
  heading,
  subject,
  issuerName,
  issuerLocation,
  content,
}) {
  const title = `${heading} ${subject}`;
  const body = html`${trustMarkup(`<style>${STATEMENT_STYLESHEET}</style>`)}
    <article>
      ${AWNING}
      <div class="content">
        <header>
          <div>
            <h1>${issuerName}</h1>
            <p>${issuerLocation}</p>
          </div>
          <h2>${heading}</h2>
        </header>
        ${content}
      </div>
    </article>`;
  return {
    title,
    fileName: title.replace(UNSAFE_FILE_NAME_CHARACTERS, '-'),
    html: renderDocument({ language: i18next.language, title, body }),
  };
}
