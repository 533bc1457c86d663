type Values = Float64Array | Int32Array;

/** A list of tens of millions of numbers, kept outside the JavaScript heap. */
export class NumberList<T extends Values> {
  length = 0;
  /** Longer than the list: only the first `length` count. */
  values: T;
  private readonly type: new (length: number) => T;

  constructor(type: new (length: number) => T) {
    this.type = type;
    this.values = new type(256);
  }

  push(value: number): void {
    if (this.length === this.values.length) {
      const larger = new this.type(this.length * 2);
      larger.set(this.values);
      this.values = larger;
    }
    this.values[this.length++] = value;
  }

  view(): T {
    return this.values.subarray(0, this.length) as T;
  }
}
