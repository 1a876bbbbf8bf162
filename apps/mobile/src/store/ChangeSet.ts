import type { StoredValues, TableName, TableRows, Tables } from "./schema";

/** A null row is a removal. */
type RowChanges<Name extends TableName> = Map<string, TableRows[Name] | null>;

/** The writes of one transaction. */
export class ChangeSet {
  readonly values: Partial<StoredValues> = {};
  private readonly rowsByTable = new Map<TableName, RowChanges<TableName>>();

  putRow<Name extends TableName>(table: Name, key: string | number, row: TableRows[Name]): void {
    this.setRow(table, key, row);
  }

  removeRow(table: TableName, key: string | number): void {
    this.setRow(table, key, null);
  }

  removeMatchingRows<Name extends TableName>(
    tables: Tables,
    table: Name,
    isMatch: (row: TableRows[Name], key: string) => boolean,
  ): void {
    tables[table].forEach((row, key) => {
      if (isMatch(row, key)) {
        this.removeRow(table, key);
      }
    });
  }

  setValues(values: Partial<StoredValues>): void {
    Object.assign(this.values, values);
  }

  getRows<Name extends TableName>(table: Name): RowChanges<Name> | undefined {
    return this.rowsByTable.get(table) as RowChanges<Name> | undefined;
  }

  isEmpty(): boolean {
    return this.rowsByTable.size === 0 && Object.keys(this.values).length === 0;
  }

  private setRow(table: TableName, key: string | number, row: TableRows[TableName] | null): void {
    const rows: RowChanges<TableName> = this.rowsByTable.get(table) ?? new Map<string, null>();
    this.rowsByTable.set(table, rows.set(String(key), row));
  }
}
