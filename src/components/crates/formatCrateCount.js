/** Returns `Plastic crate × 5`. */
export function formatCrateCount({ crateTypeName, count }) {
  return `${crateTypeName} × ${count}`;
}
