const PAGE_SIZE = 1000;

/** A select query whose order is unique. */
export interface OrderedQuery {
  limit: (rowCount: number) => OrderedQuery;
  offset: (rowCount: number) => OrderedQuery;
  execute: () => Promise<object[]>;
}

export function formatJson(value: unknown): string {
  return `${JSON.stringify(value, null, 2)}\n`;
}

/** Yields a JSON array with one row per line. It holds one page of rows at a time. */
export async function* generateJsonRows(query: OrderedQuery): AsyncGenerator<string> {
  yield '[';
  for (let offset = 0; ; offset += PAGE_SIZE) {
    const rows = await query.limit(PAGE_SIZE).offset(offset).execute();
    if (rows.length === 0) {
      break;
    }
    const separator = offset === 0 ? '' : ',';
    yield separator + rows.map((row) => `\n  ${JSON.stringify(row)}`).join(',');
  }
  yield '\n]\n';
}
