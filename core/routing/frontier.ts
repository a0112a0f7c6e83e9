export const NOTHING = -1;

const BUCKETS = 2048;
/** A bucket spans 2 to this power of cost units. */
const BUCKET_BITS = 10;

/**
 * A bucket queue of nodes by their estimated cost. Without a JIT a heap's sifting is half of a search's time, and this
 * has none. Order within a bucket is lost, so the search must be ready to improve on a node that it has already left.
 */
export class Frontier {
  /** Each bucket is a chain of entries, newest first. Entry 0 ends a chain. */
  private readonly newest = new Int32Array(BUCKETS);
  private readonly nodes = [NOTHING];
  private readonly older = [0];
  private spare = 0;
  private draining = 0;
  private size = 0;
  private bucket: number;
  private lastBucket = 2 ** 30;

  constructor(lowestEstimate: number) {
    this.bucket = lowestEstimate >> BUCKET_BITS;
  }

  /** Ends the queue at an estimate that nothing dearer can beat. */
  closeAt(estimate: number): void {
    this.lastBucket = estimate >> BUCKET_BITS;
  }

  push(node: number, estimate: number): void {
    const ahead = (estimate >> BUCKET_BITS) - this.bucket;
    // What lies beyond the ring comes up early, which costs time and never the best route.
    const slot = (this.bucket + (ahead < 0 ? 0 : ahead < BUCKETS ? ahead : BUCKETS - 1)) % BUCKETS;
    let entry = this.spare;
    if (entry) this.spare = this.older[entry];
    else entry = this.nodes.length;
    this.nodes[entry] = node;
    this.older[entry] = this.newest[slot];
    this.newest[slot] = entry;
    this.size++;
  }

  pop(): number {
    let entry = this.draining;
    if (!entry) {
      if (this.size === 0) return NOTHING;
      const { newest } = this;
      let { bucket } = this;
      while (!(entry = newest[bucket % BUCKETS])) bucket++;
      if (bucket > this.lastBucket) return NOTHING;
      newest[bucket % BUCKETS] = 0;
      this.bucket = bucket;
    }
    this.draining = this.older[entry];
    this.older[entry] = this.spare;
    this.spare = entry;
    this.size--;
    return this.nodes[entry];
  }
}
