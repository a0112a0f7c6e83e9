import { Observable } from "@twotrack/mobile/services/base/observable";
import { expect, test } from "vitest";
import { heapBytes } from "../../weekend/heap";

class Line extends Observable<{ name: string; points: number[] }> {
  constructor() {
    super({ name: "Trail", points: [1, 2, 3] });
  }

  clear() {
    this.set({ points: [] });
  }
}

test("a service lets go of what it was opened with once that is replaced", async () => {
  const line = new Line();
  const first = new WeakRef(line.state.points);
  line.clear();
  await heapBytes();
  expect([first.deref(), line.state]).toEqual([undefined, { name: "Trail", points: [] }]);
});
