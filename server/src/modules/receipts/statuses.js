// What the public page says about a receipt: a tone, and a title and message in each language.
export const STATUSES = {
  verified: {
    tone: 'success',
    en: [
      'Receipt verified',
      'Checked just now: it matches the signed record and has not been altered.',
    ],
    'zh-CN': ['凭证验证通过', '与签名记录一致，没有被改动。'],
  },
  cancelled: {
    tone: 'warning',
    en: [
      'This sale was cancelled',
      'The record is genuine, but the seller has cancelled it. Ask for the receipt that replaces it.',
    ],
    'zh-CN': [
      '这张单已作废',
      '记录属实，但卖家已经作废。如有重开的单，请向卖家索取。',
    ],
  },
  replaced: {
    tone: 'warning',
    en: [
      'This sale was corrected',
      'The record is genuine, but the new order named below replaces it. Ask the seller for that receipt.',
    ],
    'zh-CN': [
      '这张单已改单重开',
      '记录属实，但已被下面注明的新单取代。请向卖家索取新单的凭证。',
    ],
  },
  altered: {
    tone: 'error',
    en: [
      'Record altered',
      "The seller's record no longer verifies. Below is the last signed version: compare it with your copy and contact the seller.",
    ],
    'zh-CN': [
      '记录被篡改',
      '卖家的记录没有通过核验。下面是最后一次签名的内容，请与手里的凭证核对，并联系卖家。',
    ],
  },
  unsigned: {
    tone: 'error',
    en: [
      'Record altered',
      'This record has no valid signature, so do not rely on the figures below. Keep your copy and contact the seller.',
    ],
    'zh-CN': [
      '记录被篡改',
      '这条记录没有有效签名，下面的内容不能作准。请留好手里的凭证，并联系卖家。',
    ],
  },
  not_found: {
    tone: 'warning',
    httpStatus: 404,
    canRetry: true,
    en: [
      "This receipt isn't here yet",
      "A sale written without signal appears once the seller's phone is back online. Keep your copy and check again later. If it is still missing tomorrow, ask the seller.",
    ],
    'zh-CN': [
      '这张凭证还没同步',
      '没网时开的单，要等卖家手机联网后才查得到。请留好凭证，稍后再查；明天还查不到，请联系卖家。',
    ],
  },
  malformed: {
    tone: 'error',
    httpStatus: 404,
    en: [
      'This link is incomplete',
      'Scan the code on the receipt again, or ask the seller to resend it.',
    ],
    'zh-CN': ['链接不完整', '请重新扫描凭证上的二维码，或请卖家再发一次。'],
  },
  unavailable: {
    tone: 'warning',
    httpStatus: 503,
    canRetry: true,
    en: [
      "Can't check this receipt right now",
      'The problem is on our side and says nothing about your receipt. Check again in a few minutes.',
    ],
    'zh-CN': [
      '暂时查不了',
      '是我们这边出了问题，与凭证真假无关。请过几分钟再查。',
    ],
  },
};

export const PAGE_LABELS = {
  en: { languageName: 'English', retry: 'Check again' },
  'zh-CN': { languageName: '中文', retry: '再查一次' },
};
