const FIRST_CAPACITY = 16;
const GROWTH = 1.5;

/** A typed array that grows. */
export class Column<Values extends Int32Array | Float64Array> {
  length = 0;
  private buffer: Values;

  constructor(private readonly Type: new (length: number) => Values) {
    this.buffer = new Type(FIRST_CAPACITY);
  }

  append(values: number[]): void {
    const length = this.length + values.length;
    if (length > this.buffer.length) {
      const larger = new this.Type(Math.ceil(length * GROWTH));
      larger.set(this.buffer);
      this.buffer = larger;
    }
    this.buffer.set(values, this.length);
    this.length = length;
  }

  values(): Values {
    return this.buffer.subarray(0, this.length) as Values;
  }
}
