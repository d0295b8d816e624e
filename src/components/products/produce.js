/**
 * The starter catalogue. `key` names the drawing and the translation under `products.produce`.
 * `synonyms` are other names of the same product; `varieties` only share its drawing.
 */
export const PRODUCE_BY_CATEGORY = {
  vegetables: [
    {
      key: 'tomato',
      unit: 'jin',
      synonyms: ['番茄', '洋柿子'],
      varieties: ['圣女果'],
    },
    { key: 'cucumber', unit: 'jin', synonyms: ['青瓜'] },
    {
      key: 'eggplant',
      unit: 'jin',
      synonyms: ['aubergine', '矮瓜'],
      varieties: ['长茄', '圆茄', '线茄'],
    },
    {
      key: 'bell_pepper',
      unit: 'jin',
      synonyms: ['green pepper', 'capsicum', '柿子椒', '菜椒'],
      varieties: ['sweet pepper', '彩椒', '甜椒', '圆椒'],
    },
    { key: 'broccoli', unit: 'jin', synonyms: ['西蓝花'] },
    { key: 'cauliflower', unit: 'jin', synonyms: ['菜花', '花椰菜'] },
    { key: 'corn', unit: 'jin', synonyms: ['maize', 'sweetcorn', '苞米'] },
    { key: 'pumpkin', unit: 'jin', synonyms: ['倭瓜'] },
    {
      key: 'mushroom',
      unit: 'jin',
      synonyms: ['shiitake mushroom', '冬菇'],
      varieties: ['mushroom', '蘑菇', '花菇'],
    },
  ],
  leafy_greens: [
    {
      key: 'napa_cabbage',
      unit: 'jin',
      synonyms: ['chinese cabbage', '白菜'],
      varieties: ['娃娃菜'],
    },
    {
      key: 'bok_choy',
      unit: 'jin',
      synonyms: ['pak choi', '青菜'],
      varieties: ['上海青', '油菜'],
    },
    { key: 'lettuce', unit: 'jin', varieties: ['romaine'] },
    {
      key: 'cabbage',
      unit: 'jin',
      synonyms: ['圆白菜', '卷心菜', '莲花白', '甘蓝'],
    },
    { key: 'spinach', unit: 'jin' },
    { key: 'celery', unit: 'jin', varieties: ['西芹', '香芹'] },
  ],
  roots: [
    { key: 'potato', unit: 'jin', synonyms: ['马铃薯', '洋芋'] },
    { key: 'carrot', unit: 'jin', synonyms: ['红萝卜'] },
    {
      key: 'radish',
      unit: 'jin',
      synonyms: ['daikon', '萝卜'],
      varieties: ['radish'],
    },
    {
      key: 'sweet_potato',
      unit: 'jin',
      synonyms: ['地瓜', '番薯', '山芋'],
      varieties: ['蜜薯', '紫薯'],
    },
    { key: 'lotus_root', unit: 'jin', synonyms: ['藕'] },
    { key: 'bamboo_shoot', unit: 'jin', varieties: ['冬笋', '春笋'] },
  ],
  beans: [
    {
      key: 'green_beans',
      unit: 'jin',
      synonyms: ['string bean', '芸豆'],
      varieties: ['long bean', '豆角', '豇豆'],
    },
    { key: 'peas', unit: 'jin', varieties: ['荷兰豆', '甜豆'] },
    { key: 'bean_sprouts', unit: 'jin', synonyms: ['beansprout'] },
  ],
  aromatics: [
    {
      key: 'scallion',
      unit: 'jin',
      synonyms: ['spring onion', 'green onion', '葱'],
    },
    { key: 'ginger', unit: 'jin', synonyms: ['姜'] },
    { key: 'garlic', unit: 'jin', synonyms: ['蒜', '蒜头'] },
    { key: 'onion', unit: 'jin', synonyms: ['圆葱', '葱头'] },
    {
      key: 'chilli',
      unit: 'jin',
      synonyms: ['chili', 'hot pepper'],
      varieties: ['尖椒', '线椒', '朝天椒', '小米椒', '小米辣'],
    },
    { key: 'coriander', unit: 'jin', synonyms: ['cilantro', '芫荽'] },
  ],
  fruit: [
    { key: 'apple', unit: 'box', varieties: ['红富士'] },
    { key: 'orange', unit: 'box', synonyms: ['橙'] },
    { key: 'banana', unit: 'box' },
    { key: 'pear', unit: 'box', synonyms: ['梨子'] },
    {
      key: 'grapes',
      unit: 'box',
      varieties: ['提子', '红提', '巨峰', '阳光玫瑰'],
    },
    { key: 'watermelon', unit: 'jin', varieties: ['麒麟瓜'] },
    { key: 'strawberry', unit: 'jin' },
    {
      key: 'peach',
      unit: 'box',
      varieties: ['nectarine', '蜜桃', '毛桃', '黄桃', '油桃', '蟠桃'],
    },
    { key: 'pineapple', unit: 'jin', synonyms: ['凤梨'] },
  ],
};
