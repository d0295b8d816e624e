import { pinyin } from 'pinyin-pro';

/** Returns the name's pinyin and its initials (`xihongshi xhs`), for sorting and searching. */
export function createSearchKey(name) {
  const words = pinyin(name, {
    toneType: 'none',
    nonZh: 'consecutive',
    v: true,
  })
    .toLowerCase()
    .split(/\s+/)
    .filter(Boolean);
  return `${words.join('')} ${words.map(([initial]) => initial).join('')}`;
}

export function addSearchKey(record) {
  return { ...record, searchKey: createSearchKey(record.name) };
}
