import type { QueryResultRow } from "pg";
import type { Queryable } from "./pool";

type SqlType =
  | "boolean"
  | "date"
  | "float8"
  | "integer"
  | "json"
  | "text"
  | "text[]"
  | "timestamptz"
  | "uuid"
  | "uuid[]";

/** The company and counter value that a write stamps on its rows. */
export interface WriteTarget {
  client: Queryable;
  companyId: string;
  changeSeq: number;
}

function toColumnName(field: string): string {
  return `"${field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)}"`;
}

/** A table keyed by `(company_id, id)` whose columns are a record's fields in snake case. */
export class RecordTable<Row extends QueryResultRow> {
  /** The SELECT list that yields a `Row`, qualified with the table's name. */
  readonly selectList: string;
  private readonly name: string;
  private readonly upsertStatement: string;

  constructor(name: string, fieldTypes: Record<keyof Row, SqlType>) {
    const fields = Object.keys(fieldTypes);
    const writtenFields = fields.filter((field) => field !== "companyId");
    const columns = ["change_seq", ...writtenFields.map(toColumnName)];
    const definitions = writtenFields.map(
      (field) => `"${field}" ${fieldTypes[field as keyof Row]}`,
    );
    const assignments = columns
      .filter((column) => column !== toColumnName("id"))
      .map((column) => `${column} = excluded.${column}`);

    this.name = name;
    this.selectList = fields.map((field) => `${name}.${toColumnName(field)} AS "${field}"`).join();
    this.upsertStatement = `
      INSERT INTO ${name} (company_id, ${columns.join()})
      SELECT $1, $2, * FROM json_to_recordset($3) AS records(${definitions.join()})
      ON CONFLICT (company_id, id) DO UPDATE SET ${assignments.join()}`;
  }

  /** `condition` is constant SQL in which `$1` is `companyId` and `values` start at `$2`. */
  async selectWhere(
    client: Queryable,
    companyId: string,
    condition: string,
    values: unknown[] = [],
  ): Promise<Row[]> {
    const result = await client.query<Row>(
      `SELECT ${this.selectList} FROM ${this.name} WHERE company_id = $1 AND (${condition})`,
      [companyId, ...values],
    );
    return result.rows;
  }

  async selectByIds(client: Queryable, companyId: string, ids: string[]): Promise<Row[]> {
    return ids.length === 0
      ? []
      : this.selectWhere(client, companyId, "id = ANY($2)", [[...new Set(ids)]]);
  }

  /** Inserts or replaces all `rows` in one statement. */
  async upsertRows({ client, companyId, changeSeq }: WriteTarget, rows: Row[] = []): Promise<void> {
    if (rows.length > 0) {
      await client.query(this.upsertStatement, [companyId, changeSeq, JSON.stringify(rows)]);
    }
  }
}
