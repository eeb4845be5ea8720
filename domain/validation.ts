/** Narrows untrusted JSON to an object whose fields can be inspected. */
export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** True if `value` is an object in which each of `fieldNames` holds a string. */
export function hasStringFields<FieldName extends string>(
  value: unknown,
  fieldNames: readonly FieldName[],
): value is Record<FieldName, string> & Record<string, unknown> {
  return isRecord(value) && fieldNames.every((name) => typeof value[name] === 'string');
}
