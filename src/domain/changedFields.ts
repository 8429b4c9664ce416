/** Returns those of `fields` whose value in `edited` differs from `original`, compared as JSON. */
export function getChangedFields<Value, Field extends keyof Value>(
  original: Value,
  edited: Pick<Value, Field>,
  fields: readonly Field[],
): Partial<Value> {
  const changes: Partial<Value> = {};
  for (const field of fields) {
    if (JSON.stringify(original[field]) !== JSON.stringify(edited[field]))
      changes[field] = edited[field];
  }
  return changes;
}
