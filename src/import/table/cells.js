export function countFilledCells({ cells }) {
  return cells.filter(Boolean).length;
}

/** True if `values` is not empty and `predicate` holds for at least `minShare` of them. */
export function hasShare(values, predicate, minShare = 0.5) {
  const matchCount = values.filter((value) => predicate(value)).length;
  return matchCount > 0 && matchCount >= minShare * values.length;
}

export function joinCells({ cells }) {
  return cells.filter(Boolean).join(', ');
}
