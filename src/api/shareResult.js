import { shallow } from 'zustand/shallow';

/**
 * Memoises `transform(records, inputs)`, two arrays, so that the components that read one collection
 * compute it once between them. With no `inputs`, the result is `records`.
 */
export function shareResult(transform) {
  const lastCallsByRecords = new WeakMap();
  return function getSharedResult(records, inputs = []) {
    if (inputs.length === 0) {
      return records;
    }
    if (!shallow(lastCallsByRecords.get(records)?.inputs, inputs)) {
      const result = transform(records, inputs);
      lastCallsByRecords.set(records, { inputs, result });
    }
    return lastCallsByRecords.get(records).result;
  };
}
