import type { Xy } from "../geo/tiles";

/** The cosines of the sharpest turn from one step to the next, and of the widest from the first step. */
const SHARPEST_TURN = Math.cos(0.42);
const WIDEST_TURN = Math.cos(1);

function isSame(a: Xy, b: Xy): boolean {
  return a.x === b.x && a.y === b.y;
}

/** A road comes in pieces, each too short for its name. */
export function chained(lines: Xy[][]): Xy[][] {
  const rest = [...lines];
  const chains: Xy[][] = [];
  for (let chain = rest.pop(); chain; chain = rest.pop()) {
    for (let at = rest.length - 1; at >= 0; at--) {
      const line = rest[at];
      if (isSame(chain[chain.length - 1], line[0])) chain = chain.concat(line);
      else if (isSame(line[line.length - 1], chain[0])) chain = line.concat(chain);
      else continue;
      rest.splice(at, 1);
      at = rest.length;
    }
    chains.push(chain);
  }
  return chains;
}

/** The first stretch of a line that bends gently and is free all along, as `count` points that lie `step` apart. */
export function gentleStretch(line: Xy[], step: number, count: number, isFree: (point: Xy) => boolean): Xy[] | null {
  let stretch: Xy[] = [];
  const isStraight = (first: number, second: number, least: number): boolean => {
    const [a, b, c, d] = [stretch[first], stretch[first + 1], stretch[second], stretch[second + 1]];
    return (b.x - a.x) * (d.x - c.x) + (b.y - a.y) * (d.y - c.y) >= least * step * step;
  };
  for (let index = 1, ahead = 0; index < line.length; index++) {
    const from = line[index - 1];
    const east = line[index].x - from.x;
    const south = line[index].y - from.y;
    const length = Math.sqrt(east * east + south * south);
    for (; ahead < length; ahead += step) {
      const point = { x: from.x + (east * ahead) / length, y: from.y + (south * ahead) / length };
      if (!isFree(point)) {
        stretch.length = 0;
        continue;
      }
      const last = stretch.push(point) - 2;
      if (last > 0 && !(isStraight(last - 1, last, SHARPEST_TURN) && isStraight(0, last, WIDEST_TURN)))
        stretch = stretch.slice(last);
      if (stretch.length === count) return stretch;
    }
    ahead -= length;
  }
  return null;
}
