// The words of the public settlement page that a receipt does not have.
import { STATUSES as RECEIPT_STATUSES } from '../receipts/statuses.js';

export const SETTLEMENT_LABELS = {
  en: {
    title: 'Consignment settlement',
    supplementaryTitle: 'Supplementary settlement',
    consignor: 'Consignor',
    consignee: 'Sold by',
    consignment: 'Truck',
    receivedDate: 'Arrived',
    settledDate: 'Settled',
    qtyLabels: {
      qty: 'Received',
      soldQty: 'Sold',
      wasteQty: 'Of which returned as waste',
      lostQty: 'Lost',
      shrinkageQty: 'Shrinkage',
    },
    averagePrice: 'Average price',
    salesCents: 'Sales',
    creditCents: 'Returns and allowances',
    netSales: 'Net sales',
    commission: 'Commission',
    packageUnit: 'package',
    charges: {
      freight: 'Freight',
      unloading: 'Unloading',
      entry_fee: 'Entry fee',
      other_fee: 'Other fee',
      advance: 'Advance',
    },
    settledEarlier: 'Settled earlier',
    owedToConsignor: 'Owed to the consignor',
    owedByConsignor: 'Owed by the consignor',
  },
  'zh-CN': {
    title: '代卖结算单',
    supplementaryTitle: '补充结算单',
    consignor: '货主',
    consignee: '代卖档口',
    consignment: '车次',
    receivedDate: '到货日期',
    settledDate: '结算日期',
    qtyLabels: {
      qty: '到货',
      soldQty: '卖出',
      wasteQty: '其中退货报废',
      lostQty: '报损',
      shrinkageQty: '掉秤',
    },
    averagePrice: '均价',
    salesCents: '卖货金额',
    creditCents: '退货和折让',
    netSales: '净销售额',
    commission: '代卖费',
    packageUnit: '件',
    charges: {
      freight: '运费',
      unloading: '卸车费',
      entry_fee: '进场费',
      other_fee: '其他费用',
      advance: '预支货款',
    },
    settledEarlier: '此前已结算',
    owedToConsignor: '应付货主',
    owedByConsignor: '货主应退',
  },
};

export const STATUSES = {
  verified: {
    tone: 'success',
    en: ['Settlement verified', RECEIPT_STATUSES.verified.en[1]],
    'zh-CN': ['结算单验证通过', RECEIPT_STATUSES.verified['zh-CN'][1]],
  },
  supplemented: {
    tone: 'warning',
    en: [
      'A later settlement follows this one',
      'The record is genuine, but the stall has settled this truck again since. Ask for the supplementary settlement.',
    ],
    'zh-CN': [
      '这车货另有补充结算',
      '记录属实，但档口之后又补充结算过。请向档口索取补充结算单。',
    ],
  },
  altered: {
    tone: 'error',
    en: [
      'Record altered',
      "The stall's record no longer verifies. Below is the last signed version: compare it with your copy and contact the stall.",
    ],
    'zh-CN': [
      '记录被篡改',
      '档口的记录没有通过核验。下面是最后一次签名的内容，请与手里的结算单核对，并联系档口。',
    ],
  },
  unsigned: {
    tone: 'error',
    en: [
      'Record altered',
      'This settlement has no valid signature, so its figures are not shown. Keep your copy and contact the stall.',
    ],
    'zh-CN': [
      '记录被篡改',
      '这张结算单没有有效签名，因此不显示内容。请留好手里的结算单，并联系档口。',
    ],
  },
  not_found: {
    tone: 'error',
    httpStatus: 404,
    en: [
      'No settlement has this link',
      'Check that you copied the whole link, or ask the stall to resend it.',
    ],
    'zh-CN': ['查不到这张结算单', '请检查链接是否完整，或请档口再发一次。'],
  },
  malformed: {
    ...RECEIPT_STATUSES.malformed,
    en: ['This link is incomplete', 'Ask the stall to resend it.'],
    'zh-CN': ['链接不完整', '请档口再发一次。'],
  },
  unavailable: {
    ...RECEIPT_STATUSES.unavailable,
    en: [
      "Can't check this settlement right now",
      'The problem is on our side and says nothing about your settlement. Check again in a few minutes.',
    ],
  },
};
