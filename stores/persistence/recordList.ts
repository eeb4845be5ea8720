export interface RecordList<Item> {
  records: Item[];
  /** Stored entries that failed validation. They are hidden but written back unchanged. */
  invalidRecords: unknown[];
}

export function createEmptyRecordList<Item>(): RecordList<Item> {
  return { records: [], invalidRecords: [] };
}

/** Splits all stored entries by `isValidRecord`, so one bad entry cannot hide the others. */
export function restoreRecordList<Item>(
  { records, invalidRecords = [] }: Record<string, unknown>,
  isValidRecord: (entry: unknown) => entry is Item,
): RecordList<Item> {
  if (!Array.isArray(records) || !Array.isArray(invalidRecords)) {
    throw new TypeError(
      `Stored records and invalidRecords must be arrays; got ${typeof records} and ${typeof invalidRecords}.`,
    );
  }

  const recordList = createEmptyRecordList<Item>();
  const entries: unknown[] = [...records, ...invalidRecords];
  for (const entry of entries) {
    if (isValidRecord(entry)) recordList.records.push(entry);
    else recordList.invalidRecords.push(entry);
  }
  return recordList;
}
