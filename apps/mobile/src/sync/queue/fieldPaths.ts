type Fields = Record<string, unknown>;

export function getFieldValue(document: Fields, path: string): unknown {
  const [field = path, key] = path.split('.');
  return key === undefined ? document[field] : (document[field] as Fields)[key];
}

/** Returns a copy of `document`. An undefined `value` removes the map entry at `path`. */
export function setFieldValue(document: Fields, path: string, value: unknown): Fields {
  const [field = path, key] = path.split('.');
  if (key === undefined) return { ...document, [field]: value };
  const { [key]: previousValue, ...entries } = document[field] as Fields;
  return { ...document, [field]: value === undefined ? entries : { ...entries, [key]: value } };
}

/** Compares JSON, so a Date equals the ISO string that it becomes in the stored queue. */
export function areValuesEqual(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}
