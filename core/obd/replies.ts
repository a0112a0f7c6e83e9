export const COMMANDS = { speed: "010D", rpm: "010C", coolant: "0105", battery: "ATRV" } as const;
export const FAULTS_COMMAND = "03";

/** In the adapter's own units: km/h, revolutions a minute, °C and volts. */
export type Measure = keyof typeof COMMANDS;

const SCALES = {
  speed: { bytes: 1, factor: 1, offset: 0 },
  rpm: { bytes: 2, factor: 1 / 4, offset: 0 },
  coolant: { bytes: 1, factor: 1, offset: -40 },
};
const PROGRESS = /SEARCHING\.*|BUSINIT:?\.*OK/g;
const NEGATIVE_RESPONSE = /^7F[0-9A-F]{4}$/;

/** Without spaces, the echo, the prompt and the adapter's notes on its progress. */
function linesOf(command: string, reply: string): string[] {
  return reply
    .toUpperCase()
    .replace(/[\0 >]/g, "")
    .replace(PROGRESS, "")
    .split(/[\r\n]+/)
    .filter((line) => line !== "" && line !== command);
}

function firstMatch(command: string, reply: string, pattern: RegExp): string | undefined {
  return linesOf(command, reply)
    .map((line) => pattern.exec(line)?.[1])
    .find(Boolean);
}

/** Null for anything but a whole answer to this very question. */
export function readMeasure(measure: Measure, reply: string): number | null {
  const command = COMMANDS[measure];
  if (measure === "battery") {
    const volts = firstMatch(command, reply, /^(\d{1,2}\.\d{1,2})V?$/);
    return volts ? Number(volts) : null;
  }
  const { bytes, factor, offset } = SCALES[measure];
  const answerThenPadding = new RegExp(`^41${command.slice(2)}([0-9A-F]{${bytes * 2}})(?:00|55|AA|CC|FF)*$`);
  const hex = firstMatch(command, reply, answerThenPadding);
  return hex ? parseInt(hex, 16) * factor + offset : null;
}

/** From the reply to ATDPN. Null while the adapter has found no protocol. */
export function readIsCan(reply: string): boolean | null {
  const protocol = firstMatch("ATDPN", reply, /^A?([1-9A-C])$/);
  return protocol ? parseInt(protocol, 16) >= 6 : null;
}

/** One message for each control unit, with numbered CAN frames joined. Null when a frame is missing. */
function joinFrames(lines: string[]): string[] | null {
  const messages: string[] = [];
  let open: { digits: number; hex: string; frames: number } | null = null;
  for (const line of lines) {
    const frame = /^([0-9A-F]):([0-9A-F]+)$/.exec(line);
    if (frame) {
      if (!open || parseInt(frame[1], 16) !== open.frames++ % 16) return null;
      open.hex += frame[2];
      if (open.hex.length >= open.digits) {
        messages.push(open.hex.slice(0, open.digits));
        open = null;
      } else if (open.hex.length !== open.frames * 14 - 2) return null;
    } else if (/^[0-9A-F]{3}$/.test(line)) {
      if (open) return null;
      open = { digits: parseInt(line, 16) * 2, hex: "", frames: 0 };
    } else messages.push(line);
  }
  return open ? null : messages;
}

/** On CAN a count comes first. The older buses send three codes a line, filled up with zeros. */
function codesIn(message: string, can: boolean): string[] | null {
  if (!(can ? /^43([0-9A-F]{2})+$/ : /^43([0-9A-F]{4})+$/).test(message)) return null;
  const words: string[] = message.slice(can ? 4 : 2).match(/.{4}/g) ?? [];
  const count = can ? parseInt(message.slice(2, 4), 16) : words.length;
  if (words.length < count) return null;
  return words
    .slice(0, count)
    .filter((word) => word !== "0000")
    .map((word) => {
      const first = parseInt(word[0], 16);
      return `${"PCBU"[first >> 2]}${first & 3}${word.slice(1)}`;
    });
}

/** Empty only when the vehicle said that it has none. Null when any part of the reply can't be read. */
export function readFaultCodes(reply: string, can: boolean): string[] | null {
  const messages = joinFrames(linesOf(FAULTS_COMMAND, reply).filter((line) => !NEGATIVE_RESPONSE.test(line)));
  if (!messages?.length) return null;
  const lists = messages.map((message) => codesIn(message, can));
  return lists.every((codes) => codes !== null) ? [...new Set(lists.flat())] : null;
}
