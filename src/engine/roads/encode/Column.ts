const FIRST_CAPACITY = 16;
const GROWTH = 1.25;

/** A typed array that grows: half the memory of a plain array, and none of it on the heap. */
export class Column<
  Values extends Int32Array | Float64Array | Uint16Array | Uint8Array,
> {
  length = 0;
  private buffer: Values;
  private capacity = FIRST_CAPACITY;

  constructor(private readonly Type: new (length: number) => Values) {
    this.buffer = new Type(FIRST_CAPACITY);
  }

  push(value: number): void {
    if (this.length === this.capacity) {
      this.grow(this.length);
    }
    this.buffer[this.length++] = value;
  }

  append(values: number[]): void {
    const length = this.length + values.length;
    if (length > this.capacity) {
      this.grow(length);
    }
    this.buffer.set(values, this.length);
    this.length = length;
  }

  values(): Values {
    return this.buffer.subarray(0, this.length) as Values;
  }

  private grow(length: number): void {
    this.capacity = Math.ceil(length * GROWTH) + FIRST_CAPACITY;
    const larger = new this.Type(this.capacity);
    larger.set(this.buffer);
    this.buffer = larger;
  }
}

/** Where each of a list of ranges begins, and where the last one ends. */
export function offsetColumn(): Column<Int32Array> {
  const column = new Column(Int32Array);
  column.push(0);
  return column;
}
