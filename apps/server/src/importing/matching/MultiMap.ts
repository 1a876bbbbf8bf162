/** A map from a key to a list of values. A null key holds nothing. */
export class MultiMap<Value> {
  private readonly lists = new Map<string, Value[]>();

  addValue(key: string | null, value: Value): void {
    if (key !== null) {
      const values = this.getValues(key);
      values.push(value);
      this.lists.set(key, values);
    }
  }

  getValues(key: string | null): Value[] {
    return (key === null ? undefined : this.lists.get(key)) ?? [];
  }

  /** Removes and returns one value of `key`. */
  takeValue(key: string): Value | undefined {
    return this.getValues(key).pop();
  }
}
