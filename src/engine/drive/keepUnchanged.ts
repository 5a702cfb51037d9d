const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/**
 * `next`, reusing every part of `before` that is equal down to `depth` levels,
 * so that a screen which selects one part redraws only when that part changes.
 */
export function keepUnchanged<Value>(
  before: Value,
  next: Value,
  depth: number,
): Value {
  if (before === next || !depth || !isRecord(before) || !isRecord(next)) {
    return next;
  }
  const keys = Object.keys(next);
  let merged = next;
  let same = keys.length === Object.keys(before).length;
  for (const key of keys) {
    const part = keepUnchanged(before[key], next[key], depth - 1);
    merged = part === next[key] ? merged : {...merged, [key]: part};
    same &&= part === before[key];
  }
  return same ? before : merged;
}
