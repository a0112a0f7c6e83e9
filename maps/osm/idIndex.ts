/** A hash table by the low bits of the id: a Map would hold only 16 million, at several times the memory and time. */
export class IdIndex {
  /** Both hold each row plus one, so that 0 ends a chain. */
  private readonly firstInChain: Int32Array;
  private readonly nextInChain: Int32Array;

  constructor(private readonly ids: Float64Array) {
    this.firstInChain = new Int32Array(2 ** Math.ceil(Math.log2(ids.length + 1)));
    this.nextInChain = new Int32Array(ids.length);
    for (let row = 0; row < ids.length; row++) {
      const chain = this.chainOf(ids[row]);
      this.nextInChain[row] = this.firstInChain[chain];
      this.firstInChain[chain] = row + 1;
    }
  }

  /** The last row with this id, or -1. */
  rowOf(id: number): number {
    let row = this.firstInChain[this.chainOf(id)] - 1;
    while (row >= 0 && this.ids[row] !== id) row = this.nextInChain[row] - 1;
    return row;
  }

  private chainOf(id: number): number {
    return id & (this.firstInChain.length - 1);
  }
}
