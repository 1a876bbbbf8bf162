import type { QueryResult, QueryResultRow } from "pg";

/** Returns the row of a query that always yields one. */
export function getOnlyRow<Row extends QueryResultRow>(result: QueryResult<Row>): Row {
  const [row] = result.rows;
  if (!row) {
    throw new Error(`${result.command} returned no row; expected 1`);
  }
  return row;
}
