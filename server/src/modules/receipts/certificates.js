// The origins and certificates on a sale's public page.
import { html } from '@dawnstall/domain/html';
import { parseReceiptToken } from '@dawnstall/domain/receipt-token';
import { requireRecord } from '../../errors.js';
import { readImageFile } from '../uploads/image-files.js';
import { parseImageUrl } from '../uploads/schemas.js';
import { findPublicSale } from './service.js';

const LABELS = {
  en: {
    title: 'Origin and certificates',
    certUrl: 'Quality certificate',
    originUrl: 'Origin proof',
    close: 'Close',
    note: 'Added by the business that received the goods. These photos are not part of the signed record.',
  },
  'zh-CN': {
    title: '产地与合格证',
    certUrl: '质量合格证',
    originUrl: '产地证明',
    close: '关闭',
    note: '照片由收货的商户上传，不属于签名记录的内容。',
  },
};

function listCertificates(source) {
  return ['certUrl', 'originUrl']
    .filter(fieldName => source[fieldName])
    .map(fieldName => ({ fieldName, ...parseImageUrl(source[fieldName]) }));
}

/** The page has no script, so the viewer opens as the `:target` of its thumbnail's link. */
function renderCertificate({ fieldName, id }, { token, labels, sourceIndex }) {
  const viewerId = `${fieldName}-${sourceIndex}`;
  const imagePath = `${token}/certificates/${id}`;
  return html`<li>
    <a class="thumbnail" href="#${viewerId}"
      ><img src="${imagePath}" alt="" loading="lazy" />${labels[fieldName]}</a
    >
    <div class="viewer" id="${viewerId}">
      <p><b>${labels[fieldName]}</b><a href="#closed">${labels.close}</a></p>
      <img src="${imagePath}" alt="${labels[fieldName]}" loading="lazy" />
    </div>
  </li>`;
}

export function renderProvenance(sources, { token, language }) {
  const labels = LABELS[language];
  const nameList = new Intl.ListFormat(language, { style: 'narrow' });
  return html`<article class="content provenance">
    <h2>${labels.title}</h2>
    ${sources.map(
      (source, sourceIndex) =>
        html`<section>
          <h3>${nameList.format(source.productNames)}</h3>
          ${source.origin && html`<p>${source.origin}</p>`}
          <ul>
            ${listCertificates(source).map(certificate =>
              renderCertificate(certificate, { token, labels, sourceIndex }),
            )}
          </ul>
        </section>`,
    )}
    <small>${labels.note}</small>
  </article>`;
}

/** Returns the bytes of the upload `id`, provided that the page of `token` shows it. */
export async function readReceiptCertificate(context, { token, id }) {
  const ids = parseReceiptToken(token);
  const sale = ids && (await findPublicSale(context, ids));
  const uploadKey = sale?.sources
    .flatMap(listCertificates)
    .find(certificate => certificate.id === id);
  return readImageFile(context, requireRecord(uploadKey, 'certificate', id));
}
