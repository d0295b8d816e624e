import { zipObject } from 'es-toolkit';

const COLUMN_WIDTH = 20;
/** The text format keeps a phone's digits. */
const COLUMN_TYPES = {
  products: ['text', 'text', 'text', 'cents', 'qty', 'cents', 'text', 'qty'],
  counterparties: [
    'text',
    'text',
    'text',
    'cents',
    'cents',
    'cents',
    'integer',
  ],
};

const TEMPLATES = {
  en: {
    title: 'Import template',
    exampleSheetName: 'Example',
    products: {
      name: 'Products',
      headers: [
        'Product name',
        'Category',
        'Unit',
        'Price',
        'Opening stock',
        'Unit cost',
        'Origin',
        'Tare',
      ],
      examples: [
        ['Tomato', 'Vegetables', 'jin', 235, '1200', 180, 'Shouguang', '3'],
        ['Lettuce', 'Leafy greens', 'kg', 480],
        ['Orange', 'Fruit', 'box', 5600, '96', 4600, 'Ganzhou'],
      ],
    },
    counterparties: {
      name: 'Customers and suppliers',
      headers: [
        'Name',
        'Mobile number',
        'Kind',
        'Opening receivable',
        'Opening payable',
        'Credit limit',
        'Days to pay',
      ],
      examples: [
        [
          'Riverside Restaurant',
          '13800138000',
          'Customer',
          120000,
          null,
          500000,
          15,
        ],
        ['Green Valley Farm', '13900139000', 'Supplier', null, 860000],
      ],
    },
  },
  'zh-CN': {
    title: '导入模板',
    exampleSheetName: '填写示例',
    products: {
      name: '商品',
      headers: [
        '商品名称',
        '分类',
        '单位',
        '售价',
        '期初库存',
        '进价',
        '产地',
        '皮重',
      ],
      examples: [
        ['西红柿', '蔬菜', '斤', 235, '1200', 180, '寿光', '3'],
        ['生菜', '叶菜', '公斤', 480],
        ['橙子', '水果', '箱', 5600, '96', 4600, '赣州'],
      ],
    },
    counterparties: {
      name: '客户供应商',
      headers: [
        '名称',
        '手机号',
        '类型',
        '期初应收',
        '期初应付',
        '赊欠额度',
        '账期（天）',
      ],
      examples: [
        ['江边饭店', '13800138000', '客户', 120000, null, 500000, 15],
        ['青谷农场', '13900139000', '供应商', null, 860000],
      ],
    },
  },
};

/** The examples have a sheet of their own, so that they are not imported with the user's rows. */
export function createTemplate({ kind, language }) {
  const { title, exampleSheetName, [kind]: template } = TEMPLATES[language];
  const columns = template.headers.map((header, index) => ({
    key: header,
    header,
    type: COLUMN_TYPES[kind][index],
    width: COLUMN_WIDTH,
  }));
  return {
    fileNameParts: [title, template.name],
    sheets: [
      { name: template.name, columns, rows: [] },
      {
        name: exampleSheetName,
        columns,
        rows: template.examples.map(values =>
          zipObject(template.headers, values),
        ),
      },
    ],
  };
}
