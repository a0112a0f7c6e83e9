import { strFromU8 } from "fflate";
import type { Pace } from "./pace";
import { isBulky, runsOf } from "./runs";

/*
 * Plain JSON, laid out so that it can be written and read a line at a time. A line opens a bulky list or object, closes
 * one, or holds a run of whole members. A comma begins the line that follows it. JSON on one line is such a run too.
 */

const NEWLINE = 10;

type Container = unknown[] | Record<string, unknown>;

function* linesOf(value: object, lead: string): Generator<string> {
  const isList = Array.isArray(value);
  let comma = "";
  yield lead + (isList ? "[" : "{");
  for (const run of runsOf(isList ? value : Object.entries(value))) {
    const [label, first] = isList ? ["", run[0]] : [`${JSON.stringify(run[0][0])}:`, run[0][1]];
    if (isBulky(first)) yield* linesOf(first, comma + label);
    else {
      const members = JSON.stringify(isList ? run : Object.fromEntries(run)).slice(1, -1);
      if (!members) continue;
      yield comma + members;
    }
    comma = ",";
  }
  yield isList ? "]" : "}";
}

/** The lines, to be joined by line breaks. */
export function jsonLines(value: object): Iterable<string> {
  return isBulky(value) ? linesOf(value, "") : [JSON.stringify(value)];
}

/** Returns the members that the text held. */
function addMembers(container: Container, text: string): unknown[] {
  if (Array.isArray(container)) {
    const items: unknown[] = JSON.parse(`[${text}]`);
    container.push(...items);
    return items;
  }
  const fields: object = JSON.parse(`{${text}}`);
  // Assigning would take a field named `__proto__` for the prototype.
  Object.defineProperties(container, Object.getOwnPropertyDescriptors(fields));
  return Object.values(fields);
}

/** Reads what `jsonLines` or `JSON.stringify` wrote. */
export async function readJson(bytes: Uint8Array, pace: Pace): Promise<unknown> {
  const whole: unknown[] = [];
  const open: Container[] = [whole];
  for (let start = 0; start < bytes.length; await pace()) {
    const newline = bytes.indexOf(NEWLINE, start);
    const end = newline < 0 ? bytes.length : newline;
    const line = strFromU8(bytes.subarray(start, end)).replace(/^,/, "");
    const closer = line.endsWith("[") ? "]" : line.endsWith("{") ? "}" : "";
    start = end + 1;
    if (line === "]" || line === "}") open.pop();
    else {
      const [opened] = addMembers(open[open.length - 1], line + closer);
      if (closer) open.push(opened as Container);
    }
  }
  if (open.length !== 1 || whole.length !== 1) throw new SyntaxError("The JSON is not whole");
  return whole[0];
}
